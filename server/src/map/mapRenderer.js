import { createCanvas } from '@napi-rs/canvas'
import { encodeAndReleaseCanvas } from '../media/encodeCanvas.js'
import { openStreetArchive, openWorldArchive } from './archives.js'
import { drawAttribution } from './drawAttribution.js'
import { drawBasemap } from './drawBasemap.js'
import { drawLabels } from './drawLabels.js'
import { drawPin } from './drawPin.js'
import { drawScaleBar } from './drawScaleBar.js'
import { drawInset, loadInsetScene } from './inset.js'
import { MAP_IMAGE } from './mapImage.js'
import { loadRegionScene, loadStreetScene } from './scenes.js'

const JPEG_QUALITY = 80

function drawMap (scene, insetScene, location) {
  const { width, height, pixelRatio } = MAP_IMAGE
  const canvas = createCanvas(width * pixelRatio, height * pixelRatio)
  const context = canvas.getContext('2d')
  context.scale(pixelRatio, pixelRatio)
  drawBasemap(context, scene)
  const reservedBoxes = [
    ...drawPin(context, scene.viewport, location),
    drawScaleBar(context, scene.viewport),
    drawAttribution(context, scene)
  ]
  if (insetScene) reservedBoxes.push(drawInset(context, insetScene, scene.viewport))
  drawLabels(context, scene, reservedBoxes)
  return canvas
}

/** Rejects when `mapTilesPath`, the operator's optional street-level archive, is unusable. */
export async function createMapRenderer ({ mapTilesPath }) {
  const worldArchive = openWorldArchive()
  const streetArchive = mapTilesPath ? await openStreetArchive(mapTilesPath) : null

  /** Renders `location`, which is `{ lat, lng, accuracyM }`, as the image that MAP_IMAGE describes. */
  async function renderMap (location) {
    const streetScene = streetArchive && await loadStreetScene(streetArchive, location)
    const scene = streetScene ?? await loadRegionScene(worldArchive, location)
    const insetScene = await loadInsetScene(worldArchive, location, scene.viewport)
    return encodeAndReleaseCanvas(drawMap(scene, insetScene, location), JPEG_QUALITY)
  }

  return { renderMap }
}
