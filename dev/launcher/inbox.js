import { MailDev } from 'maildev'

/** Starts an SMTP server with a web inbox. Both stay on loopback, because the inbox shows sign-in codes. */
export async function startInbox ({ smtpPort, webPort }) {
  const inbox = new MailDev({ smtp: smtpPort, ip: '127.0.0.1', web: webPort, webIp: '127.0.0.1', silent: true })
  const { smtp } = await inbox.start()
  smtp.on('new', ({ to, subject }) => console.log(`Email to ${to[0].address}: ${subject}`))
  return inbox
}
