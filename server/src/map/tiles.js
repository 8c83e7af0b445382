import { VectorTile, VectorTileFeature } from '@mapbox/vector-tile'
import { PbfReader } from 'pbf'
import { listViewportTiles } from './viewport.js'

// Half of the widest stroke: a line this far outside the viewport still shows.
const STROKE_MARGIN = 8

/** Reads the tiles of `tileZoom` that cover `viewport`. Returns null when `archive` lacks one. */
export async function readTiles (archive, viewport, tileZoom) {
  const tiles = await Promise.all(listViewportTiles(viewport, tileZoom).map(async (tile) => {
    const response = await archive.getZxy(tileZoom, tile.column, tile.row)
    return response && { ...tile, layers: new VectorTile(new PbfReader(response.data)).layers, featuresByLayer: {} }
  }))
  return tiles.every(Boolean) ? tiles : null
}

function isOutsideViewport (points, { width, height }) {
  return points.every(({ x }) => x < -STROKE_MARGIN) || points.every(({ x }) => x > width + STROKE_MARGIN) ||
    points.every(({ y }) => y < -STROKE_MARGIN) || points.every(({ y }) => y > height + STROKE_MARGIN)
}

function decodeVisibleFeatures (tile, viewport, layerName) {
  const layer = tile.layers[layerName]
  if (!layer) return []
  const scale = tile.size / layer.extent
  const features = Array.from({ length: layer.length }, (_, index) => {
    const feature = layer.feature(index)
    const geometry = feature.loadGeometry()
      .map((points) => points.map(({ x, y }) => ({ x: tile.x + x * scale, y: tile.y + y * scale })))
      .filter((points) => !isOutsideViewport(points, viewport))
    return { type: VectorTileFeature.types[feature.type], properties: feature.properties, geometry }
  })
  return features.filter(({ geometry }) => geometry.length > 0)
}

/**
 * The visible features of one layer of `tile`, as `{ type, properties, geometry }`.
 * `geometry` is an array of rings or lines, each an array of points in viewport pixels.
 */
export function listTileFeatures (tile, viewport, layerName) {
  tile.featuresByLayer[layerName] ??= decodeVisibleFeatures(tile, viewport, layerName)
  return tile.featuresByLayer[layerName]
}

export function listSceneFeatures ({ tiles, viewport }, layerName) {
  return tiles.flatMap((tile) => listTileFeatures(tile, viewport, layerName))
}
