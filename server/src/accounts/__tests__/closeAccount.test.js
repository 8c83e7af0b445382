import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { requestSignInCode, signIn, uploadLogo } from '../../../test-support/accounts.js'
import { postComment } from '../../../test-support/pages.js'
import {
  createCompletedReport, createPublishedReport, createReport, listObjectKeys, uploadSegments
} from '../../../test-support/reports.js'
import { startTestServer } from '../../../test-support/testServer.js'

const server = await startTestServer()
after(() => server.close())

/** Every row and every object key, except the rate limits, which hold only keyed hashes and expire. */
async function dumpStoredData () {
  const tables = await server.database.introspection.getTables()
  const rowsByTable = {}
  for (const { name } of tables.filter(({ schema, name }) => schema === 'public' && name !== 'rate_limits')) {
    rowsByTable[name] = await server.database.selectFrom(name).selectAll().execute()
  }
  const objectKeys = await listObjectKeys(server.dependencies.objectStore)
  return { rowsByTable, objectKeys: objectKeys.sort() }
}

async function createPopulatedAccount () {
  const { client, user } = await signIn(server)
  await uploadLogo(client)
  const { report } = await createPublishedReport(server, { client, lat: 53.8, lng: -1.55 })
  await uploadLogo(client)
  await postComment(server, report)
  await uploadSegments(client, await createReport(client), Buffer.from('an unfinished upload'))
  await createCompletedReport(server, { client })
  await requestSignInCode(server, user.email)
  return client
}

test('closing an account removes every row and object of that user, and no other', async () => {
  await createPublishedReport(server)
  const expectedData = await dumpStoredData()
  const client = await createPopulatedAccount()

  const response = await client.delete('/me')
  await server.drainJobs()

  assert.equal(response.statusCode, 204)
  assert.deepEqual(await dumpStoredData(), expectedData)
})

test('the pages of a closed account are not found', async () => {
  const { client, report } = await createPublishedReport(server)

  await client.delete('/me')

  assert.equal((await server.client.get(report.shareUrl)).statusCode, 404)
})

test('closing an account signs out its other phones', async () => {
  const { client, user } = await signIn(server)
  const otherPhone = await signIn(server, { email: user.email })

  await client.delete('/me')

  assert.equal((await otherPhone.client.get('/me')).statusCode, 401)
})

test('the address of a closed account can open a new account', async () => {
  const { client, user } = await signIn(server)
  await client.delete('/me')

  const newAccount = await signIn(server, { email: user.email })

  assert.notEqual(newAccount.user.id, user.id)
})
