import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { afterEach, beforeEach, test } from 'node:test'
import { millisecondsInDay } from 'date-fns/constants'
import { createUniqueEmail, requestSignInCode, signIn, uploadLogo } from '../../../test-support/accounts.js'
import { generateVideo } from '../../../test-support/media.js'
import {
  createPublishedReport, createReport, createUploadedReport, listObjectKeys, uploadSegments
} from '../../../test-support/reports.js'
import { startTestServer } from '../../../test-support/testServer.js'
import { runRetention } from '../runRetention.js'

const video = await generateVideo()

let server
beforeEach(async () => { server = await startTestServer() })
afterEach(() => server.close())

function runRetentionAfterDays (dayCount) {
  server.clock.advance(dayCount * millisecondsInDay)
  return runRetention(server.dependencies)
}

async function countObjects () {
  return (await listObjectKeys(server.dependencies.objectStore)).length
}

async function publishReportAndRemoveLogo () {
  const { client } = await signIn(server)
  await uploadLogo(client)
  const { report } = await createPublishedReport(server, { client })
  await client.delete('/me/logo')
  return report
}

test('an upload idle for 30 days loses its segments, and completion asks for them again', async () => {
  const { client } = await signIn(server)
  const report = await createUploadedReport(client, video)

  await runRetentionAfterDays(30)

  assert.equal(await countObjects(), 0)
  assert.deepEqual((await client.post(`/reports/${report.id}/complete`, {})).body.missingSegmentIndexes, [0])
})

test('an old upload with a recent segment is kept', async () => {
  const { client } = await signIn(server)
  const report = await createReport(client)
  server.clock.advance(29 * millisecondsInDay)
  await uploadSegments(client, report, video)

  await runRetentionAfterDays(29)

  assert.equal(await countObjects(), 1)
})

for (const { description, elapsedDays, expectedObjectCount } of [
  { description: 'kept during its first day', elapsedDays: 0.9, expectedObjectCount: 2 },
  { description: 'deleted after a day', elapsedDays: 1.1, expectedObjectCount: 1 }
]) {
  test(`a superseded segment is ${description}`, async () => {
    const { client } = await signIn(server)
    const report = await createReport(client)
    await uploadSegments(client, report, Buffer.from('an earlier header'))
    await uploadSegments(client, report, video)

    await runRetentionAfterDays(elapsedDays)

    assert.equal(await countObjects(), expectedObjectCount)
  })
}

test('objects older than the database are kept, so starting before a restore loses nothing', async (context) => {
  await server.dependencies.objectStore.putObject(randomUUID(), video)
  const emptyServer = await startTestServer({ overrides: { objectStore: server.dependencies.objectStore } })
  context.after(() => emptyServer.close())
  emptyServer.clock.advance(2 * millisecondsInDay)

  await runRetention(emptyServer.dependencies)

  assert.equal(await countObjects(), 1)
})

test('a file that the server did not name is kept', async () => {
  await server.dependencies.objectStore.putObject('backup.tar', video)

  await runRetentionAfterDays(2)

  assert.equal(await countObjects(), 1)
})

test('a removed logo is kept while a report shows it', async () => {
  const report = await publishReportAndRemoveLogo()

  await runRetentionAfterDays(364)

  assert.equal((await server.client.get(`${report.shareUrl}/logo`)).statusCode, 200)
})

test('a removed logo is deleted when its last report expires', async () => {
  await publishReportAndRemoveLogo()

  const { unusedLogoCount } = await runRetentionAfterDays(365)

  assert.equal(unusedLogoCount, 1)
  assert.equal(await countObjects(), 0)
})

test('an expired sign-in code is deleted', async () => {
  await requestSignInCode(server, createUniqueEmail())

  await runRetentionAfterDays(1)

  assert.deepEqual(await server.database.selectFrom('signInCodes').selectAll().execute(), [])
})

test('a failed step does not stop the later steps', async () => {
  await server.dependencies.objectStore.putObject(randomUUID(), video)
  await server.database.schema.dropTable('signInCodes').execute()

  await assert.rejects(runRetentionAfterDays(2), /retention is incomplete: .*sign_in_codes/)

  assert.equal(await countObjects(), 0)
})
