import { createRequire } from 'node:module'
import { GlobalFonts } from '@napi-rs/canvas'

const require = createRequire(import.meta.url)

export const COLORS = {
  land: '#F4F2EC',
  urban: '#E8E2D7',
  ice: '#FCFDFE',
  park: '#D0E7C4',
  sand: '#F4EACB',
  institution: '#F0E7DD',
  building: '#DDD8CD',
  water: '#AFD3EA',
  highway: '#F8CD85',
  highwayCasing: '#E3AE5B',
  majorRoad: '#FDF0C6',
  majorRoadCasing: '#DFC98F',
  minorRoadCasing: '#D8D4CA',
  path: '#C4BBAA',
  rail: '#B3B4BA',
  boundary: '#A59FB5',
  text: '#0E1C33',
  textSecondary: '#4C586C',
  waterText: '#24577D',
  parkText: '#2F6234',
  accuracyFill: 'rgba(25, 80, 176, 0.14)',
  accuracyStroke: 'rgba(25, 80, 176, 0.6)',
  panel: 'rgba(255, 255, 255, 0.85)',
  shadow: 'rgba(14, 28, 51, 0.45)',
  white: '#FFFFFF'
}

/** Each file gets a family of its own, because the canvas picks the wrong weight within a shared family. */
function registerFont (variant) {
  const family = `NotoSans_${variant}`
  const fontPath = require.resolve(`@expo-google-fonts/noto-sans/${variant}/${family}.ttf`)
  // Without a font the canvas draws no text and reports no error.
  if (!GlobalFonts.registerFromPath(fontPath, family)) throw new Error(`cannot load font ${fontPath}`)
  return family
}

export const FONTS = {
  medium: registerFont('500Medium'),
  bold: registerFont('700Bold'),
  italic: registerFont('500Medium_Italic')
}
