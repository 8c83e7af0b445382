import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { milliseconds } from 'date-fns/milliseconds'
import { createUniqueEmail, requestSignInCode, signIn } from '../../../test-support/accounts.js'
import { startTestServer } from '../../../test-support/testServer.js'
import { deleteSpentCredentials } from '../deleteSpentCredentials.js'

const server = await startTestServer()
after(() => server.close())

for (const authorization of ['', 'Bearer', 'Bearer unknown', 'Basic dXNlcjpwYXNz']) {
  test(`Authorization ${JSON.stringify(authorization)} gets 401`, async () => {
    const response = await server.client.get('/me', { headers: { authorization } })

    assert.equal(response.statusCode, 401)
    assert.equal(response.body.code, 'unauthorized')
  })
}

test('a token has 256 bits', async () => {
  const { token } = await signIn(server)

  assert.equal(Buffer.from(token, 'base64url').length, 32)
})

test('a token expires after 90 idle days', async () => {
  const { client } = await signIn(server)
  server.clock.advance(milliseconds({ days: 90 }))

  const response = await client.get('/me')

  assert.equal(response.statusCode, 401)
})

test('using a token restarts its idle timeout', async () => {
  const { client } = await signIn(server)
  server.clock.advance(milliseconds({ days: 89 }))
  await client.get('/me')
  server.clock.advance(milliseconds({ days: 89 }))

  const response = await client.get('/me')

  assert.equal(response.statusCode, 200)
})

test('signing out revokes the token of that phone only', async () => {
  const firstPhone = await signIn(server)
  const secondPhone = await signIn(server, { email: firstPhone.user.email })

  const response = await firstPhone.client.post('/auth/sign-out')

  assert.equal(response.statusCode, 204)
  assert.equal((await firstPhone.client.get('/me')).statusCode, 401)
  assert.equal((await secondPhone.client.get('/me')).statusCode, 200)
})

test('deleteSpentCredentials deletes expired codes and tokens, and keeps current ones', async () => {
  await signIn(server)
  await requestSignInCode(server, createUniqueEmail())
  server.clock.advance(milliseconds({ days: 90 }))
  const { user } = await signIn(server)
  await requestSignInCode(server, user.email)

  await deleteSpentCredentials(server.dependencies)

  assert.deepEqual(await server.database.selectFrom('authTokens').select('userId').execute(), [{ userId: user.id }])
  assert.deepEqual(await server.database.selectFrom('signInCodes').select('email').execute(), [{ email: user.email }])
})
