import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { createRecipient, signIn } from '../../../test-support/accounts.js'
import { createCompletedReport, createPublishedReport, createReport, getReport } from '../../../test-support/reports.js'
import { startTestServer } from '../../../test-support/testServer.js'

const server = await startTestServer()
after(() => server.close())

async function signInWithReports (reportFields) {
  const { client } = await signIn(server)
  for (const fields of reportFields) await createCompletedReport(server, { client, ...fields })
  return client
}

const getPage = async (client, query) => (await client.get(`/reports?${new URLSearchParams(query)}`)).body
const listJobNames = async (client, query) => (await getPage(client, query)).reports.map(({ jobName }) => jobName)

const client = await signInWithReports([
  { jobName: 'Roof leak, 14 Mill Lane', recordedAt: '2025-01-02T10:00:00Z' },
  { jobName: 'Stock 100% counted', recordedAt: '2025-01-03T10:00:00Z' },
  { jobName: null, recordedAt: '2025-01-01T10:00:00Z' }
])

test('GET /reports lists the latest recording first', async () => {
  assert.deepEqual(await listJobNames(client), ['Stock 100% counted', 'Roof leak, 14 Mill Lane', null])
})

test('GET /reports omits a report that is still uploading', async () => {
  const client = await signInWithReports([])
  await createReport(client)

  assert.deepEqual(await getPage(client), { reports: [], nextCursor: null })
})

test('empty query parameters count as absent', async () => {
  assert.equal((await listJobNames(client, { search: '', cursor: '', limit: '' })).length, 3)
})

for (const [search, expectedJobNames] of [
  ['ROOF', ['Roof leak, 14 Mill Lane']],
  ['  mill  roo ', ['Roof leak, 14 Mill Lane']],
  ['%', ['Stock 100% counted']],
  ['_', []],
  ['\\', []],
  ['roof stock', []]
]) {
  test(`a search for ${JSON.stringify(search)} finds the job names that contain each word`, async () => {
    assert.deepEqual(await listJobNames(client, { search }), expectedJobNames)
  })
}

for (const [jobName, search] of [['Café roof', 'cafe'], ['Cafe roof', 'CAFÉ'], ['O’Brien extension', "o'brien"]]) {
  test(`a search for ${search} finds ${jobName}`, async () => {
    const client = await signInWithReports([{ jobName }])

    assert.deepEqual(await listJobNames(client, { search }), [jobName])
  })
}

test('pages cover reports with equal recordedAt exactly once', async () => {
  const recordedAt = '2025-01-01T10:00:00.123Z'
  const client = await signInWithReports(['A', 'B', 'C', 'D'].map((jobName) => ({ jobName, recordedAt })))

  const firstPage = await getPage(client, { limit: 2 })
  const lastPage = await getPage(client, { limit: 2, cursor: firstPage.nextCursor })

  const jobNames = [...firstPage.reports, ...lastPage.reports].map(({ jobName }) => jobName)
  assert.deepEqual(jobNames.sort(), ['A', 'B', 'C', 'D'])
  assert.equal(lastPage.nextCursor, null)
})

for (const query of [{ cursor: 'page-2' }, { cursor: '1_x' }, { limit: 0 }, { limit: 201 }, { limit: 'ten' }]) {
  test(`GET /reports names the invalid parameter of ${JSON.stringify(query)}`, async () => {
    const { fields } = await getPage(client, query)

    assert.deepEqual(Object.keys(fields), Object.keys(query))
  })
}

test('GET /reports/:id includes the alerts', async () => {
  const { report } = await createPublishedReport(server)

  assert.deepEqual(report.alerts.map(({ channel, state }) => [channel, state]), [['email', 'sent']])
})

test('posterUrl of a published report serves an image', async () => {
  const { report } = await createPublishedReport(server)

  const response = await server.client.get(report.posterUrl)

  assert.equal(response.headers['content-type'], 'image/jpeg')
})

test('commentCount counts the comments on the page', async () => {
  const { client, report } = await createPublishedReport(server)

  await server.client.post(`${report.shareUrl}/comments`, new URLSearchParams({ authorName: 'Dana', body: 'Thanks' }))

  assert.equal((await getPage(client)).reports[0].commentCount, 1)
})

test('isUndelivered is true when every alert has failed', async (t) => {
  const { client } = await signIn(server)
  const recipient = await createRecipient(client)
  server.smtp.setFailure(550, recipient.email)
  t.after(() => server.smtp.setFailure(null))

  const { report } = await createPublishedReport(server, { client, recipientIds: [recipient.id] })

  assert.equal(report.isUndelivered, true)
})

test('a report is expired from expiresAt on, before the retention job runs', async (t) => {
  const { client, user } = await signIn(server)
  const { report } = await createPublishedReport(server, { client })
  t.mock.method(server.clock, 'now', () => new Date(report.expiresAt))
  const laterSession = await signIn(server, { email: user.email })

  const { state, posterUrl } = await getReport(laterSession.client, report.id)

  assert.deepEqual([state, posterUrl], ['expired', null])
})
