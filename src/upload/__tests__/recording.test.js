import assert from 'node:assert/strict'
import { test } from 'node:test'
import { assertFields, SEGMENT_ROUTE, setUpEngine, waitForCalls } from '../../../test-support/upload/setUpEngine.js'
import { queueReport, startRecording } from '../../../test-support/upload/testRecording.js'
import { waitUntil } from '../../../test-support/waitUntil.js'

test('a recording in progress is not in the queue', async (t) => {
  const { device } = await setUpEngine(t)
  const recording = await startRecording(device)
  await recording.advance(1)

  await device.engine.runQueue()

  assert.deepEqual(device.items, [])
})

test('Stop moves the video out of the cache directory and queues the report', async (t) => {
  const { device } = await setUpEngine(t)

  const { id, video, item } = await queueReport(device)

  assertFields(item, { state: 'queued', localFileUri: `videos/${id}.mp4`, sizeBytes: video.length })
  assert.deepEqual(await device.videoFiles.listCameraFiles(), [])
})

for (const mode of ['live', 'hq']) {
  test(`an interrupted ${mode} recording stays a draft`, async (t) => {
    const { device } = await setUpEngine(t)
    const recording = await startRecording(device, { mode })
    await recording.advance(12)

    const { id } = await recording.stop({ isInterrupted: true })
    await device.engine.runQueue({ isEarly: true })

    assertFields(device.getItem(id), { state: 'draft', isInterrupted: true })
  })
}

test('footage is kept when the camera fails without naming its file', async (t) => {
  const { device } = await setUpEngine(t)
  const recording = await startRecording(device)
  await recording.advance(12)

  const { item, video } = await recording.stop({ cameraPath: null, isInterrupted: true })

  assert.ok(video.equals(await device.readFile(item.localFileUri)))
})

test('a recording without footage leaves no item, even after a restart', async (t) => {
  const { device } = await setUpEngine(t)
  const { handlers } = await startRecording(device)

  const item = await handlers.finish({ cameraPath: null, isInterrupted: true })
  await device.restartApp()

  assert.equal(item, null)
  assert.deepEqual(device.items, [])
})

test('Discard deletes the video on the phone and on the server', async (t) => {
  const { server, device } = await setUpEngine(t)
  const recording = await startRecording(device, { mode: 'live' })
  await recording.advance(2)
  await waitForCalls(server, SEGMENT_ROUTE)

  await recording.handlers.discard()
  await waitUntil(() => !server.getReport(recording.id))

  assert.ok(!device.hasFile(recording.cameraPath))
})

test('recent job names are listed newest first, each once', async (t) => {
  const { device } = await setUpEngine(t)

  for (const jobName of ['Roof', 'Boiler', null, 'roof']) await queueReport(device, { jobName, durationS: 1 })

  assert.deepEqual(await device.engine.listRecentJobNames(), ['roof', 'Boiler'])
})
