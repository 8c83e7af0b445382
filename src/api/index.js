import { createAccountApi } from './account.js'
import { createAuthApi } from './auth.js'
import { createClient } from './client.js'
import { createRecipientsApi } from './recipients.js'
import { createReportsApi } from './reports.js'

/**
 * The App API for one `token`. Each call resolves to the response body, or rejects with an ApiError or a
 * TransportError. `onReachabilityChange(isReachable)` is called after every request.
 */
export function createApi ({ baseUrl, token, onUnauthorized, onReachabilityChange }) {
  const client = createClient({ baseUrl, token, onUnauthorized, onReachabilityChange })
  return {
    auth: createAuthApi(client),
    account: createAccountApi(client),
    recipients: createRecipientsApi(client),
    reports: createReportsApi(client)
  }
}
