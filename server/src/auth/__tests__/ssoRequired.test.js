import assert from 'node:assert/strict'
import { after, beforeEach, test } from 'node:test'
import { createUniqueEmail, requestSignInCode, signInWithCode } from '../../../test-support/accounts.js'
import { SSO_DOMAIN, startSsoTestServer } from '../../../test-support/ssoTestServer.js'

const { server, provider, signOn, verifySso, close } = await startSsoTestServer()
const { config } = server.dependencies
after(close)
beforeEach(() => { config.oidcProviders = [] })

function addProvider () {
  config.oidcProviders = [provider.providerConfig]
}

test('POST /auth/code returns sso_required for a domain with a provider', async () => {
  addProvider()

  const response = await server.client.post('/auth/code', { email: createUniqueEmail(SSO_DOMAIN) })

  assert.equal(response.statusCode, 403)
  assert.equal(response.body.code, 'sso_required')
})

test('a sign-in code from before the domain had a provider is refused', async () => {
  const email = createUniqueEmail(SSO_DOMAIN)
  const code = await requestSignInCode(server, email)
  addProvider()

  const response = await server.client.post('/auth/verify', { email, code })

  assert.equal(response.body.code, 'sso_required')
})

test('a token from before the domain had a provider gets 401', async () => {
  const { token } = (await signInWithCode(server, createUniqueEmail(SSO_DOMAIN))).body
  addProvider()

  const response = await server.createClient(token).get('/me')

  assert.equal(response.statusCode, 401)
})

test('a token of another domain stays valid, even with a profile email in the provider’s domain', async () => {
  const { token } = (await signInWithCode(server)).body
  const client = server.createClient(token)
  await client.put('/me', { name: 'Maya', email: createUniqueEmail(SSO_DOMAIN) })
  addProvider()

  const response = await client.get('/me')

  assert.equal(response.statusCode, 200)
})

test('an account made before the domain had a provider carries over', async () => {
  const { user } = (await signInWithCode(server, createUniqueEmail(SSO_DOMAIN))).body
  addProvider()
  const { code } = await signOn({ email: user.email.toUpperCase() })

  const response = await verifySso(code)

  assert.deepEqual(response.body.user, user)
})
