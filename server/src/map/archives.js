import { createReadStream } from 'node:fs'
import { arrayBuffer } from 'node:stream/consumers'
import { fileURLToPath } from 'node:url'
import { PMTiles, TileType } from 'pmtiles'

const WORLD_ARCHIVE_PATH = fileURLToPath(new URL('../../assets/map/world.pmtiles', import.meta.url))

// Earlier versions name the attribute `kind` differently, so nothing would be drawn.
const MIN_SCHEMA_VERSION = 4

function openArchive (archivePath) {
  return new PMTiles({
    getKey: () => archivePath,
    getBytes: async (offset, length) => ({
      data: await arrayBuffer(createReadStream(archivePath, { start: offset, end: offset + length - 1 }))
    })
  })
}

export function openWorldArchive () {
  return openArchive(WORLD_ARCHIVE_PATH)
}

export async function openStreetArchive (archivePath) {
  const archive = openArchive(archivePath)
  const { version } = await archive.getMetadata().catch((cause) => {
    throw new Error(`MAP_TILES_PATH ${archivePath} is not a readable PMTiles archive: ${cause.message}`, { cause })
  })
  const { tileType } = await archive.getHeader()
  const isSupported = tileType === TileType.Mvt && Number.parseInt(version, 10) >= MIN_SCHEMA_VERSION
  if (!isSupported) {
    throw new Error(
      `MAP_TILES_PATH must be a Protomaps vector basemap of version ${MIN_SCHEMA_VERSION} or later, got version ${version}`
    )
  }
  return archive
}
