import assert from 'node:assert/strict'
import { createHash, randomUUID } from 'node:crypto'
import { Readable } from 'node:stream'
import { getSegmentCount, SEGMENT_SIZE_BYTES_BY_MODE } from '@sitereel/contract'
import { waitUntil } from '../../test-support/waitUntil.js'
import { createRecipient, signIn } from './accounts.js'
import { generateVideo } from './media.js'

let smallVideoPromise

export function hashBytes (bytes) {
  return createHash('sha256').update(bytes).digest('hex')
}

export function splitIntoSegments (video, mode) {
  const segmentSizeBytes = SEGMENT_SIZE_BYTES_BY_MODE[mode]
  const length = getSegmentCount(video.length, segmentSizeBytes)
  return Array.from({ length }, (_, index) => video.subarray(index * segmentSizeBytes, (index + 1) * segmentSizeBytes))
}

export function getDigest (video, mode = 'hq') {
  const segmentHashes = splitIntoSegments(video, mode).map(hashBytes)
  return { sizeBytes: video.length, sha256: hashBytes(video), segmentHashes }
}

/** A valid body for POST /reports. */
export function buildReportBody (fields) {
  return { id: randomUUID(), mode: 'hq', recordedAt: new Date().toISOString(), recipientIds: [randomUUID()], ...fields }
}

export function getSuccessBody ({ statusCode, body }) {
  assert.ok(statusCode < 300, `expected a 2xx response, got ${statusCode}: ${JSON.stringify(body)}`)
  return body
}

export async function createReport (client, fields) {
  return getSuccessBody(await client.post('/reports', buildReportBody(fields)))
}

export async function getReport (client, reportId) {
  return getSuccessBody(await client.get(`/reports/${reportId}`))
}

/** Uploads the segments of `video` at `indexes`, by default all of them. */
export async function uploadSegments (client, report, video, indexes) {
  const segments = splitIntoSegments(video, report.mode)
  for (const index of indexes ?? segments.keys()) {
    getSuccessBody(await client.put(`/reports/${report.id}/segments/${index}`, segments[index]))
  }
}

/** Uploads a report and leaves it `processing`. Without `client` or `recipientIds`, it creates them. */
export async function createCompletedReport (server, { client, video, ...fields } = {}) {
  client ??= (await signIn(server)).client
  video ??= await (smallVideoPromise ??= generateVideo())
  const { id } = await createReport(client, {
    recipientIds: fields.recipientIds ?? [(await createRecipient(client)).id],
    ...getDigest(video, fields.mode),
    ...fields
  })
  return { client, video, report: getSuccessBody(await client.put(`/reports/${id}/file`, video)) }
}

export async function createPublishedReport (server, options) {
  const { client, video, report } = await createCompletedReport(server, options)
  await server.drainJobs()
  return { client, video, report: await waitUntilPublished(client, report.id) }
}

export async function waitUntilPublished (client, reportId) {
  await waitUntil(async () => (await getReport(client, reportId)).state === 'published')
  return getReport(client, reportId)
}

/** Creates a report in Live mode with the digest of `video`, and stores every segment. */
export async function createUploadedReport (client, video, fields) {
  const report = await createReport(client, { mode: 'live', ...getDigest(video, 'live'), ...fields })
  await uploadSegments(client, report, video)
  return report
}

/** About 700 KB: three Live segments, of which the last is shorter. */
export function generateThreeSegmentVideo () {
  return generateVideo({ durationS: 2, bitrateKbps: 2800 })
}

export async function listObjectKeys (objectStore) {
  return Readable.from(objectStore.listObjects()).map(({ objectKey }) => objectKey).toArray()
}
