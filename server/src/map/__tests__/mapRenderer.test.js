import assert from 'node:assert/strict'
import { writeFile } from 'node:fs/promises'
import { test } from 'node:test'
import sharp from 'sharp'
import { withTemporaryPath } from '../../../test-support/media.js'
import { assertPixelColor } from '../../../test-support/mediaInspection.js'
import { generateStreetArchive } from '../../../test-support/mediaTiles.js'
import { MAP_IMAGE } from '../mapImage.js'
import { createMapRenderer } from '../mapRenderer.js'
import { COLORS } from '../mapTheme.js'

const PIN_BODY = { x: 0.5, y: 0.46 }
const LEEDS_TILE = { zoom: 15, column: 16242, row: 10551 }
const LEEDS_TILE_CENTER = { lat: 53.80389, lng: -1.55457, accuracyM: null }

const worldRenderer = await createMapRenderer({})

const assertMapColor = (map, point, color) => assertPixelColor(map, point, [...Buffer.from(color.slice(1), 'hex')])

function renderWithStreetArchive (archive, location) {
  return withTemporaryPath('streets.pmtiles', async (mapTilesPath) => {
    await writeFile(mapTilesPath, archive)
    return (await createMapRenderer({ mapTilesPath })).renderMap(location)
  })
}

test('a map has the format and size that MAP_IMAGE declares', async () => {
  const map = await worldRenderer.renderMap(LEEDS_TILE_CENTER)

  const { format, width, height } = await sharp(map).metadata()
  assert.equal(`image/${format}`, MAP_IMAGE.contentType)
  assert.deepEqual([width, height], [MAP_IMAGE.width * MAP_IMAGE.pixelRatio, MAP_IMAGE.height * MAP_IMAGE.pixelRatio])
})

for (const { description, lat, lng, surface } of [
  { description: 'latitude 0, longitude 0', lat: 0, lng: 0, surface: 'water' },
  { description: 'the North Pole', lat: 90, lng: 0, surface: 'water' },
  { description: 'the South Pole', lat: -90, lng: 0, surface: 'ice' },
  { description: 'longitude 180', lat: 67.5, lng: 180, surface: 'land' },
  { description: 'longitude -180', lat: 67.5, lng: -180, surface: 'land' }
]) {
  test(`the map of ${description} shows the pin with ${surface} on both sides`, async () => {
    const map = await worldRenderer.renderMap({ lat, lng, accuracyM: null })

    await assertMapColor(map, PIN_BODY, COLORS.text)
    await assertMapColor(map, { x: 0.45, y: 0.51 }, COLORS[surface])
    await assertMapColor(map, { x: 0.55, y: 0.51 }, COLORS[surface])
  })
}

test('the street archive is used where it covers the view', async () => {
  const map = await renderWithStreetArchive(generateStreetArchive(LEEDS_TILE), LEEDS_TILE_CENTER)

  await assertMapColor(map, { x: 0.3, y: 0.3 }, COLORS.park)
})

test('the accuracy circle has the radius of accuracyM', async () => {
  const parkUnderCircle = '#B6D2C1'

  const map = await renderWithStreetArchive(generateStreetArchive(LEEDS_TILE), { ...LEEDS_TILE_CENTER, accuracyM: 84 })

  // The map is 279 m high, so the circle ends 30% below its centre.
  await assertMapColor(map, { x: 0.5, y: 0.78 }, parkUnderCircle)
  await assertMapColor(map, { x: 0.5, y: 0.82 }, COLORS.park)
})

for (const [description, location] of [
  ['outside the street archive', { lat: 51.5, lng: -0.12, accuracyM: null }],
  ['at the edge of the street archive', { ...LEEDS_TILE_CENTER, lng: -1.5595 }],
  ['whose accuracy circle exceeds the street view', { ...LEEDS_TILE_CENTER, accuracyM: 3000 }]
]) {
  test(`a location ${description} gets the world map`, async () => {
    const map = await renderWithStreetArchive(generateStreetArchive(LEEDS_TILE), location)

    assert.ok(map.equals(await worldRenderer.renderMap(location)))
  })
}

test('createMapRenderer names MAP_TILES_PATH when the file is missing', async () => {
  const rendererPromise = withTemporaryPath('absent.pmtiles', (mapTilesPath) => createMapRenderer({ mapTilesPath }))

  await assert.rejects(rendererPromise, /MAP_TILES_PATH .* is not a readable PMTiles archive: ENOENT/)
})

test('createMapRenderer rejects an archive of an older schema', async () => {
  const archive = generateStreetArchive({ ...LEEDS_TILE, version: '3.7.1' })

  await assert.rejects(renderWithStreetArchive(archive, LEEDS_TILE_CENTER), /MAP_TILES_PATH .* got version 3\.7\.1/)
})
