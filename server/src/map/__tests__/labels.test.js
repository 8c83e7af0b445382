import assert from 'node:assert/strict'
import { mock, test } from 'node:test'
import { createCanvas } from '@napi-rs/canvas'
import { openWorldArchive } from '../archives.js'
import { drawAttribution } from '../drawAttribution.js'
import { drawLabels } from '../drawLabels.js'
import { drawPin } from '../drawPin.js'
import { MAP_IMAGE } from '../mapImage.js'
import { loadRegionScene } from '../scenes.js'

const LONDON = { lat: 51.508, lng: -0.128 }

const worldArchive = openWorldArchive()

/** The texts that `draw(context, scene)` puts on the map of `location`. */
async function listDrawnTexts (location, draw) {
  const context = createCanvas(MAP_IMAGE.width, MAP_IMAGE.height).getContext('2d')
  context.fillText = mock.fn()
  draw(context, await loadRegionScene(worldArchive, location))
  return context.fillText.mock.calls.map((call) => call.arguments[0])
}

function listLabelsAroundPin (location) {
  return listDrawnTexts(location, (context, scene) => {
    drawLabels(context, scene, drawPin(context, scene.viewport, location))
  })
}

test('a city under the pin keeps its label', async () => {
  const texts = await listLabelsAroundPin(LONDON)

  assert.equal(texts[0], 'London')
})

test('no label is drawn twice', async () => {
  const texts = await listLabelsAroundPin(LONDON)

  assert.deepEqual(texts, [...new Set(texts)])
})

test('the map of a remote location widens until it names towns', async () => {
  const texts = await listLabelsAroundPin({ lat: -23.62, lng: 144.65 })

  assert.deepEqual(texts.toSorted(), ['Barcaldine', 'Blackall', 'Longreach'])
})

test('places on both sides of the antimeridian are labelled', async () => {
  const texts = await listLabelsAroundPin({ lat: -16.82, lng: 179.999 })

  assert.ok(texts.includes('Labasa') && texts.includes('Tubou'), texts.join())
})

test('a pin beyond the edge of the map data says so', async () => {
  const texts = await listLabelsAroundPin({ lat: 90, lng: 0 })

  assert.ok(texts.includes('North of 85°N'))
})

test('no label is drawn over a reserved box', async () => {
  const { width, height } = MAP_IMAGE
  const wholeMap = { x: width / 2, y: height / 2, width, height }

  const texts = await listDrawnTexts(LONDON, (context, scene) => drawLabels(context, scene, [wholeMap]))

  assert.deepEqual(texts, [])
})

test('the world map credits its sources', async () => {
  const texts = await listDrawnTexts(LONDON, drawAttribution)

  assert.deepEqual(texts, ['© OpenStreetMap contributors · GeoNames (CC BY 4.0) · Natural Earth'])
})
