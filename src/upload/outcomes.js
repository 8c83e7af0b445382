import { isPermanentError, isRequestError } from '../api/errors.js'
import { VideoFileError } from './errors.js'

const RETRY_DELAYS_MINUTES = [1, 5, 15, 60]
export const MAX_ATTEMPTS = RETRY_DELAYS_MINUTES.length + 1
export const MAX_RETRY_DELAY_MS = RETRY_DELAYS_MINUTES.at(-1) * 60_000

/** The changes to a queue item once the server has accepted its video. */
export const PROCESSING_CHANGES = { state: 'processing', isInterrupted: false, lastError: null, nextTryAt: null }

export function getTimestampInMinutes (minuteCount) {
  return new Date(Date.now() + minuteCount * 60_000).toISOString()
}

export function isExpectedError (error) {
  return isRequestError(error) || error instanceof VideoFileError
}

function requiresSignIn ({ code, statusCode }) {
  const isCaptivePortal = code === 'unexpected_response' && (statusCode < 400 || statusCode === 511)
  return isCaptivePortal || code === 'unauthorized'
}

/** The changes to `item` after an attempt that ended with `error`. */
export function getFailureChanges (item, error, { isEarly, isOnline, hasAdvanced }) {
  const lastError = isExpectedError(error) ? error.code : 'unknown_error'
  if (isPermanentError(error) || error instanceof VideoFileError) return { state: 'failed', lastError, nextTryAt: null }
  if (requiresSignIn(error)) return { state: 'queued', lastError, nextTryAt: getTimestampInMinutes(1) }
  if (hasAdvanced) return { state: 'queued', lastError: null, nextTryAt: null }
  if (isEarly || !isOnline) return { state: 'queued', lastError }

  const attempts = item.attempts + 1
  if (attempts >= MAX_ATTEMPTS) return { state: 'failed', attempts, lastError, nextTryAt: null }
  return { state: 'queued', attempts, lastError, nextTryAt: getTimestampInMinutes(RETRY_DELAYS_MINUTES[attempts - 1]) }
}
