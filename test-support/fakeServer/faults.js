import { ApiError } from '@sitereel/contract'
import { serializeError } from './router.js'

const respondAsProxy = (statusCode) => ({ response }) => {
  response.writeHead(statusCode, { 'Content-Type': 'text/html' }).end(`<html><h1>${statusCode}</h1></html>`)
}

/**
 * Each function returns a fault for `addFault`. A fault answers in place of the route;
 * `handle(call)` runs the route and returns its response body.
 */
export const faults = {
  respondWithError: (code, fields) => ({ response }) => {
    response.end(serializeError(new ApiError(code, `injected ${code}`, { fields }), response))
  },

  respondAsProxy,

  respondAsCaptivePortal: () => respondAsProxy(200),

  /** Answers normally once `promise` resolves, and never without one. */
  holdRequest: (promise) => ({ call, response, handle }) => promise?.then(() => response.end(handle(call))),

  dropRequest: () => ({ response }) => response.destroy(),

  dropResponse: () => ({ call, response, handle }) => {
    handle(call)
    response.destroy()
  },

  /** The connection breaks after `byteCount` bytes of a binary body have arrived. */
  truncateRequest: (byteCount) => ({ call, response, handle }) => {
    handle({ ...call, body: call.body.subarray(0, byteCount) })
    response.destroy()
  }
}
