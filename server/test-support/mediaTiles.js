import { PbfWriter } from 'pbf'
import { Compression, TileType, zxyToTileId } from 'pmtiles'

const EXTENT = 4096
const HEADER_BYTES = 127
const GEOMETRY_TYPES = { LineString: 2, Polygon: 3 }
const COMMANDS = { moveTo: 1, lineTo: 2, closePath: 7 }

const TILE_SQUARE = [[0, 0], [EXTENT, 0], [EXTENT, EXTENT], [0, EXTENT]]
const TILE_LAYERS = [
  { name: 'landuse', type: 'Polygon', properties: { kind: 'park' }, points: TILE_SQUARE },
  {
    name: 'roads',
    type: 'LineString',
    properties: { kind: 'minor_road', name: 'Mill Lane' },
    points: [[0, EXTENT / 2], [EXTENT / 2, EXTENT / 2], [EXTENT, EXTENT / 3]]
  }
]

const encodeCommand = (name, count) => COMMANDS[name] | (count << 3)
const encodeZigzag = (value) => (value << 1) ^ (value >> 31)

function encodeGeometry ({ type, points }) {
  const [start, ...steps] = points.map(([x, y], index) => {
    const [previousX, previousY] = points[index - 1] ?? [0, 0]
    return [encodeZigzag(x - previousX), encodeZigzag(y - previousY)]
  })
  const line = [encodeCommand('moveTo', 1), ...start, encodeCommand('lineTo', steps.length), ...steps.flat()]
  return type === 'Polygon' ? [...line, encodeCommand('closePath', 1)] : line
}

// The field numbers are those of the Mapbox Vector Tile specification 2.1.
function writeFeature (layer, writer) {
  writer.writePackedVarint(2, Object.keys(layer.properties).flatMap((_, index) => [index, index]))
  writer.writeVarintField(3, GEOMETRY_TYPES[layer.type])
  writer.writePackedVarint(4, encodeGeometry(layer))
}

function writeLayer (layer, writer) {
  writer.writeStringField(1, layer.name)
  writer.writeMessage(2, writeFeature, layer)
  for (const [key, value] of Object.entries(layer.properties)) {
    writer.writeStringField(3, key)
    writer.writeMessage(4, () => writer.writeStringField(1, value))
  }
}

function encodeTile () {
  const writer = new PbfWriter()
  for (const layer of TILE_LAYERS) writer.writeMessage(3, writeLayer, layer)
  return writer.finish()
}

/** A directory of one entry: its count, tile id, run length, byte length and offset plus 1. */
function encodeDirectory (tileId, tile) {
  const writer = new PbfWriter()
  for (const value of [1, tileId, 1, tile.length, 1]) writer.writeVarint(value)
  return writer.finish()
}

/** A PMTiles 3 archive with the single tile `zoom`, `column`, `row`: a park crossed by Mill Lane. */
export function generateStreetArchive ({ zoom, column, row, version = '4.0.0' }) {
  const tile = encodeTile()
  const rootDirectory = encodeDirectory(zxyToTileId(zoom, column, row), tile)
  const leafDirectories = Buffer.alloc(0)
  const sections = [rootDirectory, Buffer.from(JSON.stringify({ version })), leafDirectories, tile]

  // The byte offsets are those of the PMTiles 3 specification.
  const header = Buffer.alloc(HEADER_BYTES)
  header.write('PMTiles\x03')
  let sectionOffset = HEADER_BYTES
  for (const [index, section] of sections.entries()) {
    header.writeUInt32LE(sectionOffset, 8 + index * 16)
    header.writeUInt32LE(section.length, 16 + index * 16)
    sectionOffset += section.length
  }
  header.set([Compression.None, Compression.None, TileType.Mvt, zoom, zoom], 97)
  return Buffer.concat([header, ...sections])
}
