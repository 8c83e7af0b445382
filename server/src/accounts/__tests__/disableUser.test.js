import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { createRecipient, createUniqueEmail, signIn, signInWithCode } from '../../../test-support/accounts.js'
import { createPublishedReport } from '../../../test-support/reports.js'
import { startTestServer } from '../../../test-support/testServer.js'
import { listAlerts } from '../../alerts/queries.js'
import { disableUser } from '../disableUser.js'

const server = await startTestServer()
after(() => server.close())

test('disableUser revokes the tokens of that user only', async () => {
  const { client, user } = await signIn(server)
  const colleague = await signIn(server)

  await disableUser(server.dependencies, user.email.toUpperCase())

  assert.equal((await client.get('/me')).statusCode, 401)
  assert.equal((await colleague.client.get('/me')).statusCode, 200)
})

test('a disabled user cannot sign in', async () => {
  const { user } = await signIn(server)
  await disableUser(server.dependencies, user.email)

  const response = await signInWithCode(server, user.email)

  assert.equal(response.body.code, 'account_disabled')
})

test('the reports of a disabled user stay published', async () => {
  const { client, user } = await signIn(server)
  const { report, video } = await createPublishedReport(server, { client })

  await disableUser(server.dependencies, user.email)

  assert.deepEqual((await server.client.get(`${report.shareUrl}/original`)).body, video)
})

test('the pending alerts of a disabled user fail', async () => {
  const { client, user } = await signIn(server)
  const recipient = await createRecipient(client)
  server.smtp.setFailure(451, recipient.email)
  const { report } = await createPublishedReport(server, { client, recipientIds: [recipient.id] })

  await disableUser(server.dependencies, user.email)

  const [{ state, error }] = await listAlerts(server.database, report.id)
  assert.deepEqual({ state, error }, { state: 'failed', error: 'account_disabled' })
})

test('disableUser returns false for an unknown address', async () => {
  assert.equal(await disableUser(server.dependencies, createUniqueEmail()), false)
})
