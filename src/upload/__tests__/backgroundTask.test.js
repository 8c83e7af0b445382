import assert from 'node:assert/strict'
import { test } from 'node:test'
import { faults } from '../../../test-support/fakeServer/index.js'
import {
  assertPublishedVideo, COMPLETE_ROUTE, CREATE_ROUTE, MINUTE_MS, SEGMENT_ROUTE, setUpEngine, setUpHangingUpload,
  waitForCalls
} from '../../../test-support/upload/setUpEngine.js'
import { queueReport, recordReport } from '../../../test-support/upload/testRecording.js'

test('the background task sends a queued report and waits for its publication', async (t) => {
  const { server, device } = await setUpEngine(t)
  const report = await queueReport(device)
  await device.killApp()

  await device.runBackgroundTask()

  assertPublishedVideo(server, report)
  assert.ok(!device.hasFile(report.item.localFileUri))
})

test('the background task ends at its deadline, without counting the attempt', async (t) => {
  const { clock, server, device } = await setUpEngine(t)
  const { id } = await queueReport(device)
  await device.killApp()
  server.addFault(SEGMENT_ROUTE, faults.holdRequest())
  const backgroundTask = device.runBackgroundTask()
  await waitForCalls(server, SEGMENT_ROUTE)

  clock.tick(MINUTE_MS)
  await backgroundTask

  assert.deepEqual([device.getItem(id).state, device.getItem(id).attempts], ['queued', 0])
})

test('the background task leaves alone a report that the app is sending', async (t) => {
  const { clock, server, device } = await setUpHangingUpload(t)
  await clock.tickAsync(15_000)

  await device.runBackgroundTask()

  assert.equal(server.listCalls(CREATE_ROUTE).length, 1)
})

test('an upload of a killed app resumes once its lease has expired', async (t) => {
  const { clock, server, device, report } = await setUpHangingUpload(t)
  await device.restartApp()

  clock.tick(10_000)
  await device.waitUntilPublished(report.id)

  assertPublishedVideo(server, report)
})

test('an upload of a killed app shows as queued while the phone is offline', async (t) => {
  const { clock, device, report } = await setUpHangingUpload(t)
  device.isOnline = false
  await device.restartApp()

  clock.tick(10_000)

  assert.equal((await device.waitForItem(report.id, { state: 'queued' })).attempts, 0)
})

test('a lease expires when the clock is set back', async (t) => {
  const { clock, server, device, report } = await setUpHangingUpload(t)
  await device.killApp()

  clock.setSystemTime(Date.now() - 60 * MINUTE_MS)
  await device.runBackgroundTask()

  assertPublishedVideo(server, report)
})

test('the app keeps its own lease after a suspension that stopped its timers', async (t) => {
  const { clock, server, device } = await setUpEngine(t)
  server.addFault(COMPLETE_ROUTE, faults.holdRequest(), { times: 1 })
  await recordReport(device, { mode: 'live', durationS: 1 })
  await waitForCalls(server, COMPLETE_ROUTE)

  clock.setSystemTime(Date.now() + MINUTE_MS)
  await device.engine.runQueue()

  assert.equal(server.listCalls(COMPLETE_ROUTE).length, 1)
})
