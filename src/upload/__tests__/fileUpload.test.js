import assert from 'node:assert/strict'
import { once } from 'node:events'
import { test } from 'node:test'
import { assertPublishedVideo, MINUTE_MS, setUpEngine } from '../../../test-support/upload/setUpEngine.js'
import { recordReport, startRecording } from '../../../test-support/upload/testRecording.js'
import { waitUntil } from '../../../test-support/waitUntil.js'

/** Starts a report's native upload task, which sends nothing and ends only when it is cancelled. */
async function setUpNativeTask (testContext) {
  const setup = await setUpEngine(testContext)
  let task
  setup.device.videoFiles.uploadFile = async (path, options) => {
    task = options
    await once(options.signal, 'abort')
    throw new Error('upload task was cancelled')
  }
  const report = await recordReport(setup.device)
  return { ...setup, report, task: await waitUntil(() => task) }
}

test('a task that stalls in the foreground falls back to segments', async (t) => {
  const { clock, server, device, report } = await setUpNativeTask(t)

  clock.tick(30_000)
  await device.waitUntilPublished(report.id)

  assertPublishedVideo(server, report)
})

test('a task that restarts in the foreground falls back to segments', async (t) => {
  const { server, device, report, task } = await setUpNativeTask(t)

  task.onProgress(2_000_000)
  task.onProgress(1000)
  await device.waitUntilPublished(report.id)

  assertPublishedVideo(server, report)
})

test('a task falls back to segments when a Live recording starts', async (t) => {
  const { server, device, report } = await setUpNativeTask(t)

  await startRecording(device, { mode: 'live' })
  await device.waitUntilPublished(report.id)

  assertPublishedVideo(server, report)
})

test('a slow task that makes progress keeps running', async (t) => {
  const { clock, task } = await setUpNativeTask(t)

  for (const sentBytes of [1000, 2000, 3000]) {
    clock.tick(20_000)
    task.onProgress(sentBytes)
  }

  assert.equal(task.signal.aborted, false)
})

test('a task keeps running without progress events while the phone is locked', async (t) => {
  const { clock, device, task } = await setUpNativeTask(t)

  device.isForeground = false
  clock.tick(10 * MINUTE_MS)

  assert.equal(task.signal.aborted, false)
})

test('a task keeps running when the app returns from a suspension that stopped its timers', async (t) => {
  const { clock, task } = await setUpNativeTask(t)

  clock.jump(10 * MINUTE_MS)

  assert.equal(task.signal.aborted, false)
})
