import assert from 'node:assert/strict'
import { after, afterEach, test } from 'node:test'
import { millisecondsInDay } from 'date-fns/constants'
import { sql } from 'kysely'
import { signIn } from '../../../test-support/accounts.js'
import { postComment } from '../../../test-support/pages.js'
import { createPublishedReport, listObjectKeys } from '../../../test-support/reports.js'
import { startTestServer } from '../../../test-support/testServer.js'
import { REPORT_BATCH_SIZE } from '../purgeReports.js'
import { runRetention } from '../runRetention.js'

const server = await startTestServer()
const { database, dependencies } = server
after(() => server.close())
afterEach(() => runRetentionAfterDays(366))

function runRetentionAfterDays (dayCount, overrides) {
  server.clock.advance(dayCount * millisecondsInDay)
  return runRetention({ ...dependencies, ...overrides })
}

function createStoreFailingToDelete (failingKeys) {
  async function deleteObject (objectKey) {
    if (failingKeys.includes(objectKey)) throw new Error('permission denied')
    await dependencies.objectStore.deleteObject(objectKey)
  }
  return { ...dependencies.objectStore, deleteObject }
}

async function insertDueReports (reportCount) {
  const { user } = await signIn(server)
  await sql`
    insert into reports
      (id, user_id, public_token, state, mode, recipient_ids, recorded_at, created_at, updated_at, expires_at)
    select gen_random_uuid(), ${user.id}, gen_random_uuid(), 'published', 'hq', '{}', now(), now(), now(), now()
    from generate_series(1, ${reportCount})
  `.execute(database)
}

test('a report is kept for 364 days', async () => {
  const { report, video } = await createPublishedReport(server)

  await runRetentionAfterDays(364)

  assert.ok(video.equals((await server.client.get(`${report.shareUrl}/video`)).body))
})

test('acceptance check 11: after 366 days the page shows the expired message and every file is gone', async () => {
  const { report } = await createPublishedReport(server, { lat: 53.8, lng: -1.55 })

  await runRetentionAfterDays(366)

  assert.match((await server.client.get(report.shareUrl)).body, /This report has expired/)
  assert.deepEqual(await listObjectKeys(dependencies.objectStore), [])
})

test('expiry erases the data key, manifest, location, job name and sender', async () => {
  const { report } = await createPublishedReport(server, { jobName: 'Roof', lat: 53.8, lng: -1.55, accuracyM: 5 })

  await runRetentionAfterDays(365)

  const row = await database.selectFrom('reports')
    .select(['wrappedDataKey', 'manifest', 'manifestSignature', 'lat', 'lng', 'accuracyM', 'jobName', 'senderSnapshot'])
    .where('id', '=', report.id)
    .executeTakeFirstOrThrow()
  assert.deepEqual(Object.keys(row).filter((column) => row[column] !== null), [])
})

test('expiry deletes the comments', async () => {
  const { report } = await createPublishedReport(server)
  assert.equal((await postComment(server, report)).statusCode, 303)

  await runRetentionAfterDays(365)

  assert.deepEqual(await database.selectFrom('comments').selectAll().execute(), [])
})

test('expiry erases the names and addresses of the alerts', async () => {
  const { report } = await createPublishedReport(server)

  await runRetentionAfterDays(365)

  const alertQuery = database.selectFrom('alerts').select(['recipientName', 'address']).where('reportId', '=', report.id)
  assert.deepEqual(await alertQuery.execute(), [{ recipientName: null, address: null }])
})

test('one run expires more reports than a batch holds', async () => {
  await insertDueReports(2 * REPORT_BATCH_SIZE + 1)

  const { expiredReportCount } = await runRetentionAfterDays(1)

  assert.equal(expiredReportCount, 2 * REPORT_BATCH_SIZE + 1)
})

test('concurrent runs expire each report once', async () => {
  await insertDueReports(3 * REPORT_BATCH_SIZE)

  const [firstRun, secondRun] = await Promise.all([runRetentionAfterDays(1), runRetention(dependencies)])

  assert.equal(firstRun.expiredReportCount + secondRun.expiredReportCount, 3 * REPORT_BATCH_SIZE)
})

test('one failed deletion is reported and does not stop the rest', async () => {
  await createPublishedReport(server)
  await createPublishedReport(server)
  const [failingKey] = await listObjectKeys(dependencies.objectStore)
  const objectStore = createStoreFailingToDelete([failingKey])

  await assert.rejects(runRetentionAfterDays(365, { objectStore }), /failed to delete 1 of 1 orphan objects/)

  assert.deepEqual(await listObjectKeys(objectStore), [failingKey])
})

test('the next run deletes the objects that an interrupted run left', async () => {
  await createPublishedReport(server)
  const objectStore = createStoreFailingToDelete(await listObjectKeys(dependencies.objectStore))
  await assert.rejects(runRetentionAfterDays(365, { objectStore }))

  await runRetention(dependencies)

  assert.deepEqual(await listObjectKeys(objectStore), [])
})
