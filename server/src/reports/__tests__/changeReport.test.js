import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { signIn } from '../../../test-support/accounts.js'
import {
  createReport, createUploadedReport, generateThreeSegmentVideo, listObjectKeys
} from '../../../test-support/reports.js'
import { startTestServer } from '../../../test-support/testServer.js'

const server = await startTestServer()
after(() => server.close())
const { objectStore } = server.dependencies
const { client } = await signIn(server)
const video = await generateThreeSegmentVideo()

for (const method of ['PATCH', 'PUT']) {
  test(`${method} /reports/:id changes only the fields that it names`, async () => {
    const { id } = await createReport(client, { jobName: 'Roof', timeZone: 'Asia/Tokyo' })

    const { body } = await client.sendRequest(method, `/reports/${id}`, { lat: 35.6, lng: 139.7 })

    assert.deepEqual([body.lat, body.lng, body.jobName, body.timeZone], [35.6, 139.7, 'Roof', 'Asia/Tokyo'])
  })
}

test('PATCH with null clears a field', async () => {
  const { id } = await createReport(client, { jobName: 'Roof' })

  const response = await client.patch(`/reports/${id}`, { jobName: null })

  assert.equal(response.body.jobName, null)
})

test('PATCH ignores fields that are not editable', async () => {
  const { id } = await createReport(client, { mode: 'hq' })

  const { body } = await client.patch(`/reports/${id}`, { state: 'published', mode: 'live' })

  assert.deepEqual([body.state, body.mode], ['uploading', 'hq'])
})

test('DELETE removes an upload', async () => {
  const { id } = await createReport(client)

  const response = await client.delete(`/reports/${id}`)

  assert.equal(response.statusCode, 204)
  assert.equal((await client.get(`/reports/${id}`)).statusCode, 404)
})

test('DELETE removes the stored segments', async () => {
  const objectKeysBefore = await listObjectKeys(objectStore)
  const { id } = await createUploadedReport(client, video)

  await client.delete(`/reports/${id}`)

  assert.deepEqual(await listObjectKeys(objectStore), objectKeysBefore)
})

test('DELETE cancels the upload although the store is down', async (t) => {
  const { id } = await createUploadedReport(client, video)
  t.mock.method(objectStore, 'deleteObject', () => Promise.reject(new Error('store is down')))

  const response = await client.delete(`/reports/${id}`)

  assert.equal(response.statusCode, 204)
})

test('POST after DELETE creates the report again, with a new link and no segments', async () => {
  const deletedReport = await createUploadedReport(client, video)
  await client.delete(`/reports/${deletedReport.id}`)

  const report = await createReport(client, { id: deletedReport.id })

  assert.notEqual(report.shareUrl, deletedReport.shareUrl)
  assert.equal(report.storedSegmentCount, 0)
})
