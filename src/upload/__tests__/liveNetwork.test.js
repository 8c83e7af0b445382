import assert from 'node:assert/strict'
import { test } from 'node:test'
import { faults } from '../../../test-support/fakeServer/index.js'
import {
  assertFields, assertPublishedVideo, COMPLETE_ROUTE, CREATE_ROUTE, listSegmentIndexes, SEGMENT_ROUTE, setUpEngine,
  waitForCalls
} from '../../../test-support/upload/setUpEngine.js'
import { queueReport, recordReport, startRecording } from '../../../test-support/upload/testRecording.js'
import { waitUntil } from '../../../test-support/waitUntil.js'

test('a Live report recorded offline is uploaded in full afterwards', async (t) => {
  const { server, device } = await setUpEngine(t)
  const report = await queueReport(device, { mode: 'live' })

  await device.engine.runQueue({ isEarly: true })

  assertPublishedVideo(server, report)
})

test('a recording that started offline catches up before Stop', async (t) => {
  const { server, device } = await setUpEngine(t)
  device.isOnline = false
  const recording = await startRecording(device, { mode: 'live' })
  await recording.advance(3)

  device.isOnline = true
  await recording.advance(1)
  await waitForCalls(server, SEGMENT_ROUTE, 3)

  assert.deepEqual(listSegmentIndexes(server, recording.id).sort(), [0, 1, 2])
})

test('a segment that fails is sent again while the recording runs', async (t) => {
  const { clock, server, device } = await setUpEngine(t)
  server.addFault(SEGMENT_ROUTE, faults.dropRequest(), { times: 1 })
  const recording = await startRecording(device, { mode: 'live' })
  await recording.advance(2)

  await waitUntil(async () => {
    clock.tick(100)
    await recording.advance(0)
    return device.progressEvents.at(-1).uploadedBytes > 0
  })

  assert.deepEqual(listSegmentIndexes(server, recording.id), [0, 0])
})

test('failures during the recording are not counted as attempts', async (t) => {
  const { server, device } = await setUpEngine(t)
  server.addFault(SEGMENT_ROUTE, faults.respondWithError('service_unavailable'))
  const recording = await startRecording(device, { mode: 'live' })
  await recording.advance(2)
  await waitForCalls(server, SEGMENT_ROUTE)

  const { item } = await recording.stop()

  assertFields(item, { state: 'queued', attempts: 0 })
})

test('replacing segments that the muxer rewrote counts as progress', async (t) => {
  const { server, device } = await setUpEngine(t)
  const recording = await startRecording(device, { mode: 'live', behavior: 'completeShift' })
  await recording.advance(21)
  await waitForCalls(server, SEGMENT_ROUTE, 20)
  device.isOnline = false
  await recording.stop()
  server.addFault(SEGMENT_ROUTE, faults.respondAsProxy(502), { when: ({ params }) => params.index === '8', times: 1 })
  server.pausePublishing()

  device.isOnline = true
  await device.engine.runQueue()

  assertFields(device.getItem(recording.id), { state: 'processing', attempts: 0 })
})

test('Stop does not wait for a segment that hangs', async (t) => {
  const { server, device } = await setUpEngine(t)
  server.addFault(SEGMENT_ROUTE, faults.holdRequest(), { times: 1 })
  const recording = await startRecording(device, { mode: 'live' })
  await recording.advance(2)
  await waitForCalls(server, SEGMENT_ROUTE)

  const report = await recording.stop()
  await device.waitUntilPublished(report.id)

  assertPublishedVideo(server, report)
})

test('an older report sends its segments only once the Live recording has caught up', async (t) => {
  const { server, device } = await setUpEngine(t)
  const older = await queueReport(device)
  const olderReportIsReady = waitForCalls(server, COMPLETE_ROUTE)
  server.addFault(SEGMENT_ROUTE, faults.holdRequest(olderReportIsReady))
  const recording = await startRecording(device, { mode: 'live' })
  await recording.advance(21)

  await device.engine.runQueue()

  const reportIds = server.listCalls(SEGMENT_ROUTE).map(({ params }) => params.id)
  assert.deepEqual(reportIds, [...Array(20).fill(recording.id), ...Array(5).fill(older.id)])
})

test('a Live report publishes while an older upload hangs', async (t) => {
  const { server, device } = await setUpEngine(t)
  server.addFault(CREATE_ROUTE, faults.holdRequest(), { times: 1 })
  const older = await recordReport(device)
  await waitForCalls(server, CREATE_ROUTE)

  const { id } = await recordReport(device, { mode: 'live' })
  await device.waitUntilPublished(id)

  assert.equal(device.getItem(older.id).state, 'uploading')
})
