import assert from 'node:assert/strict'
import { once } from 'node:events'
import { request } from 'node:http'
import { after, test } from 'node:test'
import { signIn } from '../../../test-support/accounts.js'
import { startFileUpload } from '../../../test-support/faults.js'
import {
  createReport, generateThreeSegmentVideo, getDigest, listObjectKeys, uploadSegments
} from '../../../test-support/reports.js'
import { startTestServer } from '../../../test-support/testServer.js'

const server = await startTestServer()
after(() => server.close())
const { client, token } = await signIn(server)
const video = await generateThreeSegmentVideo()
const digest = getDigest(video, 'live')
const alteredVideo = Buffer.from(video).fill(1, 300_000, 300_010)

const createLiveReport = (fields) => createReport(client, { mode: 'live', ...fields })
const putFile = (report, bytes) => client.put(`/reports/${report.id}/file`, bytes)

test('PUT /file completes the upload when the digest is known', async () => {
  const { body } = await putFile(await createLiveReport(digest), video)

  assert.deepEqual([body.state, body.sha256], ['processing', digest.sha256])
})

test('PUT /file without a digest stores the segments for a later complete', async () => {
  const report = await createLiveReport()

  const putResponse = await putFile(report, video)
  const completeResponse = await client.post(`/reports/${report.id}/complete`, digest)

  assert.deepEqual([putResponse.body.state, completeResponse.body.state], ['uploading', 'processing'])
})

for (const [description, fields, bytes] of [
  ['differs from sha256', { ...digest, segmentHashes: null }, alteredVideo],
  ['differs from segmentHashes', { ...digest, sha256: null }, alteredVideo],
  ['is shorter than sizeBytes', { ...digest, sha256: null }, video.subarray(0, 256 * 1024)],
  ['is longer than sizeBytes', digest, Buffer.concat([video, Buffer.alloc(1)])]
]) {
  test(`a file that ${description} is integrity_mismatch`, async () => {
    const response = await putFile(await createLiveReport(fields), bytes)

    assert.deepEqual([response.statusCode, response.body.code], [422, 'integrity_mismatch'])
  })
}

test('a broken PUT /file resumes from the segments that arrived', async () => {
  const report = await createLiveReport(digest)
  const upload = await startFileUpload(client, report, video)
  await upload.abort()

  await uploadSegments(client, report, video, [1, 2])

  assert.equal((await client.post(`/reports/${report.id}/complete`)).body.state, 'processing')
})

test('a repeated POST reports how many segments are stored', async () => {
  const report = await createLiveReport()
  await putFile(report, video)

  const { storedSegmentCount } = await createLiveReport({ id: report.id })

  assert.equal(storedSegmentCount, 3)
})

test('another Content-Type gets an error that names the expected one', async () => {
  const report = await createLiveReport()

  const { body } = await client.put(`/reports/${report.id}/file`, video, { headers: { 'content-type': 'video/mp4' } })

  assert.deepEqual(body, { code: 'unsupported_media_type', message: 'Content-Type must be application/octet-stream' })
})

test('a Content-Length over 2 GiB is 413 before the body is sent', async (t) => {
  const report = await createLiveReport()
  const putRequest = request(`${server.url}/reports/${report.id}/file`, {
    method: 'PUT',
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/octet-stream', 'content-length': 2 ** 31 + 1 }
  })
  t.after(() => putRequest.destroy())

  putRequest.flushHeaders()

  const [response] = await once(putRequest, 'response')
  assert.equal(response.statusCode, 413)
})

test('no stored object contains plaintext of the video', async () => {
  const { objectStore } = server.dependencies
  await putFile(await createLiveReport(digest), video)

  const objects = await Promise.all((await listObjectKeys(objectStore)).map(objectStore.getObject))

  assert.ok(objects.length >= 3)
  assert.equal(Buffer.concat(objects).includes(video.subarray(0, 32)), false)
})
