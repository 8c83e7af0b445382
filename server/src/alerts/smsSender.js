import { PermanentDeliveryError } from './deliveryErrors.js'

const WEBHOOK_TIMEOUT_MS = 15_000
const RETRYABLE_CLIENT_STATUSES = [408, 429]
const INVALID_REQUEST_STATUSES = [400, 422]

function createWebhookError (status, responseBody) {
  const message = `SMS webhook answered ${status}: ${responseBody.slice(0, 500)}`
  if (status >= 500 || RETRYABLE_CLIENT_STATUSES.includes(status)) return new Error(message)
  return new PermanentDeliveryError(INVALID_REQUEST_STATUSES.includes(status) ? 'address_rejected' : 'message_rejected', message)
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
      const responseBody = await response.text()
      if (!response.ok) throw createWebhookError(response.status, responseBody)
      return { providerId: response.headers.get('x-message-id') }
    }
  }
}
