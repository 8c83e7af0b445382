import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { signIn } from '../../../test-support/accounts.js'
import { buildReportBody, createReport } from '../../../test-support/reports.js'
import { startTestServer } from '../../../test-support/testServer.js'

const JSON_HEADERS = { 'content-type': 'application/json' }

const server = await startTestServer()
after(() => server.close())
const { client } = await signIn(server)

test('GET /health is 200 when the database answers', async () => {
  assert.equal((await server.client.get('/health')).statusCode, 200)
})

test('an unknown route is not_found', async () => {
  const response = await server.client.get('/absent')

  assert.deepEqual([response.statusCode, response.body.code], [404, 'not_found'])
})

test('malformed JSON is validation_failed', async () => {
  const response = await client.post('/reports', Buffer.from('{'), { headers: JSON_HEADERS })

  assert.deepEqual([response.statusCode, response.body.code], [400, 'validation_failed'])
})

test('a malformed URL is validation_failed', async () => {
  const response = await client.get('/reports/%E0%A4')

  assert.deepEqual([response.statusCode, response.body.code], [400, 'validation_failed'])
})

test('an oversized JSON body gets an error that names the limit', async () => {
  const response = await client.post('/reports', { jobName: 'x'.repeat(1024 * 1024) })

  assert.deepEqual(response.body, {
    code: 'payload_too_large',
    message: 'request body exceeds the maximum of 1048576 bytes'
  })
})

test('a Content-Type without a body is ignored', async () => {
  const { id } = await createReport(client)

  const response = await client.delete(`/reports/${id}`, { headers: JSON_HEADERS })

  assert.equal(response.statusCode, 204)
})

test('an unexpected error is 500 without its message', async (t) => {
  t.mock.method(server.dependencies.keyring, 'createDataKey', () => { throw new Error('internal detail') })

  const response = await client.post('/reports', buildReportBody())

  assert.deepEqual(response.body, { code: 'internal_error', message: 'internal server error' })
})

test('the OpenAPI document describes a route by its schemas', async () => {
  const { paths } = (await server.client.get('/openapi.json')).body

  const { requestBody, security } = paths['/reports'].post
  assert.deepEqual(requestBody.content['application/json'].schema.required, ['id', 'mode', 'recordedAt', 'recipientIds'])
  assert.deepEqual(security, [{ bearerToken: [] }])
})
