import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { startTestServer } from '../../../test-support/testServer.js'
import { createRateLimiter } from '../rateLimiter.js'

const server = await startTestServer()
after(() => server.close())
const rateLimiter = createRateLimiter(server.dependencies, { name: 'test', points: 1, durationS: 60, message: 'limit' })

test('a rate limiter refuses a key that has used its points', async () => {
  await rateLimiter.consume('exhausted')

  await assert.rejects(rateLimiter.consume('exhausted'), { code: 'rate_limited', message: 'limit' })
})

test('a rate limiter accepts a key again after a refund', async () => {
  await rateLimiter.consume('refunded')

  await rateLimiter.refund('refunded')

  await assert.doesNotReject(rateLimiter.consume('refunded'))
})

test('a rate limiter stores its keys as hashes', async () => {
  await rateLimiter.consume('maya@example.com')

  const rows = await server.database.selectFrom('rateLimits').select('key').execute()

  assert.match(rows.map(({ key }) => key).join(''), /^(test:[0-9a-f]{64})+$/)
})
