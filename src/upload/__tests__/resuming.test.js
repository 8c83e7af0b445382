import assert from 'node:assert/strict'
import { test } from 'node:test'
import { faults } from '../../../test-support/fakeServer/index.js'
import {
  assertFields, assertPublishedVideo, COMPLETE_ROUTE, CREATE_ROUTE, FILE_ROUTE, listSegmentIndexes, MINUTE_MS,
  SEGMENT_ROUTE, setUpEngine, waitForCalls
} from '../../../test-support/upload/setUpEngine.js'
import { recordReport } from '../../../test-support/upload/testRecording.js'
import { waitUntil } from '../../../test-support/waitUntil.js'

const MIB = 1024 ** 2
const isSegment3 = ({ params }) => params.index === '3'
const damageBody = ({ call, response, handle }) => response.end(handle({ ...call, body: call.body.reverse() }))

/** Sets up an engine whose whole-file upload breaks at once, so that it sends segments. */
async function setUpSegmentUpload (testContext) {
  const setup = await setUpEngine(testContext)
  setup.server.addFault(FILE_ROUTE, faults.dropRequest())
  return setup
}

test('a broken file upload continues with the segments that the server lacks', async (t) => {
  const { server, device } = await setUpEngine(t)
  server.addFault(FILE_ROUTE, faults.truncateRequest(3.5 * MIB))

  const report = await recordReport(device)
  await device.waitUntilPublished(report.id)

  assert.deepEqual(listSegmentIndexes(server, report.id).sort(), [3, 4])
  assertPublishedVideo(server, report)
})

test('a file upload that ends in a 503 continues at once with the segments that the server lacks', async (t) => {
  const { server, device } = await setUpEngine(t)
  server.addFault(FILE_ROUTE, ({ call, response, handle }) => {
    handle({ ...call, body: call.body.subarray(0, 3 * MIB) })
    faults.respondWithError('service_unavailable')({ response })
  })

  const { id } = await recordReport(device)
  await device.engine.runQueue()

  assert.deepEqual(listSegmentIndexes(server, id).sort(), [3, 4])
})

test('a connection that hangs during segment 3 times out, and only that segment is sent again', async (t) => {
  const { clock, server, device } = await setUpSegmentUpload(t)
  server.addFault(SEGMENT_ROUTE, faults.holdRequest(), { when: isSegment3, times: 1 })
  const { id } = await recordReport(device)
  await waitForCalls(server, SEGMENT_ROUTE, 5)
  await waitUntil(() => device.progressEvents.at(-1).uploadedBytes === 4 * MIB)

  clock.tick(3 * MINUTE_MS)
  await device.waitUntilPublished(id)

  assert.deepEqual(listSegmentIndexes(server, id).sort(), [0, 1, 2, 3, 3, 4])
})

test('an attempt that stored new segments continues at once and is not counted', async (t) => {
  const { server, device } = await setUpSegmentUpload(t)
  server.addFault(SEGMENT_ROUTE, faults.respondWithError('service_unavailable'), { when: isSegment3, times: 1 })
  server.pausePublishing()

  const { id } = await recordReport(device)
  await device.engine.runQueue()

  assertFields(device.getItem(id), { state: 'processing', attempts: 0 })
})

test('a segment that always fails ends in a counted attempt', async (t) => {
  const { server, device } = await setUpSegmentUpload(t)
  server.addFault(SEGMENT_ROUTE, faults.respondWithError('service_unavailable'), { when: isSegment3 })

  const { id } = await recordReport(device)
  await device.engine.runQueue()

  assertFields(device.getItem(id), { state: 'queued', attempts: 1 })
})

test('a segment that is damaged every time fails the report with integrity_mismatch', async (t) => {
  const { server, device } = await setUpSegmentUpload(t)
  server.addFault(SEGMENT_ROUTE, damageBody, { when: isSegment3 })

  const { id } = await recordReport(device)

  assert.equal((await device.waitForItem(id, { state: 'failed' })).lastError, 'integrity_mismatch')
})

test('sending a damaged segment again does not count as progress', async (t) => {
  const { server, device } = await setUpSegmentUpload(t)
  const followsSegment = () => server.calls.at(-2).route === SEGMENT_ROUTE
  server.addFault(SEGMENT_ROUTE, damageBody, { when: isSegment3 })
  server.addFault(COMPLETE_ROUTE, faults.respondAsProxy(502), { when: followsSegment })

  const { id } = await recordReport(device)
  await device.waitForItem(id, { state: 'queued', attempts: 1 })

  assert.equal(server.listCalls(CREATE_ROUTE).length, 2)
})

test('a lost response to the file upload sends nothing twice', async (t) => {
  const { server, device } = await setUpEngine(t)
  server.addFault(FILE_ROUTE, faults.dropResponse())

  const { id } = await recordReport(device)
  await device.waitUntilPublished(id)

  assert.deepEqual([server.listCalls(FILE_ROUTE).length, server.listCalls(SEGMENT_ROUTE).length], [1, 0])
})

test('the video is hashed once for all attempts', async (t) => {
  const { server, device } = await setUpEngine(t)
  const hashFile = t.mock.method(device.videoFiles, 'hashFile')
  server.addFault(CREATE_ROUTE, faults.dropRequest(), { times: 1 })
  const { id } = await recordReport(device)
  await device.waitForItem(id, { attempts: 1 })

  await device.restartApp()
  await device.waitUntilPublished(id)

  assert.equal(hashFile.mock.callCount(), 1)
})
