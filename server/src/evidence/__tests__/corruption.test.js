import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { SEGMENT_SIZE_BYTES_BY_MODE } from '@sitereel/contract'
import { generateVideo } from '../../../test-support/media.js'
import { corruptStoredObject } from '../../../test-support/pages.js'
import { createPublishedReport } from '../../../test-support/reports.js'
import { startTestServer } from '../../../test-support/testServer.js'

const server = await startTestServer()
after(() => server.close())

const video = await generateVideo({ bitrateKbps: 24_000 })

async function createCorruptReport (object) {
  const { report } = await createPublishedReport(server, { video })
  await corruptStoredObject(server, report, object)
  return report
}

test('a range in a corrupted segment gets the error page', async () => {
  const report = await createCorruptReport({ kind: 'original', index: 1 })
  const headers = { range: `bytes=${SEGMENT_SIZE_BYTES_BY_MODE.hq}-` }

  const response = await server.client.get(`${report.shareUrl}/video`, { headers })

  assert.equal(response.statusCode, 503)
  assert.match(response.body, /We can’t show this right now/)
})

test('the error page for a corrupted original is not saved or cached as the video', async () => {
  const report = await createCorruptReport({ kind: 'original', index: 0 })

  const { statusCode, headers } = await server.client.get(`${report.shareUrl}/original`)

  assert.equal(statusCode, 503)
  assert.equal(headers['content-disposition'], undefined)
  assert.equal(headers.etag, undefined)
})

for (const path of ['/video', '/original', '/evidence.zip']) {
  test(`a download of ${path} breaks at a corrupted segment`, async () => {
    const report = await createCorruptReport({ kind: 'original', index: 1 })

    const download = fetch(report.shareUrl + path).then((response) => response.arrayBuffer())

    await assert.rejects(download, { message: 'terminated' })
  })
}

test('a corrupted poster is not served', async () => {
  const report = await createCorruptReport({ kind: 'poster', index: 0 })

  assert.equal((await server.client.get(`${report.shareUrl}/poster`)).statusCode, 503)
})
