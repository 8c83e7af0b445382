import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { createUniqueEmail, requestSignInCode, signIn } from '../../../test-support/accounts.js'
import { hashBytes } from '../../../test-support/reports.js'
import { startTestServer } from '../../../test-support/testServer.js'
import { createLogger } from '../../logger.js'

const logLines = []
const server = await startTestServer({ overrides: { logger: createLogger({ write: (line) => logLines.push(line) }) } })
after(() => server.close())

test('a token is stored as its SHA-256', async () => {
  const { token, user } = await signIn(server)

  const row = await server.database.selectFrom('authTokens').selectAll().where('userId', '=', user.id).executeTakeFirst()

  assert.equal(row.tokenHash.toString('hex'), hashBytes(token))
})

test('a sign-in code is stored as a keyed hash', async () => {
  const email = createUniqueEmail()
  const code = await requestSignInCode(server, email)

  const row = await server.database.selectFrom('signInCodes').selectAll().where('email', '=', email).executeTakeFirst()

  assert.equal(row.codeHash, server.dependencies.keyring.computeKeyedHash('sign-in-code', `${email} ${code}`))
})

test('the log holds neither the sign-in code nor the token', async () => {
  const email = createUniqueEmail()
  const code = await requestSignInCode(server, email)

  const { body } = await server.client.post('/auth/verify', { email, code })
  await server.createClient(body.token).get('/me')

  assert.match(logLines.join(''), /\/auth\/verify/)
  assert.doesNotMatch(logLines.join(''), new RegExp(`\\b${code}\\b|${body.token}`))
})
