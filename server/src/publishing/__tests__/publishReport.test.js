import assert from 'node:assert/strict'
import { after, afterEach, test } from 'node:test'
import { millisecondsInDay } from 'date-fns/constants'
import { sql } from 'kysely'
import { createCompletedReport, createPublishedReport, getReport } from '../../../test-support/reports.js'
import { startTestServer } from '../../../test-support/testServer.js'
import { publishReport } from '../publishReport.js'

const LOCATION = { lat: 53.80412, lng: -1.55231 }

const server = await startTestServer()
after(() => server.close())
afterEach(() => server.clock.reset())

async function listFileKinds (reportId) {
  const query = server.database.selectFrom('reportObjects').select('kind').distinct().where('reportId', '=', reportId)
  return (await query.orderBy('kind').execute()).map(({ kind }) => kind)
}

test('a report expires 365 days after publication', async () => {
  const { report } = await createPublishedReport(server)

  assert.equal(new Date(report.expiresAt) - new Date(report.publishedAt), 365 * millisecondsInDay)
})

test('the manifest states the time of publication', async () => {
  const { report } = await createPublishedReport(server)

  const response = await server.client.get(`${report.shareUrl}/manifest.json`)

  assert.equal(response.body.publishedAt, report.publishedAt)
})

for (const [description, location, expectedKinds] of [
  ['a location gets a poster and a map', LOCATION, ['map', 'original', 'poster']],
  ['no location gets no map', {}, ['original', 'poster']]
]) {
  test(`an H.264 report with ${description}`, async () => {
    const { report } = await createPublishedReport(server, location)

    assert.deepEqual(await listFileKinds(report.id), expectedKinds)
  })
}

test('publishing again changes nothing', async () => {
  const { client, report } = await createPublishedReport(server)
  server.clock.advance(millisecondsInDay)

  await publishReport(server.dependencies, { id: report.id })

  assert.deepEqual(await getReport(client, report.id), report)
})

test('two concurrent publications create one alert', async () => {
  const { client, report: { id } } = await createCompletedReport(server)

  await Promise.all([publishReport(server.dependencies, { id }), publishReport(server.dependencies, { id })])

  assert.equal((await getReport(client, id)).alerts.length, 1)
})

test('a report stays processing when its alerts cannot be created', async (context) => {
  const { client, report } = await createCompletedReport(server)
  await sql`alter table alerts add constraint refuse_inserts check (false) not valid`.execute(server.database)
  context.after(() => sql`alter table alerts drop constraint refuse_inserts`.execute(server.database))

  await assert.rejects(publishReport(server.dependencies, { id: report.id }), /refuse_inserts/)

  assert.equal((await getReport(client, report.id)).state, 'processing')
})

test('a report whose account closes during the job is not published', async (context) => {
  const { client, report } = await createCompletedReport(server, LOCATION)
  context.mock.method(server.dependencies.mapRenderer, 'renderMap', async () => {
    await client.delete('/me')
    return Buffer.from('map')
  })

  await server.drainJobs()

  assert.equal((await server.client.get(report.shareUrl)).statusCode, 404)
})
