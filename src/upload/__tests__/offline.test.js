import assert from 'node:assert/strict'
import { rename } from 'node:fs/promises'
import { test } from 'node:test'
import { faults } from '../../../test-support/fakeServer/index.js'
import { createNodeVideoFiles } from '../../../test-support/upload/nodeVideoFiles.js'
import {
  assertFields, assertPublishedVideo, CREATE_ROUTE, MINUTE_MS, setUpEngine, waitForCalls
} from '../../../test-support/upload/setUpEngine.js'
import { queueReport, recordReport } from '../../../test-support/upload/testRecording.js'

test('no attempt is made or counted while the phone is offline', async (t) => {
  const { clock, server, device } = await setUpEngine(t)
  device.isOnline = false

  const { id } = await recordReport(device)
  clock.tick(120 * MINUTE_MS)
  await device.engine.runQueue({ isEarly: true })

  assert.deepEqual(server.calls, [])
  assertFields(device.getItem(id), { state: 'queued', attempts: 0 })
})

test('an attempt that fails because the phone went offline is not counted', async (t) => {
  const { clock, server, device } = await setUpEngine(t)
  server.addFault(CREATE_ROUTE, faults.holdRequest())
  const { id } = await recordReport(device)
  await waitForCalls(server, CREATE_ROUTE)

  device.isOnline = false
  clock.tick(30_000)

  assert.equal((await device.waitForItem(id, { state: 'queued' })).attempts, 0)
})

test('a report uploads when the network returns, without the background task', async (t) => {
  const { server, device } = await setUpEngine(t)
  const report = await queueReport(device)

  await device.engine.runQueue({ isEarly: true })

  assertPublishedVideo(server, report)
})

test('a queued report survives a restart and is sent', async (t) => {
  const { server, device } = await setUpEngine(t)
  const report = await queueReport(device)

  await device.restartApp()
  await device.waitUntilPublished(report.id)

  assertPublishedVideo(server, report)
})

test('a queued report publishes after an update moves the document directory', async (t) => {
  const { server, device } = await setUpEngine(t)
  const report = await queueReport(device)
  const newDirectory = `${device.directory}-updated`
  await rename(device.directory, newDirectory)
  Object.assign(device, { directory: newDirectory, videoFiles: createNodeVideoFiles(newDirectory) })

  await device.restartApp()
  await device.waitUntilPublished(report.id)

  assertPublishedVideo(server, report)
})
