import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { putLogo, signIn } from '../../../test-support/accounts.js'
import { startTestServer } from '../../../test-support/testServer.js'

const server = await startTestServer()
const { objectStore } = server.dependencies
after(() => server.close())

test('a request in progress when its account is closed gets 401', async (context) => {
  const { client } = await signIn(server)
  context.mock.method(objectStore, 'putObject', () => client.delete('/me'))

  const response = await putLogo(client)

  assert.equal(response.statusCode, 401)
})

test('an unexpected error in a request of an open account gets 500', async (context) => {
  const { client } = await signIn(server)
  context.mock.method(objectStore, 'putObject', async () => { throw new TypeError('unexpected') })

  const response = await putLogo(client)

  assert.deepEqual(response.body, { code: 'internal_error', message: 'internal server error' })
})
