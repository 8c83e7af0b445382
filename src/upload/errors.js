import { isRequestError } from '../api/errors.js'

/** A fault of the local video that no retry repairs. */
export class VideoFileError extends Error {
  constructor (code, message) {
    super(message)
    this.name = 'VideoFileError'
    this.code = code
  }
}

/** The rejection handler of work that stays pending in the database when its request fails. */
export function rethrowUnlessRequestError (error) {
  if (!isRequestError(error)) throw error
}
