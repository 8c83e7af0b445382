import { ApiError } from '@sitereel/contract'
import { toApiError } from '../http/errors.js'
import { verifyToken } from './tokens.js'

export function getBearerToken (request) {
  return request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1]
}

/** Returns an onRequest hook that sets `request.userId`, or answers 401. */
export function createAuthenticationHook (dependencies) {
  return async function authenticateRequest (request) {
    const token = getBearerToken(request)
    const userId = token && await verifyToken(dependencies, token)
    if (!userId) throw new ApiError('unauthorized', 'the bearer token is missing, revoked or expired')
    request.userId = userId
  }
}

/**
 * Returns an error handler for authenticated routes. A request in progress when its account is closed fails on a
 * missing row or a foreign key, and gets 401 like every later request. Other errors pass to the parent handler.
 */
export function createClosedAccountErrorHandler ({ database }) {
  return async function handleClosedAccountError (error, { userId }) {
    if (!userId || toApiError(error).code !== 'internal_error') throw error
    const user = await database.selectFrom('users').select('id').where('id', '=', userId).executeTakeFirst()
    throw user ? error : new ApiError('unauthorized', 'the account was closed during this request')
  }
}
