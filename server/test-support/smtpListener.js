import { EventEmitter, once } from 'node:events'
import { simpleParser } from 'mailparser'
import { SMTPServer } from 'smtp-server'

const MESSAGE_TIMEOUT_MS = 60_000

/** The listener refuses any message that contains this text. */
export const SPAM_TEXT = 'SPAM-FILTER-TEST'

function createSmtpError (responseCode, message) {
  return Object.assign(new Error(message), { responseCode })
}

/** Starts an SMTP server on an ephemeral loopback port, which parses and keeps every message. */
export async function startSmtpListener () {
  const messages = []
  const events = new EventEmitter().setMaxListeners(0)
  let failure = { responseCode: null }

  async function storeMessage (stream, { envelope }) {
    const recipients = envelope.rcptTo.map(({ address }) => address)
    const message = await simpleParser(stream)
    if (message.text.includes(SPAM_TEXT)) throw createSmtpError(554, 'message refused as spam')
    messages.push({ ...message, recipients })
    events.emit('message')
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo ({ address }, _session, callback) {
      const { responseCode, failingAddress = address } = failure
      if (responseCode === null || failingAddress !== address) return callback()
      callback(createSmtpError(responseCode, `recipient ${address} refused`))
    },
    onData (stream, session, callback) {
      storeMessage(stream, session).then(() => callback(), callback)
    }
  })
  smtpServer.on('error', (error) => {
    // Fault tests kill the client in the middle of a transaction.
    if (!['ECONNRESET', 'EPIPE'].includes(error.code)) throw error
  })
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening')

  const getMessagesTo = (address) => messages.filter(({ recipients }) => recipients.includes(address))

  return {
    url: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    messages,
    getMessagesTo,

    /** Resolves to the latest message to `address` that satisfies `predicate`, once there is one. */
    async waitForMessage (address, predicate = () => true) {
      const signal = AbortSignal.timeout(MESSAGE_TIMEOUT_MS)
      while (!getMessagesTo(address).some(predicate)) await once(events, 'message', { signal })
      return getMessagesTo(address).findLast(predicate)
    },

    /** Refuses `failingAddress`, or every address, with `responseCode`. A null code ends the failure. */
    setFailure (responseCode, failingAddress) {
      failure = { responseCode, failingAddress }
    },

    close: () => new Promise((resolve) => smtpServer.close(resolve))
  }
}
