import { isAddressRejection } from '../mail/mailErrors.js'

/** Sends `email` to a reporter. A rejected address counts as done, or its job would be retried forever. */
export async function sendNotification ({ mailer, logger }, email) {
  try {
    await mailer.sendMail(email)
  } catch (error) {
    if (!isAddressRejection(error)) throw error
    logger.warn({ err: error, messageId: email.messageId }, 'the SMTP server rejected the address of a notification')
  }
}
