import { request as sendRequest } from 'node:http'
import { startLoopbackServer } from '../loopbackServer.js'

/**
 * Starts an HTTP proxy to `targetUrl`. `getFault(request)` returns the fault of each request: 'disconnect' (half of
 * the body arrives), 'lostResponse', 'serverError', or anything else to pass it on.
 */
export function startFaultyProxy (targetUrl, getFault) {
  return startLoopbackServer((request, body, response) => {
    const fault = getFault(request)
    if (fault === 'serverError') return response.writeHead(503).end('Service Unavailable')

    const upstreamRequest = sendRequest(targetUrl + request.url, { method: request.method, headers: request.headers })
    upstreamRequest.on('error', () => response.destroy())
    upstreamRequest.on('response', (upstreamResponse) => {
      if (fault === 'lostResponse') return upstreamResponse.resume().on('end', () => response.destroy())
      upstreamResponse.pipe(response.writeHead(upstreamResponse.statusCode, upstreamResponse.headers))
    })
    if (fault !== 'disconnect') return upstreamRequest.end(body)

    upstreamRequest.write(body.subarray(0, body.length / 2), () => upstreamRequest.destroy())
    response.destroy()
  })
}
