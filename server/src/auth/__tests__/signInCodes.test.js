import assert from 'node:assert/strict'
import { after, afterEach, test } from 'node:test'
import { milliseconds } from 'date-fns/milliseconds'
import { createUniqueEmail, requestSignInCode, signIn, signInWithCode } from '../../../test-support/accounts.js'
import { startTestServer } from '../../../test-support/testServer.js'
import { saveSignInCode } from '../signInCodes.js'

const server = await startTestServer()
after(() => server.close())
afterEach(() => server.smtp.setFailure(null))

const verifyCode = (email, code) => server.client.post('/auth/verify', { email, code })

test('the emailed code gives a token that authenticates', async () => {
  const { body } = await signInWithCode(server)

  const response = await server.createClient(body.token).get('/me')

  assert.deepEqual(response.body, body.user)
})

test('a later sign-in opens the same account, whatever the case of the address', async () => {
  const { user } = await signIn(server)
  const code = await requestSignInCode(server, user.email)

  const response = await verifyCode(` ${user.email.toUpperCase()} `, code)

  assert.equal(response.body.user.id, user.id)
})

test('POST /auth/code answers alike whether or not the account exists', async () => {
  const { user } = await signIn(server)

  for (const email of [user.email, createUniqueEmail()]) {
    const { statusCode, body } = await server.client.post('/auth/code', { email })

    assert.deepEqual({ statusCode, body }, { statusCode: 202, body: {} })
  }
})

test('the code is in the subject and in both parts of the email', async () => {
  const email = createUniqueEmail()

  const code = await requestSignInCode(server, email)

  const [message] = server.smtp.getMessagesTo(email)
  assert.match(message.subject, /^\d{3} \d{3} is your Sitereel code$/)
  assert.ok(message.text.includes(code))
  assert.ok(message.html.includes(`>${code.slice(0, 3)} ${code.slice(3)}<`))
})

test('a code pasted with its space is accepted', async () => {
  const email = createUniqueEmail()
  const code = await requestSignInCode(server, email)

  const response = await verifyCode(email, `${code.slice(0, 3)} ${code.slice(3)}`)

  assert.equal(response.statusCode, 200)
})

test('a code works once, even for concurrent requests', async () => {
  const email = createUniqueEmail()
  const code = await requestSignInCode(server, email)

  const responses = await Promise.all([verifyCode(email, code), verifyCode(email, code), verifyCode(email, code)])

  assert.deepEqual(responses.map(({ statusCode }) => statusCode).sort(), [200, 400, 400])
})

test('a code expires after 10 minutes', async () => {
  const email = createUniqueEmail()
  const code = await requestSignInCode(server, email)
  server.clock.advance(milliseconds({ minutes: 10 }))

  const response = await verifyCode(email, code)

  assert.equal(response.body.code, 'invalid_code')
})

test('a code does not sign in another address', async () => {
  const otherEmail = createUniqueEmail()
  await saveSignInCode(server.dependencies, createUniqueEmail(), '111111')
  await saveSignInCode(server.dependencies, otherEmail, '222222')

  const response = await verifyCode(otherEmail, '111111')

  assert.equal(response.body.code, 'invalid_code')
})

test('a new code invalidates the earlier one', async () => {
  const email = createUniqueEmail()
  await saveSignInCode(server.dependencies, email, '111111')
  await saveSignInCode(server.dependencies, email, '222222')

  const response = await verifyCode(email, '111111')

  assert.equal(response.body.code, 'invalid_code')
})

for (const [wrongGuessCount, expectedStatus] of [[4, 200], [5, 400]]) {
  test(`the right code gets ${expectedStatus} after ${wrongGuessCount} wrong guesses`, async () => {
    const email = createUniqueEmail()
    const code = await requestSignInCode(server, email)
    await Promise.all(Array.from({ length: wrongGuessCount }, () => verifyCode(email, 'wrong')))

    const response = await verifyCode(email, code)

    assert.equal(response.statusCode, expectedStatus)
  })
}

test('a new code works after the guesses of the earlier one are used up', async () => {
  const email = createUniqueEmail()
  await requestSignInCode(server, email)
  await Promise.all(Array.from({ length: 5 }, () => verifyCode(email, 'wrong')))

  const response = await signInWithCode(server, email)

  assert.equal(response.statusCode, 200)
})

test('POST /auth/code returns 503 while the SMTP server is failing', async () => {
  server.smtp.setFailure(451)

  const response = await server.client.post('/auth/code', { email: createUniqueEmail() })

  assert.equal(response.body.code, 'service_unavailable')
})

test('a resend that fails leaves the earlier code valid', async () => {
  const email = createUniqueEmail()
  const code = await requestSignInCode(server, email)
  server.smtp.setFailure(451)
  await server.client.post('/auth/code', { email })

  const response = await verifyCode(email, code)

  assert.equal(response.statusCode, 200)
})

test('an address that the SMTP server rejects is a field error', async () => {
  server.smtp.setFailure(550)

  const response = await server.client.post('/auth/code', { email: createUniqueEmail() })

  assert.deepEqual(response.body.fields, { email: 'This address can’t receive email. Check the spelling.' })
})

test('a malformed address is a field error', async () => {
  const response = await server.client.post('/auth/code', { email: 'maya@example' })

  assert.deepEqual(response.body.fields, { email: 'Enter a full email, like name@example.com.' })
})
