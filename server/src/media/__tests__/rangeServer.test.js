import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { createBufferSource } from '../../../test-support/mediaInspection.js'
import { startRangeServer } from '../rangeServer.js'

const server = await startRangeServer(createBufferSource(Buffer.from('0123456789')), assert.ifError)
after(() => server.close())

test('the range server sends the requested bytes', async () => {
  const response = await fetch(server.url, { headers: { range: 'bytes=7-' } })

  assert.equal(await response.text(), '789')
})

test('the range server answers 416 past the end', async () => {
  const response = await fetch(server.url, { headers: { range: 'bytes=10-' } })

  assert.equal(response.status, 416)
})

test('the range server answers 404 without its secret path', async () => {
  const response = await fetch(new URL('/', server.url))

  assert.equal(response.status, 404)
})
