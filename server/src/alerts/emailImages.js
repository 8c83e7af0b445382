import { fileURLToPath } from 'node:url'
import { createCanvas, GlobalFonts, loadImage, Path2D } from '@napi-rs/canvas'
import { formatTimeCode } from '@sitereel/contract'
import sharp from 'sharp'
import { createDataUrl } from '../mail/renderEmail.js'
import { encodeAndReleaseCanvas } from '../media/encodeCanvas.js'

const PIXEL_RATIO = 2
const PREVIEW_SIZE = { width: 1040, height: 548 }
const PREVIEW_JPEG_QUALITY = 75
const MAX_LOGO_SIZE = { width: 144 * PIXEL_RATIO, height: 36 * PIXEL_RATIO }
const SCRIM_COLOR = 'rgba(8, 15, 28, 0.82)'
const PLAY_BUTTON_RADIUS = 86
// An SVG path, relative to the centre of the button.
const PLAY_TRIANGLE_PATH = 'm-23 -27 q0 -11 10 -5 l44 27 q8 5 0 10 l-44 27 q-10 6 -10 -5 z'
const BADGE = { height: 60, baseline: 44, margin: 26, padding: 20, radius: 22, fontFamily: 'Duration Badge' }

GlobalFonts.registerFromPath(
  fileURLToPath(import.meta.resolve('@expo-google-fonts/noto-sans/600SemiBold/NotoSans_600SemiBold.ttf')),
  BADGE.fontFamily
)

function drawPlayButton (context) {
  const centerX = PREVIEW_SIZE.width / 2
  const centerY = PREVIEW_SIZE.height / 2
  const disc = new Path2D()
  disc.arc(centerX, centerY, PLAY_BUTTON_RADIUS, 0, 2 * Math.PI)
  context.fillStyle = SCRIM_COLOR
  context.fill(disc)
  context.fillStyle = 'white'
  context.fill(new Path2D(`M${centerX} ${centerY} ${PLAY_TRIANGLE_PATH}`))
}

function drawDurationBadge (context, label) {
  context.font = `38px "${BADGE.fontFamily}"`
  const width = context.measureText(label).width + 2 * BADGE.padding
  const left = PREVIEW_SIZE.width - BADGE.margin - width
  const top = PREVIEW_SIZE.height - BADGE.margin - BADGE.height
  const background = new Path2D()
  background.roundRect(left, top, width, BADGE.height, BADGE.radius)
  context.fillStyle = SCRIM_COLOR
  context.fill(background)
  context.fillStyle = 'white'
  context.fillText(label, left + BADGE.padding, top + BADGE.baseline)
}

/** Draws the play button and the duration into the poster, since mail clients cannot layer elements. */
export async function createPreviewDataUrl (posterBytes, durationS) {
  const poster = await loadImage(posterBytes)
  const canvas = createCanvas(PREVIEW_SIZE.width, PREVIEW_SIZE.height)
  const context = canvas.getContext('2d')
  const coverScale = Math.max(canvas.width / poster.width, canvas.height / poster.height)
  const width = poster.width * coverScale
  const height = poster.height * coverScale
  context.drawImage(poster, (canvas.width - width) / 2, (canvas.height - height) / 2, width, height)
  drawPlayButton(context)
  drawDurationBadge(context, formatTimeCode(durationS))
  return createDataUrl('image/jpeg', await encodeAndReleaseCanvas(canvas, PREVIEW_JPEG_QUALITY))
}

/** Returns the logo with its size in CSS pixels, which Outlook takes from the attributes only. */
export async function createLogoImage (logoBytes) {
  const { data, info } = await sharp(logoBytes)
    .resize({ ...MAX_LOGO_SIZE, fit: 'inside' })
    .png()
    .toBuffer({ resolveWithObject: true })
  return {
    dataUrl: createDataUrl('image/png', data),
    width: Math.ceil(info.width / PIXEL_RATIO),
    height: Math.ceil(info.height / PIXEL_RATIO)
  }
}
