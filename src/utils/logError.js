import { isRequestError } from '../api/errors.js'

/** Writes an error of background work to the device log. A failed request is routine on a job site. */
export function logError (error) {
  if (!isRequestError(error)) console.error(error)
}
