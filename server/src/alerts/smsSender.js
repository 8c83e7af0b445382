import { PermanentDeliveryError } from './deliveryErrors.js'

const WEBHOOK_TIMEOUT_MS = 15_000
const RETRYABLE_CLIENT_STATUSES = [408, 429]
const INVALID_REQUEST_STATUSES = [400, 422]

// The message omits the response body, which can echo the link in an encoding that the log does not redact.
function createWebhookError (status) {
  const message = `SMS webhook answered ${status}`
  if (status >= 500 || RETRYABLE_CLIENT_STATUSES.includes(status)) return new Error(message)
  if (INVALID_REQUEST_STATUSES.includes(status)) return new PermanentDeliveryError('address_rejected', message)
  return new PermanentDeliveryError('message_rejected', message)
}

/**
 * An SmsSender has one method, `sendSms({ to, body })`, which resolves to `{ providerId }`. It rejects with a
 * PermanentDeliveryError when a retry cannot succeed; any other error is retried.
 */
export function createSmsSender ({ smsWebhookUrl, smsWebhookToken }) {
  const authorization = smsWebhookToken ? { authorization: `Bearer ${smsWebhookToken}` } : {}
  return {
    async sendSms ({ to, body }) {
      if (!smsWebhookUrl) throw new PermanentDeliveryError('sms_not_configured', 'SMS_WEBHOOK_URL is not set')
      const response = await fetch(smsWebhookUrl, {
        method: 'POST',
        headers: { 'content-type': 'application/json', ...authorization },
        body: JSON.stringify({ to, body }),
        // Following a 301 or 302 would turn the POST into a GET, whose 200 does not mean sent.
        redirect: 'manual',
        signal: AbortSignal.timeout(WEBHOOK_TIMEOUT_MS)
      })
      // An unread body would hold its connection.
      await response.body?.cancel()
      if (!response.ok) throw createWebhookError(response.status)
      return { providerId: response.headers.get('x-message-id') }
    }
  }
}
