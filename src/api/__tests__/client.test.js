import assert from 'node:assert/strict'
import { test } from 'node:test'
import { faults, startFakeServer } from '../../../test-support/fakeServer/index.js'
import { createApi } from '../index.js'

async function setUpApi (testContext) {
  const server = await startFakeServer()
  testContext.after(server.close)
  const { token, user } = server.createAccount()
  const reachabilities = []
  const onUnauthorized = testContext.mock.fn()
  const onReachabilityChange = (isReachable) => reachabilities.push(isReachable)
  const api = createApi({ baseUrl: server.url, token, onUnauthorized, onReachabilityChange })
  return { server, user, api, onUnauthorized, reachabilities }
}

const respondWithJson = (statusCode, body) => ({ response }) => response.writeHead(statusCode).end(JSON.stringify(body))

test('a call sends the token and resolves to the response body', async (t) => {
  const { api, user } = await setUpApi(t)

  assert.deepEqual(await api.account.getUser(), user)
})

test("an API error has the server's code and field messages", async (t) => {
  const { api } = await setUpApi(t)

  const request = api.account.updateProfile({ name: '', email: 'maya@example.com' })

  await assert.rejects(request, { code: 'validation_failed', fields: { name: 'Enter your name.' } })
})

test('an error code from a newer server keeps its status', async (t) => {
  const { server, api } = await setUpApi(t)
  server.addFault('GET /me', respondWithJson(451, { code: 'region_blocked', message: 'blocked' }))

  await assert.rejects(api.account.getUser(), { code: 'region_blocked', statusCode: 451 })
})

const TRANSPORT_CASES = [
  { name: 'a dropped connection', fault: faults.dropRequest(), code: 'network_error' },
  { name: "a proxy's error page", fault: faults.respondAsProxy(502), code: 'unexpected_response' },
  { name: "a captive portal's page", fault: faults.respondAsCaptivePortal(), code: 'unexpected_response' },
  { name: "a captive portal's JSON", fault: respondWithJson(200, { login: 'required' }), code: 'unexpected_response' }
]

for (const { name, fault, code } of TRANSPORT_CASES) {
  test(`${name} is ${code}, and the server counts as unreachable`, async (t) => {
    const { server, api, reachabilities } = await setUpApi(t)
    server.addFault('GET /me', fault)

    await assert.rejects(api.account.getUser(), { code })

    assert.deepEqual(reachabilities, [false])
  })
}

test('an aborted request says nothing about reachability', async (t) => {
  const { api, reachabilities } = await setUpApi(t)

  await assert.rejects(api.recipients.listRecipients({ signal: AbortSignal.abort() }), { name: 'AbortError' })

  assert.deepEqual(reachabilities, [])
})

test("the API's 401 calls onUnauthorized", async (t) => {
  const { server, user, api, onUnauthorized } = await setUpApi(t)
  server.revokeTokens(user.id)

  await assert.rejects(api.account.getUser(), { code: 'unauthorized' })

  assert.equal(onUnauthorized.mock.callCount(), 1)
})

test("a proxy's 401 does not call onUnauthorized", async (t) => {
  const { server, api, onUnauthorized } = await setUpApi(t)
  server.addFault('GET /me', faults.respondAsProxy(401))

  await assert.rejects(api.account.getUser(), { code: 'unexpected_response' })

  assert.equal(onUnauthorized.mock.callCount(), 0)
})

test('a logo is sent with the content type of its bytes', async (t) => {
  const { server, api } = await setUpApi(t)

  await api.account.uploadLogo(Uint8Array.of(0x89, 0x50, 0x4e, 0x47))
  await api.account.uploadLogo(Uint8Array.of(0xff, 0xd8, 0xff, 0xe0))

  const contentTypes = server.listCalls('PUT /me/logo').map(({ headers }) => headers['content-type'])
  assert.deepEqual(contentTypes, ['image/png', 'image/jpeg'])
})
