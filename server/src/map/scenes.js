import { MAP_IMAGE } from './mapImage.js'
import { listSceneFeatures, readTiles } from './tiles.js'
import { containsPoint, createViewport, getZoomForResolution } from './viewport.js'

const WORLD_ATTRIBUTION = '© OpenStreetMap contributors · GeoNames (CC BY 4.0) · Natural Earth'
const WORLD_MAX_TILE_ZOOM = 7
const REGION_METERS_PER_PIXEL = 220

const STREET_ATTRIBUTION = '© OpenStreetMap contributors · Protomaps · Natural Earth'
const STREET_TILE_ZOOMS = [15, 14, 13, 12, 11, 10]
// Tiles are enlarged a little, so that single buildings can be told apart.
const STREET_OVERZOOM = 0.6

const LABELED_KINDS = ['locality', 'neighbourhood', 'highway', 'major_road', 'minor_road']
// Nearer to the edge than this, a feature rarely has room for its label.
const LABEL_MARGIN = 36

/** A scene is what one map shows: `{ viewport, tiles, attribution }`. */
export async function loadWorldScene (worldArchive, viewport) {
  const tiles = await readTiles(worldArchive, viewport, Math.min(WORLD_MAX_TILE_ZOOM, Math.ceil(viewport.zoom)))
  return { viewport, tiles, attribution: WORLD_ATTRIBUTION }
}

function countNamedFeatures (scene, layerName) {
  return listSceneFeatures(scene, layerName)
    .filter(({ properties }) => properties.name && LABELED_KINDS.includes(properties.kind))
    .filter(({ geometry }) => geometry.flat().some((point) => containsPoint(scene.viewport, point, LABEL_MARGIN)))
    .length
}

/** The finest resolution, in metres per pixel, at which the map contains the whole accuracy circle. */
function getAccuracyResolution ({ accuracyM }) {
  return (accuracyM ?? 0) / (MAP_IMAGE.height / 2 - LABEL_MARGIN)
}

/** The region around `location`. Without a town nearby, it widens until two of them orient the reader. */
export async function loadRegionScene (worldArchive, location) {
  let zoom = getZoomForResolution(location.lat, Math.max(REGION_METERS_PER_PIXEL, getAccuracyResolution(location)))
  let minPlaceCount = 1
  while (true) {
    const scene = await loadWorldScene(worldArchive, createViewport(location, zoom, MAP_IMAGE))
    if (zoom === 0 || countNamedFeatures(scene, 'places') >= minPlaceCount) return scene
    zoom = Math.max(0, zoom - 0.5)
    minPlaceCount = 2
  }
}

/**
 * The closest view that `streetArchive` covers completely, that contains the accuracy circle
 * and that has a named street or place. Returns null when there is none.
 */
export async function loadStreetScene (streetArchive, location) {
  for (const tileZoom of STREET_TILE_ZOOMS) {
    const viewport = createViewport(location, tileZoom + STREET_OVERZOOM, MAP_IMAGE)
    if (viewport.metersPerPixel < getAccuracyResolution(location)) continue
    const tiles = await readTiles(streetArchive, viewport, tileZoom)
    if (!tiles) continue
    const scene = { viewport, tiles, attribution: STREET_ATTRIBUTION }
    if (countNamedFeatures(scene, 'roads') + countNamedFeatures(scene, 'places') > 0) return scene
  }
  return null
}
