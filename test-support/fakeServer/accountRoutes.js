import { randomUUID } from 'node:crypto'
import { ApiError, MAX_LOGO_BYTES, profileSchema, receiptSchema, recipientInputSchema } from '@sitereel/contract'
import { getTimestampInDays } from './store.js'

const PNG_OR_JPEG_SIGNATURE = /^(89504e47|ffd8ff)/
const BILLING_PERIOD_DAYS = 30

export function revokeTokens (store, account) {
  for (const [token, owner] of store.accountsByToken) {
    if (owner === account) store.accountsByToken.delete(token)
  }
}

export const accountRoutes = {
  'POST /auth/sign-out' ({ store, token }) {
    store.accountsByToken.delete(token)
    return {}
  },

  'GET /me': ({ account }) => account.user,

  'PUT /me': ({ account, body }) => Object.assign(account.user, profileSchema.parse(body)),

  'DELETE /me' ({ store, account }) {
    revokeTokens(store, account)
    store.accountsByEmail.delete(account.email)
    return {}
  },

  'PUT /me/logo' ({ store, account, body }) {
    if (body.length > MAX_LOGO_BYTES) throw new ApiError('payload_too_large', `logo has ${body.length} bytes`)
    if (!PNG_OR_JPEG_SIGNATURE.test(body.toString('hex', 0, 4))) {
      throw new ApiError('unsupported_image', 'logo is neither PNG nor JPEG')
    }
    return Object.assign(account.user, { logoUrl: `${store.url}/logos/${randomUUID()}` })
  },

  'DELETE /me/logo': ({ account }) => Object.assign(account.user, { logoUrl: null }),

  'POST /me/entitlement' ({ account, body }) {
    receiptSchema.parse(body)
    Object.assign(account.user.entitlement, { state: 'active', renewsAt: getTimestampInDays(BILLING_PERIOD_DAYS) })
    return account.user
  },

  'GET /recipients': ({ account }) => ({ recipients: [...account.recipients.values()] }),

  'PUT /recipients/:id' ({ account, params, body }) {
    const recipient = { id: params.id, ...recipientInputSchema.parse(body) }
    account.recipients.set(recipient.id, recipient)
    return recipient
  },

  'DELETE /recipients/:id' ({ account, params }) {
    account.recipients.delete(params.id)
    return {}
  }
}
