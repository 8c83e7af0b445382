import { Path2D } from '@napi-rs/canvas'
import { COLORS, FONTS } from './mapTheme.js'
import { drawCircle, drawText, measureText } from './primitives.js'
import { MAX_LATITUDE } from './viewport.js'

// The tip is at the origin.
const PIN_PATH = 'M0 0C-4 -6 -12 -13 -12 -22A12 12 0 0 1 12 -22C12 -13 4 -6 0 0Z'
const PIN_SIZE = { width: 24, height: 34 }
const CAPTION_STYLE = { fontFamily: FONTS.bold, fontSize: 12, color: COLORS.text }

function drawMarker (context, tip) {
  const path = new Path2D(PIN_PATH)
  context.save()
  context.translate(tip.x, tip.y)
  Object.assign(context, { fillStyle: COLORS.text, strokeStyle: COLORS.white, lineWidth: 4, lineJoin: 'round' })
  Object.assign(context, { shadowColor: COLORS.shadow, shadowBlur: 8, shadowOffsetY: 3 })
  context.stroke(path)
  context.shadowColor = 'transparent'
  context.fill(path)
  drawCircle(context, { x: 0, y: -22 }, 4, { fillStyle: COLORS.white, strokeStyle: COLORS.white })
  context.restore()
  return { x: tip.x, y: tip.y - PIN_SIZE.height / 2, ...PIN_SIZE }
}

/** The pin of a polar location stands at the edge of the map data, so the map must say that it is not exact. */
function drawPolarCaption (context, tip, lat) {
  const text = lat > 0 ? 'North of 85°N' : 'South of 85°S'
  const box = { x: tip.x, y: tip.y + 13, ...measureText(context, text, CAPTION_STYLE) }
  drawText(context, text, CAPTION_STYLE, box)
  return box
}

/** Draws the pin and its accuracy circle at the centre of `viewport`. Returns the boxes that labels must avoid. */
export function drawPin (context, viewport, { lat, accuracyM }) {
  const tip = { x: viewport.width / 2, y: viewport.height / 2 }
  if (accuracyM) {
    const radius = Math.min(viewport.width, accuracyM / viewport.metersPerPixel)
    drawCircle(context, tip, radius, { fillStyle: COLORS.accuracyFill, strokeStyle: COLORS.accuracyStroke })
  }
  const markerBox = drawMarker(context, tip)
  return Math.abs(lat) > MAX_LATITUDE ? [markerBox, drawPolarCaption(context, tip, lat)] : [markerBox]
}
