import assert from 'node:assert/strict'
import { after, beforeEach, test } from 'node:test'
import { createUniqueEmail, requestSignInCode } from '../../test-support/accounts.js'
import { createPublishedReport } from '../../test-support/reports.js'
import { startTestServer } from '../../test-support/testServer.js'
import { createLogger } from '../logger.js'

let log = ''
const logger = createLogger({ write: (line) => { log += line } })
logger.level = 'trace'
const server = await startTestServer({ overrides: { logger } })
after(() => server.close())
beforeEach(() => { log = '' })

const getPublicToken = (report) => report.shareUrl.split('/').at(-1)

test('the log of a sign-in holds neither the code nor the token', async () => {
  const email = createUniqueEmail()
  const code = await requestSignInCode(server, email)

  const { token } = (await server.client.post('/auth/verify', { email, code })).body
  await server.createClient(token).get('/me')

  assert.match(log, /"route":"\/auth\/verify"/)
  assert.doesNotMatch(log, new RegExp(`\\b${code}\\b|${token}`))
})

test('the log of publishing and viewing a report does not hold its public token', async () => {
  const { report } = await createPublishedReport(server)

  for (const suffix of ['', '/video', '/absent', '/%E0%A4']) await server.client.get(report.shareUrl + suffix)
  await server.client.delete(report.shareUrl)

  assert.match(log, /"route":"\/r\/:token\/video"/)
  assert.doesNotMatch(log, new RegExp(getPublicToken(report)))
})

test('the log of a sign-on callback does not hold its query', async () => {
  await server.client.get('/auth/sso/callback?code=secretCode&state=secretState')

  assert.match(log, /"route":"\/auth\/sso\/callback"/)
  assert.doesNotMatch(log, /secretCode|secretState/)
})

test('a link that an error message quotes is redacted', () => {
  logger.error({ err: new Error('554 blocked URL https://example.com/r/secretToken/video') })

  assert.match(log, /\/r\/\[redacted]\/video/)
  assert.doesNotMatch(log, /secretToken/)
})

test('a database error is logged without the row that it quotes', async () => {
  const error = await server.database.insertInto('rateLimits').values({ key: 'secretValue', points: null }).execute()
    .catch((error) => error)

  logger.error({ err: error })

  assert.match(error.detail, /secretValue/)
  assert.doesNotMatch(log, /secretValue/)
})
