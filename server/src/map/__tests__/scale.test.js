import assert from 'node:assert/strict'
import { test } from 'node:test'
import { listScales } from '../drawScaleBar.js'
import { MAP_IMAGE } from '../mapImage.js'
import { createViewport } from '../viewport.js'

for (const [metersPerPixel, expectedTexts] of [
  [1, ['50 m', '200 ft']],
  [220, ['10 km', '5 mi']],
  [40_000, ['2,000 km', '1,000 mi']]
]) {
  test(`the scale bar at ${metersPerPixel} m per pixel reads ${expectedTexts.join(' and ')}`, () => {
    assert.deepEqual(listScales(metersPerPixel).map(({ text }) => text), expectedTexts)
  })
}

test('the scale bar is as long as the distance that it names', () => {
  const [metricScale] = listScales(200)

  assert.deepEqual(metricScale, { text: '10 km', width: 50 })
})

test('a tenth of a degree of latitude measures 11.1 km on the map', () => {
  const viewport = createViewport({ lat: 60, lng: 0 }, 8, MAP_IMAGE)
  const northernViewport = createViewport({ lat: 60.1, lng: 0 }, 8, MAP_IMAGE)

  const distanceKm = (viewport.top - northernViewport.top) * viewport.metersPerPixel / 1000

  assert.equal(distanceKm.toFixed(1), '11.1')
})
