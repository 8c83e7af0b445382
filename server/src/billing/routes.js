import { receiptSchema, userSchema } from '@sitereel/contract'
import { getUser } from '../accounts/users.js'
import { applyReceipt } from './subscriptions.js'

export function registerBillingRoutes (app, dependencies) {
  app.post('/me/entitlement', {
    schema: { summary: 'Activate the subscription of a store receipt', body: receiptSchema, response: { 200: userSchema } }
  }, async ({ userId, body }) => {
    await applyReceipt(dependencies, userId, body.receipt)
    return getUser(dependencies, userId)
  })
}
