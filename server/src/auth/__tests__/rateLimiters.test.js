import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { createUniqueEmail, signInWithCode } from '../../../test-support/accounts.js'
import { startTestServer } from '../../../test-support/testServer.js'
import { createAuthRateLimiters } from '../rateLimiters.js'

const server = await startTestServer({ config: { trustProxy: ['127.0.0.1'] } })
after(() => server.close())

const repeatCall = (length, callback) => Promise.all(Array.from({ length }, callback))
const guessWrongCode = (email) => server.client.post('/auth/verify', { email, code: 'wrong' })

function requestCodeFrom (ipAddress, email) {
  return server.client.post('/auth/code', { email }, { headers: { 'x-forwarded-for': ipAddress } })
}

test('one IP address gets 5 codes for one email', async () => {
  const email = createUniqueEmail()

  const responses = await repeatCall(6, () => requestCodeFrom('192.0.2.1', email))

  assert.deepEqual(responses.map(({ statusCode }) => statusCode).sort(), [202, 202, 202, 202, 202, 429])
  assert.equal(server.smtp.getMessagesTo(email).length, 5)
})

test('requests from another IP address do not use up the codes of an email', async () => {
  const email = createUniqueEmail()
  await repeatCall(6, () => requestCodeFrom('192.0.2.2', email))

  const response = await requestCodeFrom('192.0.2.3', email)

  assert.equal(response.statusCode, 202)
})

test('requests during an SMTP outage do not use up the codes of an email', async () => {
  const email = createUniqueEmail()
  server.smtp.setFailure(451)
  await repeatCall(5, () => requestCodeFrom('192.0.2.5', email))
  server.smtp.setFailure(null)

  const response = await requestCodeFrom('192.0.2.5', email)

  assert.equal(response.statusCode, 202)
})

test('one IP address gets 300 codes', async () => {
  const { codesPerIp } = createAuthRateLimiters(server.dependencies)
  await repeatCall(299, () => codesPerIp.consume('192.0.2.4'))

  const lastAllowed = await requestCodeFrom('192.0.2.4', createUniqueEmail())
  const firstRefused = await requestCodeFrom('192.0.2.4', createUniqueEmail())

  assert.equal(lastAllowed.statusCode, 202)
  assert.deepEqual(firstRefused.body, { code: 'rate_limited', message: 'at most 300 codes per IP address per hour' })
})

test('after 50 wrong guesses for an email, even the right code gets 429', async () => {
  const email = createUniqueEmail()
  await repeatCall(50, () => guessWrongCode(email))

  const response = await signInWithCode(server, email)

  assert.equal(response.statusCode, 429)
})

test('a right code does not count as a wrong guess', async () => {
  const email = createUniqueEmail()
  await repeatCall(49, () => guessWrongCode(email))
  await signInWithCode(server, email)

  const response = await signInWithCode(server, email)

  assert.equal(response.statusCode, 200)
})
