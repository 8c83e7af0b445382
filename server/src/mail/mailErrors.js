// A server also answers RCPT TO with 'authentication required' (530) and 'relay denied' (554, 5.7.x).
const POLICY_RESPONSE_PATTERN = /^(530|554|\d{3}[ -]5\.7\.)/

/** Whether the SMTP server answered 5xx, or Nodemailer refused an address, so that a retry cannot succeed. */
export function isPermanentMailError (error) {
  return error.responseCode ? error.responseCode >= 500 : error.code === 'EENVELOPE'
}

/** Whether the recipient's address is the cause of a permanent error. */
export function isAddressRejection (error) {
  const isRecipientError = error.code === 'EENVELOPE' && error.command !== 'MAIL FROM'
  return isRecipientError && isPermanentMailError(error) && !POLICY_RESPONSE_PATTERN.test(error.response)
}

/** Whether the message itself is the cause of a permanent error, as when a spam filter refuses it. */
export function isContentRejection (error) {
  return error.code === 'EMESSAGE' && isPermanentMailError(error)
}
