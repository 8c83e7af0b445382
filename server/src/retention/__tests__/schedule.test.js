import assert from 'node:assert/strict'
import { test } from 'node:test'
import { waitUntil } from '../../../../test-support/waitUntil.js'
import { startTestServer } from '../../../test-support/testServer.js'

test('a running server schedules the retention job', async (t) => {
  const server = await startTestServer({ runJobs: true })
  t.after(() => server.close())
  // graphile-worker has no public view of its cron items.
  const query = server.database.selectFrom('graphile_worker._private_known_crontabs')
    .select('identifier')
    .where('identifier', '=', 'runRetention')

  const cronRow = await waitUntil(() => query.executeTakeFirst())

  assert.deepEqual(cronRow, { identifier: 'runRetention' })
})
