import { ApiError } from '@sitereel/contract'

/**
 * A request that the API did not answer. `code` is `network_error` without a response, and `unexpected_response`
 * for the response of a proxy or captive portal, whose HTTP status is `statusCode`.
 */
export class TransportError extends Error {
  constructor (code, message, { statusCode, cause } = {}) {
    super(message, { cause })
    this.name = 'TransportError'
    this.code = code
    this.statusCode = statusCode
  }
}

export function isRequestError (error) {
  return error instanceof ApiError || error instanceof TransportError
}

/** Whether the API rejected the request itself, so that neither a retry nor a new token would change the answer. */
export function isPermanentError (error) {
  return error instanceof ApiError && error.statusCode < 500 && error.code !== 'unauthorized'
}
