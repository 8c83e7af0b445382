import assert from 'node:assert/strict'
import { join } from 'node:path'
import { test } from 'node:test'
import { createMuxer } from '../../../test-support/muxers.js'
import { assertFields, assertPublishedVideo, setUpEngine } from '../../../test-support/upload/setUpEngine.js'
import { startRecording } from '../../../test-support/upload/testRecording.js'

test('a recording cut off by a killed app becomes an interrupted draft', async (t) => {
  const { device } = await setUpEngine(t)
  const recording = await startRecording(device, { jobName: 'Roof' })
  await recording.advance(12)

  await device.restartApp()

  assertFields(device.getItem(recording.id), { state: 'draft', isInterrupted: true, jobName: 'Roof', durationS: 12 })
})

test('a recovered draft publishes the footage that the camera had written', async (t) => {
  const { server, device } = await setUpEngine(t)
  const { id, cameraPath, advance } = await startRecording(device, { mode: 'live' })
  await advance(12)
  const video = await device.readFile(cameraPath)
  await device.restartApp()

  await device.engine.sendReport(id)
  await device.waitUntilPublished(id)

  assertPublishedVideo(server, { id, video })
})

test('footage is recovered when the app was killed just after moving it', async (t) => {
  const { device } = await setUpEngine(t)
  const { id, cameraPath, advance } = await startRecording(device)
  await advance(12)
  await device.videoFiles.moveFile(cameraPath, `videos/${id}.mp4`)

  await device.restartApp()

  assert.equal(device.getItem(id).localFileUri, `videos/${id}.mp4`)
})

test('a camera file from before the recording is never attached to it', async (t) => {
  const { device } = await setUpEngine(t)
  createMuxer('headerRewrite', join(device.directory, 'Camera/older.mp4')).advance(1)
  const recording = await startRecording(device, { behavior: 'lateFile' })
  await recording.advance(12)

  await device.restartApp()

  assert.equal(device.getItem(recording.id).localFileUri, null)
})

test('dismissing an interruption keeps a draft that has footage', async (t) => {
  const { device } = await setUpEngine(t)
  const { id, advance } = await startRecording(device)
  await advance(12)
  await device.restartApp()

  await device.engine.dismissInterruption(id)

  assertFields(device.getItem(id), { state: 'draft', isInterrupted: false })
})

test('dismissing an interruption removes a draft without footage', async (t) => {
  const { device } = await setUpEngine(t)
  const { id } = await startRecording(device)
  await device.restartApp()

  await device.engine.dismissInterruption(id)

  assert.deepEqual(device.items, [])
})
