import { isAddressRejection, isPermanentMailError } from '../mail/mailErrors.js'

/** A failure that a retry cannot fix. `code` becomes the alert's `error`. */
export class PermanentDeliveryError extends Error {
  constructor (code, message) {
    super(message)
    this.name = 'PermanentDeliveryError'
    this.code = code
  }
}

/** Returns the alert's `error` for an error of the mailer or the SmsSender, or null if it is temporary. */
export function getPermanentErrorCode (error) {
  if (error instanceof PermanentDeliveryError) return error.code
  if (isAddressRejection(error)) return 'address_rejected'
  return isPermanentMailError(error) ? 'message_rejected' : null
}
