import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { millisecondsInDay } from 'date-fns/constants'
import { runCommand } from '../../../test-support/cli.js'
import { createPublishedReport, listObjectKeys } from '../../../test-support/reports.js'
import { startTestServer } from '../../../test-support/testServer.js'

const server = await startTestServer()
after(() => server.close())

test('expire-reports deletes the files of a report published 366 days ago', async () => {
  server.clock.advance(-366 * millisecondsInDay)
  await createPublishedReport(server)

  const { exitCode, stdout } = await runCommand(server, ['expire-reports'])

  assert.equal(exitCode, 0)
  assert.match(stdout, /^Reports expired: 1$/m)
  assert.deepEqual(await listObjectKeys(server.dependencies.objectStore), [])
})

test('expire-reports exits 1 and names a missing variable', async () => {
  const { exitCode, stderr } = await runCommand(server, ['expire-reports'], { STORAGE_URL: '' })

  assert.equal(exitCode, 1)
  assert.match(stderr, /STORAGE_URL: is not set/)
})
