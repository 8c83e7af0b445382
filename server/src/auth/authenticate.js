import { ApiError } from '@sitereel/contract'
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
