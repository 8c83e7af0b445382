import assert from 'node:assert/strict'
import { randomBytes } from 'node:crypto'
import { after, test } from 'node:test'
import { createRecipient, signIn } from '../../../test-support/accounts.js'
import { pauseNextCall, startFileUpload } from '../../../test-support/faults.js'
import {
  createReport, createUploadedReport, generateThreeSegmentVideo, getDigest, hashBytes, listObjectKeys
} from '../../../test-support/reports.js'
import { startTestServer } from '../../../test-support/testServer.js'

const OTHER_SEGMENT = randomBytes(256 * 1024)

const server = await startTestServer()
after(() => server.close())
const { objectStore } = server.dependencies
const { client } = await signIn(server)
const video = await generateThreeSegmentVideo()
const digest = getDigest(video, 'live')

const postComplete = (report) => client.post(`/reports/${report.id}/complete`)
const putOtherSegment = (report) => client.put(`/reports/${report.id}/segments/0`, OTHER_SEGMENT)

/** Sends a request and holds it in its first call of the store's `methodName`, until `finish()`. */
async function holdRequest (t, methodName, sendRequest) {
  const call = pauseNextCall(t, objectStore, methodName)
  const response = sendRequest()
  await call.called
  return {
    finish () {
      call.resume()
      return response
    }
  }
}

async function hashPublishedOriginal (report) {
  await server.drainJobs()
  return hashBytes((await client.get(`${report.shareUrl}/original`)).bytes)
}

test('concurrent completes both succeed, and one alert is sent', async (t) => {
  const recipient = await createRecipient(client)
  const report = await createUploadedReport(client, video, { recipientIds: [recipient.id] })
  const heldComplete = await holdRequest(t, 'getObject', () => postComplete(report))

  const responses = [await postComplete(report), await heldComplete.finish()]
  await server.drainJobs()

  assert.deepEqual(responses.map(({ body }) => body.state), ['processing', 'processing'])
  assert.equal(server.smtp.getMessagesTo(recipient.email).length, 1)
})

test('a segment replaced during verification is not published', async (t) => {
  const report = await createUploadedReport(client, video)
  const heldComplete = await holdRequest(t, 'getObject', () => postComplete(report))

  await putOtherSegment(report)
  await heldComplete.finish()

  assert.equal(await hashPublishedOriginal(report), digest.sha256)
})

test('PUT /file completes with the segments that it wrote', async () => {
  const report = await createReport(client, { mode: 'live', ...digest })
  const upload = await startFileUpload(client, report, video)

  await putOtherSegment(report)
  await upload.finish()

  assert.equal(await hashPublishedOriginal(report), digest.sha256)
})

test('a segment in flight at completion is 409 and leaves no object', async (t) => {
  const report = await createUploadedReport(client, video)
  const objectKeysBefore = await listObjectKeys(objectStore)
  const heldSegment = await holdRequest(t, 'putObject', () => putOtherSegment(report))

  await postComplete(report)

  assert.equal((await heldSegment.finish()).body.code, 'report_immutable')
  assert.deepEqual(await listObjectKeys(objectStore), objectKeysBefore)
})

test('a complete in flight cannot publish a deleted upload', async (t) => {
  const report = await createUploadedReport(client, video)
  const heldComplete = await holdRequest(t, 'getObject', () => postComplete(report))

  await client.delete(`/reports/${report.id}`)

  assert.equal((await heldComplete.finish()).statusCode, 404)
})

test('a PUT /file whose upload is deleted during the probe is 404', async (t) => {
  const report = await createReport(client, { mode: 'live', ...digest })
  const heldUpload = await holdRequest(t, 'getObject', () => client.put(`/reports/${report.id}/file`, video))

  await client.delete(`/reports/${report.id}`)

  assert.equal((await heldUpload.finish()).statusCode, 404)
})

test('a PUT /file in flight cannot write to a report that was deleted and created again', async () => {
  const report = await createReport(client, { mode: 'live', ...digest })
  const upload = await startFileUpload(client, report, video)

  await client.delete(`/reports/${report.id}`)
  await createReport(client, { id: report.id, mode: 'live', ...digest })

  assert.equal((await upload.finish()).statusCode, 404)
  assert.deepEqual((await postComplete(report)).body.missingSegmentIndexes, [0, 1, 2])
})

test('a digest replaced during verification refuses the earlier video', async (t) => {
  const report = await createUploadedReport(client, video)
  const heldComplete = await holdRequest(t, 'getObject', () => postComplete(report))

  await createReport(client, { id: report.id, mode: 'live', ...getDigest(OTHER_SEGMENT, 'live') })

  assert.equal((await heldComplete.finish()).body.code, 'integrity_mismatch')
})
