import assert from 'node:assert/strict'
import { mkdir, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { test } from 'node:test'
import { assertPublishedVideo, MINUTE_MS, setUpEngine } from '../../../test-support/upload/setUpEngine.js'
import { queueReport, recordReport, startRecording } from '../../../test-support/upload/testRecording.js'

const diskFullError = new Error('no space left on device')

function failNextDatabaseWrite (testContext, { database }) {
  testContext.mock.method(database, 'runAsync', () => Promise.reject(diskFullError), { times: 1 })
}

/** Also removes the error, which would otherwise fail the test. */
function assertErrorReported ({ errors }) {
  assert.deepEqual(errors.splice(0), [diskFullError])
}

test('a video that cannot be moved is sent from the cache directory', async (t) => {
  const { server, device } = await setUpEngine(t)
  device.videoFiles.moveFile = () => Promise.reject(diskFullError)

  const report = await recordReport(device)
  await device.waitUntilPublished(report.id)

  assertPublishedVideo(server, report)
  assertErrorReported(device)
})

test('a failed move leaves no partial copy', async (t) => {
  const { device } = await setUpEngine(t)
  await mkdir(join(device.directory, 'videos'))
  device.videoFiles.moveFile = async (sourcePath, destinationPath) => {
    await writeFile(join(device.directory, destinationPath), 'partial copy')
    throw diskFullError
  }

  const { id } = await queueReport(device)

  assert.ok(!device.hasFile(`videos/${id}.mp4`))
  assertErrorReported(device)
})

test('footage is recovered although the first write of its path failed', async (t) => {
  const { device } = await setUpEngine(t)
  const { id, advance } = await startRecording(device)
  failNextDatabaseWrite(t, device)
  await advance(1)
  await advance(1)

  await device.restartApp()

  assert.equal(device.getItem(id).localFileUri, `videos/${id}.mp4`)
  assertErrorReported(device)
})

test('a recording that cannot be queued at Stop is recovered at the next launch', async (t) => {
  const { device } = await setUpEngine(t)
  const { id, advance, stop } = await startRecording(device)
  await advance(12)
  failNextDatabaseWrite(t, device)
  await assert.rejects(stop(), diskFullError)

  await device.restartApp()

  assert.ok(device.hasFile(device.getItem(id).localFileUri))
})

test('the queue runs again a minute after a failed database write', async (t) => {
  const { clock, server, device } = await setUpEngine(t)
  const report = await queueReport(device)
  failNextDatabaseWrite(t, device)
  await device.engine.runQueue()

  clock.tick(MINUTE_MS)
  await device.waitUntilPublished(report.id)

  assertPublishedVideo(server, report)
  assertErrorReported(device)
})
