import assert from 'node:assert/strict'
import fs from 'node:fs/promises'
import { after, mock, test } from 'node:test'
import { advanceTime } from '../../test-support/advanceTime.js'
import { createScenario, waitForDelivery } from '../../test-support/deployment.js'
import {
  generateThreeSegmentVideo, getReport, hashBytes, listObjectKeys, uploadSegments
} from '../../test-support/reports.js'
import { startTestServer } from '../../test-support/testServer.js'

const video = await generateThreeSegmentVideo()
const expectedDelivery = { sha256: hashBytes(video), emailCount: 1 }

const server = await startTestServer()
after(() => server.close())
const { storageDirectory } = server

/** Replaces the storage directory with a file, so that every read and write fails with ENOTDIR. */
async function runWithStoreDown (callback) {
  await fs.rename(storageDirectory, `${storageDirectory}.offline`)
  await fs.writeFile(storageDirectory, '')
  try {
    return await callback()
  } finally {
    await fs.rm(storageDirectory)
    await fs.rename(`${storageDirectory}.offline`, storageDirectory)
  }
}

/** Makes each writev stop after its first chunk, as it does on a disk that fills up. */
async function runWithStoreFull (callback) {
  const handle = await fs.open(storageDirectory)
  await handle.close()
  const { writev } = handle
  const shortWrite = mock.method(Object.getPrototypeOf(handle), 'writev', function (chunks) {
    return writev.call(this, chunks.slice(0, 1))
  })
  return callback().finally(() => shortWrite.mock.restore())
}

for (const [fault, runWithFault] of Object.entries({ down: runWithStoreDown, full: runWithStoreFull })) {
  test(`a segment gets 503 while the store is ${fault}, and the acknowledged ones stay`, async () => {
    const scenario = await createScenario(server, video)
    await uploadSegments(scenario.client, scenario.report, video)

    const response = await runWithFault(() => scenario.client.put(`${scenario.path}/segments/0`, Buffer.alloc(10)))
    await scenario.client.post(`${scenario.path}/complete`)
    await server.drainJobs()

    assert.deepEqual([response.statusCode, response.body.code], [503, 'service_unavailable'])
    assert.deepEqual(await waitForDelivery(server, scenario), expectedDelivery)
  })
}

test('a write to a full store leaves no partial object', async () => {
  const { client, path } = await createScenario(server, video)
  const objectKeysBefore = await listObjectKeys(server.dependencies.objectStore)

  await runWithStoreFull(() => client.put(`${path}/segments/0`, Buffer.alloc(10)))

  assert.deepEqual(await listObjectKeys(server.dependencies.objectStore), objectKeysBefore)
})

test('complete is 503 while the store is down', async () => {
  const { client, report, path } = await createScenario(server, video)
  await uploadSegments(client, report, video)

  const response = await runWithStoreDown(() => client.post(`${path}/complete`))

  assert.equal(response.statusCode, 503)
})

test('a report publishes once although the store is down during its publish job', async () => {
  const scenario = await createScenario(server, video)
  await scenario.client.put(`${scenario.path}/file`, video)

  await runWithStoreDown(() => server.drainJobs())

  assert.deepEqual(await waitForDelivery(server, scenario), expectedDelivery)
})

test('an alert waits while SMTP is down, and is sent once when it is back', async () => {
  const scenario = await createScenario(server, video)
  await scenario.client.put(`${scenario.path}/file`, video)
  server.smtp.setFailure(421)
  await server.drainJobs()
  const { state, alerts } = await getReport(scenario.client, scenario.report.id)

  server.smtp.setFailure(null)
  await advanceTime(server, { minutes: 1 })

  assert.deepEqual([state, alerts[0].state], ['published', 'pending'])
  assert.deepEqual(await waitForDelivery(server, scenario), expectedDelivery)
})

test('a PUT /file larger than the socket buffers gets the 503 of a full store', async () => {
  const { client, path } = await createScenario(server, video)

  const response = await runWithStoreFull(() => client.put(`${path}/file`, Buffer.alloc(32 * 1024 * 1024)))

  assert.equal(response.statusCode, 503)
})
