import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { startSsoTestServer } from '../../../test-support/ssoTestServer.js'

const { server, provider, signOn, close } = await startSsoTestServer()
after(close)

/** Signs on and returns the token request. oidc-provider accepts both methods, so success alone shows neither. */
async function captureTokenRequest (context, providerSettings) {
  server.dependencies.config.oidcProviders = [{ ...provider.providerConfig, ...providerSettings }]
  const fetchSpy = context.mock.method(globalThis, 'fetch')

  const { error } = await signOn()

  assert.equal(error, undefined)
  const requests = fetchSpy.mock.calls.map((call) => new Request(...call.arguments))
  const request = requests.find(({ url }) => url.endsWith('/token'))
  return { authorization: request.headers.get('authorization'), form: new URLSearchParams(await request.text()) }
}

test('by default the client secret goes in the Authorization header only', async (context) => {
  const { authorization, form } = await captureTokenRequest(context, {})

  assert.match(authorization, /^Basic /)
  assert.equal(form.has('client_secret'), false)
})

test('with client_secret_post the client secret goes in the body only', async (context) => {
  const { authorization, form } = await captureTokenRequest(context, { tokenEndpointAuthMethod: 'client_secret_post' })

  assert.equal(authorization, null)
  assert.equal(form.get('client_secret'), provider.providerConfig.clientSecret)
})
