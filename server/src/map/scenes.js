import { MAP_IMAGE } from './mapImage.js'
import { listSceneFeatures, readTiles } from './tiles.js'
import { containsPoint, createViewport, getZoomForResolution } from './viewport.js'

const WORLD_ATTRIBUTION = '© OpenStreetMap contributors · GeoNames (CC BY 4.0) · Natural Earth'
const WORLD_MAX_TILE_ZOOM = 7
const REGION_METERS_PER_PIXEL = 220
const MIN_LOCALITY_COUNT = 2
const LOCALITY_MARGIN = 36

const STREET_ATTRIBUTION = '© OpenStreetMap contributors · Protomaps · Natural Earth'
const STREET_TILE_ZOOMS = [15, 14, 13, 12, 11, 10]
// Tiles are enlarged a little, so that single buildings can be told apart.
const STREET_OVERZOOM = 0.6

/** A scene is what one map shows: `{ viewport, tiles, attribution }`. */
export async function loadWorldScene (worldArchive, viewport) {
  const tiles = await readTiles(worldArchive, viewport, Math.min(WORLD_MAX_TILE_ZOOM, Math.ceil(viewport.zoom)))
  return { viewport, tiles, attribution: WORLD_ATTRIBUTION }
}

function countLocalities (scene) {
  return listSceneFeatures(scene, 'places')
    .filter(({ properties }) => properties.kind === 'locality')
    .filter(({ geometry }) => containsPoint(scene.viewport, geometry[0][0], LOCALITY_MARGIN))
    .length
}

/** The region around `location`, widened until it has named places to orient the reader. */
export async function loadRegionScene (worldArchive, location) {
  let zoom = getZoomForResolution(location.lat, REGION_METERS_PER_PIXEL)
  while (true) {
    const scene = await loadWorldScene(worldArchive, createViewport(location, zoom, MAP_IMAGE))
    if (zoom === 0 || countLocalities(scene) >= MIN_LOCALITY_COUNT) return scene
    zoom = Math.max(0, zoom - 0.5)
  }
}

function hasNamedFeature (scene) {
  return ['roads', 'places'].some((layerName) =>
    listSceneFeatures(scene, layerName).some(({ properties }) => properties.name)
  )
}

/**
 * The closest view that `streetArchive` covers completely, that contains the accuracy circle
 * and that names something. Returns null when there is none.
 */
export async function loadStreetScene (streetArchive, location) {
  for (const tileZoom of STREET_TILE_ZOOMS) {
    const viewport = createViewport(location, tileZoom + STREET_OVERZOOM, MAP_IMAGE)
    if (location.accuracyM > viewport.metersPerPixel * viewport.height / 2) continue
    const tiles = await readTiles(streetArchive, viewport, tileZoom)
    const scene = { viewport, tiles, attribution: STREET_ATTRIBUTION }
    if (tiles && hasNamedFeature(scene)) return scene
  }
  return null
}
