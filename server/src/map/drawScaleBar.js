import { COLORS, FONTS } from './mapTheme.js'
import { drawText, fillBox, measureText } from './primitives.js'

const MAX_BAR_WIDTH = 70
const ROW_HEIGHT = 14
const PADDING = 5
const MARGIN = { left: 6, bottom: 20 }
const TEXT_STYLE = { fontFamily: FONTS.medium, fontSize: 10, color: COLORS.textSecondary }

const METRIC_UNITS = [{ symbol: 'km', meters: 1000 }, { symbol: 'm', meters: 1 }]
const IMPERIAL_UNITS = [{ symbol: 'mi', meters: 1609.344 }, { symbol: 'ft', meters: 0.3048 }]

function getScale (metersPerPixel, units) {
  const maxMeters = MAX_BAR_WIDTH * metersPerPixel
  const unit = units.find(({ meters }) => meters <= maxMeters)
  const maxCount = maxMeters / unit.meters
  const magnitude = 10 ** Math.floor(Math.log10(maxCount))
  const count = magnitude * [5, 3, 2, 1].find((digit) => digit * magnitude <= maxCount)
  return { text: `${count.toLocaleString('en')} ${unit.symbol}`, width: count * unit.meters / metersPerPixel }
}

/** The longest round metric and imperial distances that fit the bar, each as `{ text, width }`. */
export function listScales (metersPerPixel) {
  return [METRIC_UNITS, IMPERIAL_UNITS].map((units) => getScale(metersPerPixel, units))
}

/** `direction` is -1 for the scale above the line and 1 for the one below. */
function drawScale (context, { text, width }, origin, direction) {
  const textWidth = measureText(context, text, TEXT_STYLE).width
  drawText(context, text, TEXT_STYLE, { x: origin.x + 3 + textWidth / 2, y: origin.y + direction * ROW_HEIGHT / 2 })
  const tickY = origin.y + direction * 3
  context.beginPath()
  context.moveTo(origin.x, tickY)
  context.lineTo(origin.x, origin.y)
  context.lineTo(origin.x + width, origin.y)
  context.lineTo(origin.x + width, tickY)
  Object.assign(context, { strokeStyle: COLORS.textSecondary, lineWidth: 1 })
  context.stroke()
}

/** Draws the scale bar in the lower left corner and returns its box. */
export function drawScaleBar (context, viewport) {
  const scales = listScales(viewport.metersPerPixel)
  const contentWidths = scales.flatMap(({ text, width }) => [width, measureText(context, text, TEXT_STYLE).width + 3])
  const width = Math.max(...contentWidths) + 2 * PADDING
  const origin = { x: MARGIN.left + PADDING, y: viewport.height - MARGIN.bottom - ROW_HEIGHT }
  const box = { x: MARGIN.left + width / 2, y: origin.y, width, height: 2 * ROW_HEIGHT + 2 }
  fillBox(context, box, { color: COLORS.panel, radius: 5 })
  drawScale(context, scales[0], origin, -1)
  drawScale(context, scales[1], origin, 1)
  return box
}
