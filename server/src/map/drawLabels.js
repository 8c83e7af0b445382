import { listLabelGroups } from './labelCandidates.js'
import { listLabelPositions } from './labelPositions.js'
import { COLORS } from './mapTheme.js'
import { drawCircle, drawText, fillBox, measureText } from './primitives.js'

const LABEL_GAP = 5
const EDGE_MARGIN = 4

function isInsideViewport (box, { width, height }) {
  return Math.abs(box.x - width / 2) <= (width - box.width) / 2 - EDGE_MARGIN &&
    Math.abs(box.y - height / 2) <= (height - box.height) / 2 - EDGE_MARGIN
}

function isColliding (first, second) {
  return Math.abs(first.x - second.x) < (first.width + second.width) / 2 + LABEL_GAP &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2 + LABEL_GAP
}

function drawLabel (context, text, style, position) {
  if (position.dot) drawCircle(context, position.dot, 2.6, { fillStyle: style.color, strokeStyle: COLORS.white })
  if (position.shield) {
    fillBox(context, position.shield, { color: COLORS.white, radius: 3 })
    Object.assign(context, { strokeStyle: COLORS.highwayCasing, lineWidth: 0.7 })
    context.stroke()
  }
  drawText(context, text, style, position)
}

/** Draws each label once, in order of priority, at its best position that is clear of `reservedBoxes` and others. */
export function drawLabels (context, scene, reservedBoxes) {
  const { viewport } = scene
  const occupiedBoxes = [...reservedBoxes]
  const drawnTexts = new Set()
  const isFree = (box) => isInsideViewport(box, viewport) && !occupiedBoxes.some((other) => isColliding(box, other))

  for (const { labels, placement, style, maxCount } of listLabelGroups(scene)) {
    const maxTotalCount = drawnTexts.size + maxCount
    for (const { text, geometry } of labels) {
      if (drawnTexts.size === maxTotalCount) break
      if (drawnTexts.has(text)) continue
      const position = listLabelPositions(placement, geometry, measureText(context, text, style), viewport)
        .find(({ boxes }) => boxes.every(isFree))
      if (!position) continue
      drawLabel(context, text, style, position)
      occupiedBoxes.push(...position.boxes)
      drawnTexts.add(text)
    }
  }
}
