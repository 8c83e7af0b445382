import { isAddressRejection, isContentRejection } from '../mail/mailErrors.js'

/**
 * Sends `message` to a reporter. A rejection of its address or content counts as done, or its job would repeat
 * it every minute. Any other error is retried, since the operator can correct the SMTP settings.
 */
export async function sendNotification ({ mailer, logger }, message) {
  try {
    await mailer.sendMail(message)
  } catch (error) {
    if (!isAddressRejection(error) && !isContentRejection(error)) throw error
    logger.warn({ err: error, messageId: message.messageId }, 'the SMTP server rejected a notification')
  }
}
