import { COLORS, FONTS } from './mapTheme.js'
import { drawText, fillBox, measureText } from './primitives.js'

const TEXT_STYLE = { fontFamily: FONTS.medium, fontSize: 9, color: COLORS.textSecondary }
const HEIGHT = 14
const PADDING = 5

/** Draws the credit that the data's licences require in the lower right corner, and returns its box. */
export function drawAttribution (context, { viewport, attribution }) {
  const width = measureText(context, attribution, TEXT_STYLE).width + 2 * PADDING
  const box = { x: viewport.width - width / 2, y: viewport.height - HEIGHT / 2, width, height: HEIGHT }
  fillBox(context, box, { color: COLORS.panel, radius: [5, 0, 0, 0] })
  drawText(context, attribution, TEXT_STYLE, box)
  return box
}
