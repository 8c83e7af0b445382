import { listBasemapStyles } from './basemapStyles.js'
import { MAP_IMAGE } from './mapImage.js'
import { COLORS } from './mapTheme.js'
import { listTileFeatures } from './tiles.js'

const roundToDevicePixel = (length) => Math.round(length * MAP_IMAGE.pixelRatio) / MAP_IMAGE.pixelRatio

/** Tiles overlap by a buffer. A clip edge between two device pixels would show as a seam. */
function clipToTile (context, { x, y, size }) {
  const [left, top, right, bottom] = [x, y, x + size, y + size].map(roundToDevicePixel)
  context.beginPath()
  context.rect(left, top, right - left, bottom - top)
  context.clip()
}

function tracePath (context, geometry) {
  context.beginPath()
  for (const points of geometry) {
    context.moveTo(points[0].x, points[0].y)
    for (const { x, y } of points.slice(1)) context.lineTo(x, y)
  }
}

function drawFeatures (context, features, { type, filter, color, width, dash }) {
  const matchingFeatures = features.filter((feature) => feature.type === type && filter(feature.properties))
  tracePath(context, matchingFeatures.flatMap(({ geometry }) => geometry))
  if (type === 'Polygon') {
    context.fillStyle = color
    context.fill()
  } else {
    Object.assign(context, { strokeStyle: color, lineWidth: width, lineCap: 'round', lineJoin: 'round' })
    context.setLineDash(dash)
    context.stroke()
  }
}

function drawTile (context, tile, viewport) {
  context.save()
  clipToTile(context, tile)
  for (const style of listBasemapStyles(viewport.zoom)) {
    drawFeatures(context, listTileFeatures(tile, viewport, style.layerName), style)
  }
  context.restore()
}

/** Where the tiles end, the Arctic is ocean and the Antarctic is ice. */
function drawBackground (context, { width, height, top, worldSize }) {
  context.fillStyle = COLORS.water
  context.fillRect(0, 0, width, height)
  context.fillStyle = COLORS.ice
  context.fillRect(0, roundToDevicePixel(worldSize - top), width, height)
}

export function drawBasemap (context, { viewport, tiles }) {
  drawBackground(context, viewport)
  for (const tile of tiles) drawTile(context, tile, viewport)
}
