import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { createServer } from 'node:http'
import parseRange from 'range-parser'

function sendRange (source, request, response, onReadError) {
  const ranges = parseRange(source.sizeBytes, request.headers.range ?? 'bytes=0-')
  if (!Array.isArray(ranges)) return response.writeHead(416).end()
  const [{ start, end }] = ranges
  response.writeHead(206, {
    'Content-Range': `bytes ${start}-${end}/${source.sizeBytes}`,
    'Content-Length': end - start + 1
  })
  const stream = source.createReadStream({ start, end })
  // FFmpeg seeks by closing the connection, which pipeline() would report as an error.
  response.on('close', () => stream.destroy())
  stream.on('error', onReadError).pipe(response)
}

/**
 * Serves `source` at a secret loopback URL, so that FFmpeg can seek in a video
 * whose plaintext is never written to disk.
 */
export async function startRangeServer (source, onReadError) {
  const secretPath = `/${randomUUID()}`
  const server = createServer((request, response) => {
    if (request.url !== secretPath) return response.writeHead(404).end()
    sendRange(source, request, response, onReadError)
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  return {
    url: `http://127.0.0.1:${server.address().port}${secretPath}`,
    close: () => server.close().closeAllConnections()
  }
}
