import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { milliseconds } from 'date-fns/milliseconds'
import { createUniqueEmail } from '../../../test-support/accounts.js'
import { SSO_DOMAIN, startSsoTestServer } from '../../../test-support/ssoTestServer.js'

const { server, startSso, signOn, verifySso, close } = await startSsoTestServer()
after(close)

test('single sign-on gives a token for the address that the provider vouches for', async () => {
  const email = createUniqueEmail(SSO_DOMAIN)
  const { code } = await signOn({ email })

  const { body } = await verifySso(code)

  assert.equal((await server.createClient(body.token).get('/me')).body.email, email)
})

test('the authorization URL carries PKCE, state, nonce and the typed address', async () => {
  const { body } = await startSso(`Maya@${SSO_DOMAIN}`)

  const parameters = Object.fromEntries(new URL(body.authorizationUrl).searchParams)

  assert.equal(parameters.login_hint, `maya@${SSO_DOMAIN}`)
  assert.equal(parameters.code_challenge_method, 'S256')
  for (const name of ['code_challenge', 'state', 'nonce']) assert.match(parameters[name], /^[\w-]{43}$/)
})

test('the code in the redirect is not a token', async () => {
  const { code } = await signOn()

  const response = await server.createClient(code).get('/me')

  assert.equal(response.statusCode, 401)
})

test('a replayed code is refused', async () => {
  const { code } = await signOn()
  await verifySso(code)

  const response = await verifySso(code)

  assert.equal(response.body.code, 'invalid_code')
})

test('an app that intercepts the code can neither use nor invalidate it', async () => {
  const { code } = await signOn()

  const response = await server.client.post('/auth/sso/verify', { code, codeVerifier: 'another-verifier' })

  assert.equal(response.body.code, 'invalid_code')
  assert.equal((await verifySso(code)).statusCode, 200)
})

test('the code expires after 5 minutes', async () => {
  const { code } = await signOn()
  server.clock.advance(milliseconds({ minutes: 5 }))

  const response = await verifySso(code)

  assert.equal(response.body.code, 'invalid_code')
})

test('POST /auth/sso/start returns sso_not_configured for a domain without a provider', async () => {
  const response = await startSso(createUniqueEmail())

  assert.equal(response.statusCode, 404)
  assert.equal(response.body.code, 'sso_not_configured')
})

test('POST /auth/sso/start returns 503 when the provider is unreachable', async (context) => {
  const otherSso = await startSsoTestServer()
  context.after(otherSso.server.close)
  await otherSso.provider.close()

  const response = await otherSso.startSso(createUniqueEmail(SSO_DOMAIN))

  assert.equal(response.body.code, 'service_unavailable')
})
