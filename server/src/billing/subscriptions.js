import { ApiError } from '@sitereel/contract'

/**
 * A ReceiptVerifier has one method, `verifyReceipt(receipt, now)`. It resolves to `{ subscriptionId, renewsAt }`:
 * the store's id of the subscription, constant across renewals, and the end of the last paid period. It resolves
 * to null for a receipt that the store does not recognise, and rejects when the store cannot be reached.
 */
async function findPaidSubscription ({ receiptVerifier, clock }, receipt) {
  if (!receiptVerifier) throw new ApiError('billing_unavailable', 'no ReceiptVerifier is configured')
  const now = clock.now()
  try {
    const subscription = await receiptVerifier.verifyReceipt(receipt, now)
    return subscription && subscription.renewsAt > now ? subscription : null
  } catch (error) {
    throw new ApiError('billing_unavailable', 'the store could not verify receipt', { cause: error })
  }
}

export async function applyReceipt (dependencies, userId, receipt) {
  const subscription = await findPaidSubscription(dependencies, receipt)
  if (!subscription) throw new ApiError('invalid_receipt', 'receipt is not that of a current subscription')

  const { subscriptionId, renewsAt } = subscription
  try {
    await dependencies.database.updateTable('entitlements')
      .set({ isSubscribed: true, subscriptionId, renewsAt, receipt })
      .where('userId', '=', userId)
      .execute()
  } catch (error) {
    if (error.constraint !== 'entitlements_subscription_id_key') throw error
    throw new ApiError('invalid_receipt', 'receipt belongs to another account')
  }
}

function selectDueSubscriptions ({ database, clock }) {
  return database.selectFrom('entitlements').where('isSubscribed', '=', true).where('renewsAt', '<=', clock.now())
}

export async function findUserIdsDueForRenewal (dependencies) {
  const rows = await selectDueSubscriptions(dependencies).select('userId').execute()
  return rows.map(({ userId }) => userId)
}

/** Verifies the stored receipt again once its period has ended, so that a renewal or a cancellation takes effect. */
export async function verifyRenewal (dependencies, userId) {
  const row = await selectDueSubscriptions(dependencies).select('receipt').where('userId', '=', userId).executeTakeFirst()
  if (!row) return

  const subscription = await findPaidSubscription(dependencies, row.receipt)
  await dependencies.database.updateTable('entitlements')
    .set(subscription ? { renewsAt: subscription.renewsAt } : { isSubscribed: false })
    .where('userId', '=', userId)
    // A receipt that the user submitted during the verification takes precedence.
    .where('receipt', '=', row.receipt)
    .execute()
}
