import assert from 'node:assert/strict'
import { after, before, test } from 'node:test'
import { signInWithCode } from '../../../server/test-support/accounts.js'
import { startTestServer } from '../../../server/test-support/testServer.js'
import { seedTestAccount, TEST_LOGIN } from '../testAccount.js'

let server, client

before(async () => {
  server = await startTestServer()
  await seedTestAccount(server.dependencies)
  await server.drainJobs()
  client = server.createClient((await signInWithCode(server, TEST_LOGIN)).body.token)
})

after(() => server.close())

test('the test login has published reports', async () => {
  const { reports } = (await client.get('/reports')).body

  assert.deepEqual(reports.map(({ state }) => state), ['published', 'published', 'published'])
})

test('a second start adds no recipients', async () => {
  await seedTestAccount(server.dependencies)

  assert.equal((await client.get('/recipients')).body.recipients.length, 3)
})
