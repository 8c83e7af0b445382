import assert from 'node:assert/strict'
import { afterEach, beforeEach, test } from 'node:test'
import { sql } from 'kysely'
import { signIn, uploadLogo } from '../../../test-support/accounts.js'
import { runCommand } from '../../../test-support/cli.js'
import { corruptStoredObject } from '../../../test-support/pages.js'
import { createPublishedReport, generateThreeSegmentVideo, listObjectKeys } from '../../../test-support/reports.js'
import { startTestServer } from '../../../test-support/testServer.js'
import { listReportObjects } from '../../reports/reportFiles.js'

let server
beforeEach(async () => { server = await startTestServer() })
afterEach(() => server.close())

async function getObjectKey (report, kind) {
  const [{ objectKey }] = await listReportObjects(server.database, report.id, kind)
  return objectKey
}

test('verify-storage exits 0 when every object is intact', async () => {
  await createPublishedReport(server, { mode: 'live', video: await generateThreeSegmentVideo() })

  const result = await runCommand(server, ['verify-storage'])

  assert.deepEqual(result, { exitCode: 0, stdout: 'Reports and logos verified: 1\n', stderr: '' })
})

test('verify-storage exits 1 and names only the report of a corrupted object', async () => {
  await createPublishedReport(server)
  const { report } = await createPublishedReport(server)
  const objectKey = await getObjectKey(report, 'original')
  await corruptStoredObject(server, report, { kind: 'original', index: 0 })

  const result = await runCommand(server, ['verify-storage'])

  assert.deepEqual(result, {
    exitCode: 1,
    stdout: `report ${report.id}: original object ${objectKey} is altered\n`,
    stderr: 'sitereel: 1 of 2 reports and logos failed verification\n'
  })
})

test('verify-storage names the report of a missing poster', async () => {
  const { report } = await createPublishedReport(server)
  const objectKey = await getObjectKey(report, 'poster')
  await server.dependencies.objectStore.deleteObject(objectKey)

  const { stdout } = await runCommand(server, ['verify-storage'])

  assert.equal(stdout, `report ${report.id}: poster object ${objectKey} is missing\n`)
})

test('verify-storage detects a segment whose row was removed', async () => {
  const { report } = await createPublishedReport(server, { mode: 'live', video: await generateThreeSegmentVideo() })
  await sql`alter table report_objects disable trigger user`.execute(server.database)
  await server.database.deleteFrom('reportObjects').where('index', '=', 1).execute()

  const { stdout } = await runCommand(server, ['verify-storage'])

  assert.equal(stdout, `report ${report.id}: original does not have SHA-256 ${report.sha256}\n`)
})

test('verify-storage names the user of a missing logo', async () => {
  const { client, user } = await signIn(server)
  await uploadLogo(client)
  const [objectKey] = await listObjectKeys(server.dependencies.objectStore)
  await server.dependencies.objectStore.deleteObject(objectKey)

  const { stdout } = await runCommand(server, ['verify-storage'])

  assert.match(stdout, new RegExp(`^logo \\S+ of user ${user.id}: object ${objectKey} is missing`))
})
