import { COLORS } from './mapTheme.js'

/** A text style is `{ fontFamily, fontSize, color }`. */
export function measureText (context, text, { fontFamily, fontSize }) {
  context.font = `${fontSize}px ${fontFamily}`
  return { width: context.measureText(text).width, height: fontSize + 1 }
}

/** Draws `text` centred on `x`, `y`, with a halo that keeps it legible over any feature. */
export function drawText (context, text, { fontFamily, fontSize, color }, { x, y, angle = 0 }) {
  const baselineOffset = fontSize * 0.35
  context.save()
  context.translate(x, y)
  context.rotate(angle)
  Object.assign(context, { font: `${fontSize}px ${fontFamily}`, textAlign: 'center', fillStyle: color })
  Object.assign(context, { strokeStyle: COLORS.panel, lineWidth: 2.4, lineJoin: 'round' })
  context.strokeText(text, 0, baselineOffset)
  context.fillText(text, 0, baselineOffset)
  context.restore()
}

/** Fills a box, which is `{ x, y, width, height }` with `x`, `y` at its centre, and leaves it as the current path. */
export function fillBox (context, { x, y, width, height }, { color, radius }) {
  context.beginPath()
  context.roundRect(x - width / 2, y - height / 2, width, height, radius)
  context.fillStyle = color
  context.fill()
}

export function drawCircle (context, { x, y }, radius, { fillStyle, strokeStyle }) {
  context.beginPath()
  context.arc(x, y, radius, 0, 2 * Math.PI)
  Object.assign(context, { fillStyle, strokeStyle, lineWidth: 1 })
  context.fill()
  context.stroke()
}
