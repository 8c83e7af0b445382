import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { createPublishedReport } from '../../../test-support/reports.js'
import { startTestServer } from '../../../test-support/testServer.js'
import { assetsByName, getAssetUrl } from '../assets.js'

const server = await startTestServer()
after(() => server.close())

async function getCompressedSizeBytes (url) {
  const response = await server.app.inject({ url, headers: { 'accept-encoding': 'gzip' } })
  assert.equal(response.statusCode, 200, url)
  return response.rawPayload.length
}

test('the page with all of its CSS and JavaScript is under 100 KB compressed', async () => {
  const { report } = await createPublishedReport(server, { lat: 53.8, lng: -1.55 })
  const assetUrls = [...assetsByName.keys()].filter((name) => /\.(css|js)$/.test(name)).map(getAssetUrl)

  const sizes = await Promise.all([report.shareUrl, ...assetUrls].map(getCompressedSizeBytes))

  const totalBytes = sizes.reduce((sum, sizeBytes) => sum + sizeBytes)
  assert.ok(totalBytes < 100_000, `the total is ${totalBytes} bytes`)
})

test('an asset of this release is cached as immutable', async () => {
  const response = await server.client.get(getAssetUrl('page.css'))

  assert.match(response.headers['cache-control'], /immutable/)
})

test('an asset URL of another release is served but not cached', async () => {
  const response = await server.client.get('/assets/000000000000/page.css')

  assert.equal(response.statusCode, 200)
  assert.equal(response.headers['cache-control'], 'no-store')
})

test('a path outside the assets is 404', async () => {
  const response = await server.client.get(getAssetUrl('..%2F..%2Fpackage.json'))

  assert.equal(response.statusCode, 404)
})
