import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { after, test } from 'node:test'
import { signIn } from '../../../test-support/accounts.js'
import { buildReportBody, createReport, getReport } from '../../../test-support/reports.js'
import { startTestServer } from '../../../test-support/testServer.js'
import { getOwnReport } from '../reportQueries.js'

const DAY_MS = 86_400_000
const SHA256 = 'a'.repeat(64)

const server = await startTestServer({ config: { publicUrl: 'https://reports.example.com' } })
after(() => server.close())
const { client, user } = await signIn(server)

const getRow = (reportId) => getOwnReport(server.database, user.id, reportId)

function endTrial (t) {
  server.clock.advance(31 * DAY_MS)
  t.after(() => server.clock.reset())
}

test('POST /reports returns 201 with the metadata', async () => {
  const body = buildReportBody({ jobName: 'Roof', timeZone: 'Europe/London', lat: 0, lng: 0, accuracyM: 4.5 })

  const response = await client.post('/reports', body)

  assert.equal(response.statusCode, 201)
  assert.deepEqual(response.body, { ...response.body, ...body, state: 'uploading', storedSegmentCount: 0 })
})

test('shareUrl is PUBLIC_URL and a token of 32 letters and digits', async () => {
  const report = await createReport(client)

  assert.match(report.shareUrl, /^https:\/\/reports\.example\.com\/r\/[A-Za-z0-9]{32}$/)
})

test('a repeated POST returns 200 and replaces the metadata', async () => {
  const report = await createReport(client, { jobName: 'Roof', lat: 1, lng: 2 })

  const { statusCode, body } = await client.post('/reports', buildReportBody({ id: report.id, jobName: 'Gutter' }))

  assert.deepEqual([statusCode, body.jobName, body.lat, body.shareUrl], [200, 'Gutter', null, report.shareUrl])
})

test('a repeated POST keeps the mode', async () => {
  const { id } = await createReport(client, { mode: 'live' })

  const report = await createReport(client, { id, mode: 'hq' })

  assert.equal(report.mode, 'live')
})

test('a repeated POST keeps the sender snapshot of the first', async () => {
  await client.put('/me', { name: 'Maya Okafor', email: 'maya@example.com' })
  const { id } = await createReport(client)
  await client.put('/me', { name: 'Someone Else', email: 'maya@example.com' })

  await createReport(client, { id })

  assert.equal((await getRow(id)).senderSnapshot.name, 'Maya Okafor')
})

test('concurrent POSTs with one id create one report', async () => {
  const body = buildReportBody()

  const responses = await Promise.all(Array.from({ length: 4 }, () => client.post('/reports', body)))

  assert.deepEqual(responses.map(({ statusCode }) => statusCode).sort(), [200, 200, 200, 201])
  assert.equal(new Set(responses.map((response) => response.body.shareUrl)).size, 1)
})

test('X-Device-Time sets clockOffsetS to the phone clock minus the server clock', async (t) => {
  const now = new Date()
  t.mock.method(server.clock, 'now', () => now)
  const body = buildReportBody()

  await client.post('/reports', body, { headers: { 'x-device-time': new Date(now - 600_000).toISOString() } })

  assert.equal((await getRow(body.id)).clockOffsetS, -600)
})

test('clockOffsetS is null without X-Device-Time', async () => {
  const { id } = await createReport(client)

  assert.equal((await getRow(id)).clockOffsetS, null)
})

test('an uppercase UUID names the same report as its lowercase form', async () => {
  const id = randomUUID()

  await createReport(client, { id: id.toUpperCase() })

  assert.equal((await getReport(client, id)).id, id)
})

test('a recording made after the trial ended is 402', async (t) => {
  endTrial(t)

  const response = await client.post('/reports', buildReportBody({ recordedAt: server.clock.now().toISOString() }))

  assert.deepEqual([response.statusCode, response.body.code], [402, 'entitlement_expired'])
})

test('a recording made during the trial is accepted after it ended', async (t) => {
  const body = buildReportBody()
  endTrial(t)

  const response = await client.post('/reports', body)

  assert.equal(response.statusCode, 201)
})

test('a repeated POST cannot move recordedAt past the end of the trial', async (t) => {
  const { id } = await createReport(client)
  endTrial(t)

  const response = await client.post('/reports', buildReportBody({ id, recordedAt: server.clock.now().toISOString() }))

  assert.equal(response.statusCode, 402)
})

for (const [description, field, fields] of [
  ['no recipient', 'recipientIds', { recipientIds: [] }],
  ['51 recipients', 'recipientIds', { recipientIds: Array.from({ length: 51 }, () => randomUUID()) }],
  ['a job name of 121 characters', 'jobName', { jobName: 'x'.repeat(121) }],
  ['an unknown mode', 'mode', { mode: '4k' }],
  ['an unknown time zone', 'timeZone', { timeZone: 'Mars/Olympus' }],
  ['a recording in the year 9999', 'recordedAt', { recordedAt: '9999-12-31T23:59:59-10:00' }],
  ['a latitude of 91', 'lat', { lat: 91, lng: 0 }],
  ['a latitude without a longitude', 'lng', { lat: 53.8 }],
  ['a hash without a size', 'sizeBytes', { sha256: SHA256 }],
  ['a size without a hash', 'sha256', { sizeBytes: 1 }],
  ['a size over 2 GiB', 'sizeBytes', { sizeBytes: 2 ** 31 + 1, sha256: SHA256 }],
  ['more segment hashes than segments', 'segmentHashes', { sizeBytes: 1, segmentHashes: [SHA256, SHA256] }]
]) {
  test(`POST /reports names ${field} as invalid for ${description}`, async () => {
    const { statusCode, body } = await client.post('/reports', buildReportBody(fields))

    assert.deepEqual([statusCode, body.code, Object.keys(body.fields)], [400, 'validation_failed', [field]])
  })
}
