/** Whether the SMTP server answered 5xx, or Nodemailer refused an address, so that a retry cannot succeed. */
export function isPermanentMailError (error) {
  return error.responseCode ? error.responseCode >= 500 : error.code === 'EENVELOPE'
}

/** Whether the recipient's address is the cause of a permanent error. */
export function isAddressRejection (error) {
  return isPermanentMailError(error) && error.code === 'EENVELOPE' && error.command !== 'MAIL FROM'
}
