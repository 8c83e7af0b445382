import { isSandboxReceipt } from '../billing/sandboxReceipt.js'

const PERIOD_MS = 30 * 24 * 60 * 60 * 1000

/** A ReceiptVerifier for sandbox receipts. A subscription renews every 30 days until it is cancelled. */
export function createFakeReceiptVerifier () {
  const renewsAtByReceipt = new Map()
  const cancelledReceipts = new Set()

  function isPaymentDue (receipt, now) {
    if (!renewsAtByReceipt.has(receipt)) return true
    return renewsAtByReceipt.get(receipt) <= now && !cancelledReceipts.has(receipt)
  }

  return {
    async verifyReceipt (receipt, now) {
      if (!isSandboxReceipt(receipt)) return null
      if (isPaymentDue(receipt, now)) renewsAtByReceipt.set(receipt, new Date(now.getTime() + PERIOD_MS))
      return { subscriptionId: receipt, renewsAt: renewsAtByReceipt.get(receipt) }
    },

    cancelSubscription (receipt) {
      cancelledReceipts.add(receipt)
    }
  }
}
