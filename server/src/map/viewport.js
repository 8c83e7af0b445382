const TILE_SIZE = 512
const EQUATOR_LENGTH_M = 40_075_017

/** Web Mercator, and so the map data, ends at this latitude. */
export const MAX_LATITUDE = 85.0511

function getLatitudeRadians (lat) {
  return Math.min(MAX_LATITUDE, Math.max(-MAX_LATITUDE, lat)) * Math.PI / 180
}

/** The fractional zoom at which one pixel covers `metersPerPixel` at latitude `lat`. */
export function getZoomForResolution (lat, metersPerPixel) {
  return Math.max(0, Math.log2(EQUATOR_LENGTH_M * Math.cos(getLatitudeRadians(lat)) / TILE_SIZE / metersPerPixel))
}

/** A view centred on a location. `left` and `top` are its offset in a world of `worldSize` CSS pixels. */
export function createViewport ({ lat, lng }, zoom, { width, height }) {
  const latitudeRadians = getLatitudeRadians(lat)
  const worldSize = TILE_SIZE * 2 ** zoom
  return {
    zoom,
    width,
    height,
    worldSize,
    left: worldSize * (0.5 + lng / 360) - width / 2,
    top: worldSize * (0.5 - Math.asinh(Math.tan(latitudeRadians)) / (2 * Math.PI)) - height / 2,
    metersPerPixel: EQUATOR_LENGTH_M * Math.cos(latitudeRadians) / worldSize
  }
}

/** The tiles of `tileZoom` that cover `viewport`, with their position in it. Columns wrap at the antimeridian. */
export function listViewportTiles ({ left, top, width, height, worldSize }, tileZoom) {
  const tileCount = 2 ** tileZoom
  const size = worldSize / tileCount
  const tiles = []
  for (let row = Math.max(0, Math.floor(top / size)); row < tileCount && row * size < top + height; row++) {
    for (let column = Math.floor(left / size); column * size < left + width; column++) {
      tiles.push({ column: (column + tileCount) % tileCount, row, x: column * size - left, y: row * size - top, size })
    }
  }
  return tiles
}

export function containsPoint ({ width, height }, { x, y }, margin) {
  return x >= margin && x <= width - margin && y >= margin && y <= height - margin
}
