import assert from 'node:assert/strict'
import { randomBytes } from 'node:crypto'
import { after, test } from 'node:test'
import { signIn } from '../../../test-support/accounts.js'
import { corruptStoredObject } from '../../../test-support/pages.js'
import {
  createReport, createUploadedReport, generateThreeSegmentVideo, getDigest, getReport, hashBytes, uploadSegments
} from '../../../test-support/reports.js'
import { startTestServer } from '../../../test-support/testServer.js'

const LIVE_SEGMENT = randomBytes(256 * 1024)

const server = await startTestServer()
after(() => server.close())
const { client } = await signIn(server)
const video = await generateThreeSegmentVideo()
const digest = getDigest(video, 'live')

const putSegment = (report, index, bytes) => client.put(`/reports/${report.id}/segments/${index}`, bytes)
const postComplete = (report, body) => client.post(`/reports/${report.id}/complete`, body)

test('PUT of a segment returns only its SHA-256', async () => {
  const response = await putSegment(await createReport(client), 0, LIVE_SEGMENT)

  assert.deepEqual(response.body, { sha256: hashBytes(LIVE_SEGMENT) })
})

for (const [description, mode, index, bytes, code] of [
  ['a Live segment over 256 KiB', 'live', 0, Buffer.alloc(256 * 1024 + 1), 'payload_too_large'],
  ['a High Quality segment over 1 MiB', 'hq', 0, Buffer.alloc(1024 * 1024 + 1), 'payload_too_large'],
  ['a segment beyond 2 GiB', 'hq', 2048, Buffer.alloc(1), 'payload_too_large'],
  ['an empty segment', 'live', 0, Buffer.alloc(0), 'validation_failed'],
  ['a negative index', 'live', -1, Buffer.alloc(1), 'validation_failed'],
  ['a JSON body', 'live', 0, { bytes: 'AA==' }, 'unsupported_media_type']
]) {
  test(`${description} is ${code}`, async () => {
    const response = await putSegment(await createReport(client, { mode }), index, bytes)

    assert.equal(response.body.code, code)
  })
}

test('segments sent in any order publish as the original, byte for byte', async () => {
  const report = await createReport(client, { mode: 'live' })
  await uploadSegments(client, report, video, [2, 0, 1])

  await postComplete(report, digest)
  await server.drainJobs()

  assert.equal(hashBytes((await client.get(`${report.shareUrl}/original`)).bytes), digest.sha256)
})

test('complete lists the segments that are absent or differ from segmentHashes', async () => {
  const report = await createReport(client, { mode: 'live' })
  await putSegment(report, 0, LIVE_SEGMENT)
  await uploadSegments(client, report, video, [1])

  const { body } = await postComplete(report, digest)

  assert.deepEqual([body.state, body.missingSegmentIndexes], ['uploading', [0, 2]])
})

test('a segment of the wrong length is missing', async () => {
  const report = await createUploadedReport(client, video, { segmentHashes: null })
  await putSegment(report, 1, Buffer.alloc(10))

  assert.deepEqual((await postComplete(report)).body.missingSegmentIndexes, [1])
})

test('a segment that the store has damaged is missing', async () => {
  const report = await createUploadedReport(client, video)
  await corruptStoredObject(server, report, { kind: 'original', index: 1 })

  assert.deepEqual((await postComplete(report)).body.missingSegmentIndexes, [1])
})

test('segments beyond sizeBytes are not part of the original', async () => {
  const report = await createUploadedReport(client, video)
  await putSegment(report, 3, LIVE_SEGMENT)

  await postComplete(report)
  await server.drainJobs()

  assert.equal((await client.get(`${report.shareUrl}/original`)).bytes.length, video.length)
})

test('the server computes sha256 when the digest has only segmentHashes', async () => {
  const report = await createUploadedReport(client, video, { sha256: null })

  const { body } = await postComplete(report)

  assert.deepEqual([body.state, body.sha256], ['processing', digest.sha256])
})

test('the probe replaces the durationS that the phone sent', async () => {
  const report = await createUploadedReport(client, video, { durationS: 59.5 })

  assert.equal((await postComplete(report)).body.durationS, 2)
})

test('complete without any digest is 400', async () => {
  const response = await postComplete(await createReport(client), {})

  assert.deepEqual([response.statusCode, Object.keys(response.body.fields)], [400, ['sizeBytes']])
})

test('a wrong sha256 is integrity_mismatch, and nothing is published', async () => {
  const report = await createUploadedReport(client, video, { sha256: hashBytes('another video') })

  const response = await postComplete(report)
  await server.drainJobs()

  assert.deepEqual([response.statusCode, response.body.code], [422, 'integrity_mismatch'])
  assert.equal((await getReport(client, report.id)).state, 'uploading')
})

test('the upload can be repeated after integrity_mismatch', async () => {
  const report = await createUploadedReport(client, video, { segmentHashes: null })
  await putSegment(report, 0, LIVE_SEGMENT)
  assert.equal((await postComplete(report)).statusCode, 422)

  await uploadSegments(client, report, video)

  assert.equal((await postComplete(report)).body.state, 'processing')
})

test('a file that is no video is unsupported_video', async () => {
  const response = await postComplete(await createUploadedReport(client, Buffer.from('not a video')))

  assert.deepEqual([response.statusCode, response.body.code], [422, 'unsupported_video'])
})
