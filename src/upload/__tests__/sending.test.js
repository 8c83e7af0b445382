import assert from 'node:assert/strict'
import { createHash } from 'node:crypto'
import { test } from 'node:test'
import { faults } from '../../../test-support/fakeServer/index.js'
import {
  assertFields, assertPublishedVideo, CREATE_ROUTE, FILE_ROUTE, setUpEngine, waitForCalls
} from '../../../test-support/upload/setUpEngine.js'
import { queueReport, recordReport, startRecording } from '../../../test-support/upload/testRecording.js'

test('a High Quality report is sent as one file and published', async (t) => {
  const { server, device } = await setUpEngine(t)

  const report = await recordReport(device)
  await device.waitUntilPublished(report.id)

  assertPublishedVideo(server, report)
  assert.deepEqual(server.calls.map(({ route }) => route), [CREATE_ROUTE, FILE_ROUTE, 'GET /reports/:id'])
})

test('a High Quality report is created with the SHA-256 of its video', async (t) => {
  const { server, device } = await setUpEngine(t)

  const { id, video } = await recordReport(device)
  await device.waitUntilPublished(id)

  assert.equal(server.listCalls(CREATE_ROUTE)[0].body.sha256, createHash('sha256').update(video).digest('hex'))
})

test('a video too large for the whole-file hash publishes by its segment hashes', async (t) => {
  const { server, device } = await setUpEngine(t)
  device.videoFiles.hashFile = async () => null

  const report = await recordReport(device)
  await device.waitUntilPublished(report.id)

  assertPublishedVideo(server, report)
})

test('a report carries the details of its recording', async (t) => {
  const { device } = await setUpEngine(t)
  const metadata = { jobName: 'Roof', recordedAt: '2026-03-01T10:00:00.000Z', timeZone: 'Europe/London' }
  const location = { lat: 0, lng: -1.55, accuracyM: 8, isLocationMocked: true }
  const recording = await startRecording(device, metadata)

  recording.handlers.setLocation(location)
  await recording.advance(3)
  await recording.stop()
  const report = await device.waitUntilPublished(recording.id)

  assertFields(report, { ...metadata, ...location, durationS: 3 })
})

test('a time zone that the server does not know is sent as UTC', async (t) => {
  const { device } = await setUpEngine(t)

  const { id } = await recordReport(device, { timeZone: 'GMT+05:30' })

  assert.equal((await device.waitUntilPublished(id)).timeZone, 'UTC')
})

test('the share link is known before the video has arrived', async (t) => {
  const { server, device } = await setUpEngine(t)
  server.addFault(FILE_ROUTE, faults.holdRequest())

  const { id } = await recordReport(device)
  await waitForCalls(server, FILE_ROUTE)

  assert.equal(device.getItem(id).state, 'uploading')
  assert.equal(device.getItem(id).shareUrl, server.getReport(id).shareUrl)
})

test('progress runs from zero to the size of the video', async (t) => {
  const { device } = await setUpEngine(t)

  const { id, video } = await recordReport(device)
  await device.waitUntilPublished(id)

  assert.deepEqual(device.progressEvents[0], { uploadedBytes: 0, totalBytes: video.length })
  assert.deepEqual(device.progressEvents.at(-1), { uploadedBytes: video.length, totalBytes: video.length })
})

test('reports are sent oldest first', async (t) => {
  const { server, device } = await setUpEngine(t)
  const first = await queueReport(device)
  const second = await queueReport(device)

  await device.engine.runQueue()

  assert.deepEqual(server.listCalls(CREATE_ROUTE).map(({ body }) => body.id), [first.id, second.id])
})

test('a lost file and a hanging upload do not keep a third report from publishing', async (t) => {
  const { clock, server, device } = await setUpEngine(t)
  const lost = await queueReport(device)
  const hanging = await queueReport(device)
  const intact = await queueReport(device)
  await device.videoFiles.deleteFile(lost.item.localFileUri)
  server.addFault(CREATE_ROUTE, faults.holdRequest(), { when: ({ body }) => body.id === hanging.id })

  device.engine.runQueue()
  await waitForCalls(server, CREATE_ROUTE)
  clock.tick(30_000)
  await device.waitUntilPublished(intact.id)

  assert.deepEqual(device.items.map(({ state, lastError }) => ({ state, lastError })), [
    { state: 'failed', lastError: 'file_missing' },
    { state: 'queued', lastError: 'network_error' }
  ])
})
