import assert from 'node:assert/strict'
import { truncate } from 'node:fs/promises'
import { join } from 'node:path'
import { test } from 'node:test'
import { faults } from '../../../test-support/fakeServer/index.js'
import { SEGMENT_ROUTE, setUpEngine } from '../../../test-support/upload/setUpEngine.js'
import { queueReport } from '../../../test-support/upload/testRecording.js'

const MB = 1_000_000
const SEGMENT_SIZE_BYTES = 1024 ** 2
const ZERO_SEGMENT = Buffer.alloc(SEGMENT_SIZE_BYTES)

// The fake server holds every body in memory, so the segments of a sparse file share one buffer.
function shareZeroSegment ({ call, response, handle }) {
  if (call.body.equals(ZERO_SEGMENT)) call.body = ZERO_SEGMENT
  response.end(handle(call))
}

async function setUpLargeReport (testContext, sizeBytes) {
  const setup = await setUpEngine(testContext)
  setup.server.addFault(SEGMENT_ROUTE, shareZeroSegment)
  const { id, item } = await queueReport(setup.device)
  await truncate(join(setup.device.directory, item.localFileUri), sizeBytes)
  return { ...setup, id }
}

test('a 130 MB video publishes through a proxy that answers bodies over 100 MB with an HTML 413', async (t) => {
  const { server, device, id } = await setUpLargeReport(t, 130 * MB)
  server.addFault('*', faults.respondAsProxy(413), { when: ({ body }) => body.length > 100 * MB })

  await device.engine.runQueue()

  assert.equal((await device.waitUntilPublished(id)).sizeBytes, 130 * MB)
})

test('a 600 MB video publishes without a read that exceeds one segment', async (t) => {
  const { device, id } = await setUpLargeReport(t, 600 * MB)
  const { readRange } = device.videoFiles
  let maxReadBytes = 0
  device.videoFiles.hashFile = async () => null
  device.videoFiles.uploadFile = () => Promise.reject(new Error('connection reset'))
  device.videoFiles.readRange = (path, offset, length) => {
    maxReadBytes = Math.max(maxReadBytes, length)
    return readRange(path, offset, length)
  }

  await device.engine.runQueue()

  assert.equal((await device.waitUntilPublished(id)).sizeBytes, 600 * MB)
  assert.equal(maxReadBytes, SEGMENT_SIZE_BYTES)
})
