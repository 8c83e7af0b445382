import { drawBasemap } from './drawBasemap.js'
import { COLORS } from './mapTheme.js'
import { drawCircle, fillBox } from './primitives.js'
import { loadWorldScene } from './scenes.js'
import { createViewport, getZoomForResolution } from './viewport.js'

const INSET_SIZE = { width: 76, height: 58 }
const METERS_PER_PIXEL = 60_000
const MARGIN = 10
const BORDER_WIDTH = 2

// Below this zoom the main map shows whole countries itself.
const MIN_MAIN_ZOOM = 4

/** The overview that shows where in the world `mainViewport` lies, or null when it needs none. */
export async function loadInsetScene (worldArchive, location, mainViewport) {
  if (mainViewport.zoom < MIN_MAIN_ZOOM) return null
  const zoom = getZoomForResolution(location.lat, METERS_PER_PIXEL)
  return loadWorldScene(worldArchive, createViewport(location, zoom, INSET_SIZE))
}

/** Draws `insetScene` in the upper right corner and returns its box. */
export function drawInset (context, insetScene, mainViewport) {
  const { width, height } = INSET_SIZE
  const center = { x: mainViewport.width - MARGIN - width / 2, y: MARGIN + height / 2 }
  const borderBox = { ...center, width: width + 2 * BORDER_WIDTH, height: height + 2 * BORDER_WIDTH }
  context.save()
  Object.assign(context, { shadowColor: COLORS.shadow, shadowBlur: 10 })
  fillBox(context, borderBox, { color: COLORS.white, radius: 9 })
  context.shadowColor = 'transparent'
  fillBox(context, { ...center, width, height }, { color: COLORS.water, radius: 7 })
  context.clip()
  context.translate(center.x - width / 2, center.y - height / 2)
  drawBasemap(context, insetScene)
  context.restore()
  drawCircle(context, center, 3, { fillStyle: COLORS.text, strokeStyle: COLORS.white })
  return borderBox
}
