import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { milliseconds } from 'date-fns/milliseconds'
import { SSO_DOMAIN, startSsoTestServer } from '../../../test-support/ssoTestServer.js'

const { server, getCallbackUrl, followCallback, signOn, close } = await startSsoTestServer()
after(close)

test('the callback redirects to the app with a code and nothing else', async () => {
  const callbackUrl = await getCallbackUrl()

  const response = await server.client.get(callbackUrl)

  assert.match(response.headers.location, /^sitereel:\/\/sso\?code=[\w-]{43}$/)
})

test('Cancel at the provider gives sso_cancelled', async () => {
  assert.deepEqual(await signOn({ action: 'cancel' }), { error: 'sso_cancelled' })
})

test('a provider cannot vouch for an address outside its domains', async () => {
  assert.deepEqual(await signOn({ email: 'maya@example.com' }), { error: 'sso_foreign_domain' })
})

test('an address that the provider marks unverified is refused', async () => {
  assert.deepEqual(await signOn({ email: `unverified@${SSO_DOMAIN}` }), { error: 'sso_unverified_email' })
})

test('an address that only normalises to another user’s is refused', async () => {
  assert.deepEqual(await signOn({ email: `ｍaya@${SSO_DOMAIN}` }), { error: 'sso_unverified_email' })
})

test('a replayed callback gives sso_expired', async () => {
  const callbackUrl = await getCallbackUrl()
  await followCallback(callbackUrl)

  assert.deepEqual(await followCallback(callbackUrl), { error: 'sso_expired' })
})

test('a callback after 10 minutes gives sso_expired', async () => {
  const callbackUrl = await getCallbackUrl()
  server.clock.advance(milliseconds({ minutes: 10 }))

  assert.deepEqual(await followCallback(callbackUrl), { error: 'sso_expired' })
})

test('a callback without a state gives sso_expired', async () => {
  const callbackUrl = await getCallbackUrl()
  callbackUrl.searchParams.delete('state')

  assert.deepEqual(await followCallback(callbackUrl), { error: 'sso_expired' })
})

test('a callback with a malformed state gives sso_expired', async () => {
  const callbackUrl = await getCallbackUrl()
  callbackUrl.searchParams.set('state', '\0')

  assert.deepEqual(await followCallback(callbackUrl), { error: 'sso_expired' })
})

test('the provider’s code from another sign-on gives sso_failed', async () => {
  const [callbackUrl, otherCallbackUrl] = await Promise.all([getCallbackUrl(), getCallbackUrl()])
  callbackUrl.searchParams.set('code', otherCallbackUrl.searchParams.get('code'))

  assert.deepEqual(await followCallback(callbackUrl), { error: 'sso_failed' })
})

test('an ID token with another nonce gives sso_failed', async () => {
  const callbackUrl = await getCallbackUrl()
  await server.database.updateTable('ssoRequests').set({ nonce: 'another-nonce' }).execute()

  assert.deepEqual(await followCallback(callbackUrl), { error: 'sso_failed' })
})
