import { once } from 'node:events'
import { createServer } from 'node:http'

/** Serves HTTP on an ephemeral loopback port, calling `onRequest(request, body, response)` with each whole body. */
export async function startLoopbackServer (onRequest) {
  // Without a keep-alive timeout, the server never closes a connection that a slow test is about to reuse.
  const server = createServer({ keepAliveTimeout: 0 }, (request, response) => {
    const chunks = []
    request.on('data', (chunk) => chunks.push(chunk))
    request.on('end', () => onRequest(request, Buffer.concat(chunks), response))
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')

  return {
    url: `http://127.0.0.1:${server.address().port}`,

    async close () {
      server.close().closeAllConnections()
      await once(server, 'close')
    }
  }
}
