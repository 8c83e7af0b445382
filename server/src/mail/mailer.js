import { createTransport } from 'nodemailer'
import parseAddresses from 'nodemailer/lib/addressparser'

// Nodemailer's defaults (2 and 10 minutes) would hold a sign-in request or a worker for that long.
const CONNECTION_TIMEOUT_MS = 10_000
const SOCKET_TIMEOUT_MS = 60_000

/** Returns `{ name, address }` of MAIL_FROM, which is 'address' or 'Name <address>'. */
export function getDefaultSender ({ mailFrom }) {
  const [{ name, address }] = parseAddresses(mailFrom)
  return { name: name || 'Sitereel', address }
}

/** The same `id` gives the same Message-ID, so that a mailbox can drop a repeated delivery. */
export function getMessageId ({ publicUrl }, id) {
  return `<${id}@${new URL(publicUrl).hostname}>`
}

export function createMailer (config) {
  return createTransport({
    url: config.smtpUrl,
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    greetingTimeout: CONNECTION_TIMEOUT_MS,
    socketTimeout: SOCKET_TIMEOUT_MS,
    // Gmail and Outlook show no data URL, so the templates' images become inline attachments.
    attachDataUrls: true
  }, {
    from: getDefaultSender(config),
    headers: { 'Auto-Submitted': 'auto-generated' }
  })
}
