const DOT_GAP = 5
const PIN_GAPS = [6, 12, 18]
const SAMPLE_SPACING = 6
const MIN_STRAIGHTNESS = 0.98
const PREFERRED_RADIUS = 80
const SHIELD_PADDING = { x: 4, y: 2 }

const getDistance = (start, end) => Math.hypot(end.x - start.x, end.y - start.y)

/** Points along `points` at every SAMPLE_SPACING pixels. */
function resampleLine (points) {
  const samples = []
  let offset = 0
  for (let index = 1; index < points.length; index++) {
    const start = points[index - 1]
    const end = points[index]
    const length = getDistance(start, end)
    for (; offset < length; offset += SAMPLE_SPACING) {
      const fraction = offset / length
      samples.push({ x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction })
    }
    offset -= length
  }
  return samples
}

/** Prefers the points at PREFERRED_RADIUS from the pin, which crowd neither it nor the edges. */
function sortByRadius (points, { width, height }) {
  const getDeviation = ({ x, y }) => Math.abs(Math.hypot(x - width / 2, y - height / 2) - PREFERRED_RADIUS)
  return points.toSorted((first, second) => getDeviation(first) - getDeviation(second))
}

const getFirstPoint = (geometry) => geometry[0][0]

function listCenterPositions (geometry, size) {
  const point = getFirstPoint(geometry)
  return [{ ...point, boxes: [{ ...point, ...size }] }]
}

function listAdjacentPositions (dot, size, gap) {
  return [
    { x: dot.x + size.width / 2 + gap, y: dot.y },
    { x: dot.x - size.width / 2 - gap, y: dot.y },
    { x: dot.x, y: dot.y + size.height / 2 + gap },
    { x: dot.x, y: dot.y - size.height / 2 - gap }
  ].map((center) => ({ ...center, boxes: [{ ...center, ...size }] }))
}

function listDotPositions (geometry, size) {
  const dot = getFirstPoint(geometry)
  return listAdjacentPositions(dot, size, DOT_GAP)
    .map((position) => ({ ...position, dot, boxes: [...position.boxes, { ...dot, width: 2, height: 2 }] }))
}

/** An important place that lies under the pin loses its dot and keeps its name. */
function listPriorityDotPositions (geometry, size) {
  const positionsWithoutDot = PIN_GAPS.flatMap((gap) => listAdjacentPositions(getFirstPoint(geometry), size, gap))
  return [...listDotPositions(geometry, size), ...positionsWithoutDot]
}

function listShieldPositions (lines, { width, height }, viewport) {
  const shieldSize = { width: width + 2 * SHIELD_PADDING.x, height: height + 2 * SHIELD_PADDING.y }
  return sortByRadius(lines.flatMap(resampleLine), viewport).map((point) => {
    const shield = { ...point, ...shieldSize }
    return { ...point, shield, boxes: [shield] }
  })
}

function isStraight (samples) {
  return getDistance(samples[0], samples.at(-1)) >= MIN_STRAIGHTNESS * (samples.length - 1) * SAMPLE_SPACING
}

/** Every run of `sampleCount` consecutive samples along `line`. */
function listSampleRuns (line, sampleCount) {
  const samples = resampleLine(line)
  const runCount = samples.length - sampleCount + 1
  return Array.from({ length: runCount }, (_, index) => samples.slice(index, index + sampleCount))
}

function createLinePosition (samples, textHeight) {
  const start = samples[0]
  const end = samples.at(-1)
  return {
    x: (start.x + end.x) / 2,
    y: (start.y + end.y) / 2,
    // atan, unlike atan2, never turns the text upside down.
    angle: Math.atan((end.y - start.y) / (end.x - start.x)),
    boxes: samples.map((point) => ({ ...point, width: textHeight, height: textHeight }))
  }
}

/** One position for each part of `lines` that is long and straight enough for the text. */
function listLinePositions (lines, { width, height }, viewport) {
  const sampleCount = Math.ceil(width / SAMPLE_SPACING) + 1
  const positions = lines.flatMap((line) => listSampleRuns(line, sampleCount))
    .filter(isStraight)
    .map((samples) => createLinePosition(samples, height))
  return sortByRadius(positions, viewport)
}

const POSITION_LISTERS = {
  center: listCenterPositions,
  dot: listDotPositions,
  priorityDot: listPriorityDotPositions,
  shield: listShieldPositions,
  line: listLinePositions
}

/**
 * Where a text of `size` could label `geometry`, best first. A position is the text's centre `x`, `y`,
 * the `boxes` that it occupies and, depending on `placement`, an `angle`, a `dot` or a `shield`.
 */
export function listLabelPositions (placement, geometry, size, viewport) {
  return POSITION_LISTERS[placement](geometry, size, viewport)
}
