import assert from 'node:assert/strict'
import { test } from 'node:test'
import { faults } from '../../../test-support/fakeServer/index.js'
import {
  assertFields, assertPublishedVideo, COMPLETE_ROUTE, CREATE_ROUTE, MINUTE_MS, SEGMENT_ROUTE, setUpEngine,
  setUpHangingUpload, waitForCalls
} from '../../../test-support/upload/setUpEngine.js'
import { queueReport, recordReport } from '../../../test-support/upload/testRecording.js'
import { createDeferred } from '../../utils/deferred.js'
import { LEASE_RENEWAL_INTERVAL_MS } from '../leases.js'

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

  assertFields(device.getItem(id), { state: 'queued', attempts: 0 })
})

test('the background task skips a report that the app is sending', async (t) => {
  const { clock, server, device } = await setUpHangingUpload(t)
  await clock.tickAsync(15_000)

  await device.runBackgroundTask()

  assert.equal(server.listCalls(CREATE_ROUTE).length, 1)
})

test('the background task takes over the native upload of a suspended app', async (t) => {
  const { clock, server, device, report } = await setUpHangingUpload(t)
  device.isForeground = false
  clock.setSystemTime(Date.now() + 15 * MINUTE_MS)
  await device.runBackgroundTask()

  clock.tick(LEASE_RENEWAL_INTERVAL_MS)
  await device.engine.runQueue()

  assertPublishedVideo(server, report)
  assert.deepEqual(device.items, [])
})

test('the app polls a report that the background task left processing', async (t) => {
  const { clock, server, device } = await setUpEngine(t)
  const { id } = await queueReport(device)
  const completion = createDeferred()
  server.addFault(COMPLETE_ROUTE, faults.holdRequest(completion.promise))
  server.pausePublishing()
  const backgroundEngine = device.createEngine()
  const backgroundUpload = backgroundEngine.runQueue()
  await waitForCalls(server, COMPLETE_ROUTE)
  await device.engine.runQueue()
  completion.resolve()
  await backgroundUpload
  await backgroundEngine.stop()

  server.resumePublishing()
  clock.tick(LEASE_RENEWAL_INTERVAL_MS)

  assert.equal((await device.waitUntilPublished(id)).state, 'published')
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
