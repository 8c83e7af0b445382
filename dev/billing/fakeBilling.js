import { createSandboxReceipt } from './sandboxReceipt.js'

/** The app's Billing interface over a store that issues sandbox receipts, which only the fake verifier accepts. */
export function createFakeBilling ({ onManage } = {}) {
  let purchaseOutcome = 'success'
  let lastPurchase = null

  return {
    getPlan: async () => ({ name: 'Sitereel Monthly', priceText: '£9.99' }),

    async purchase () {
      if (purchaseOutcome === 'cancelled') return null
      if (purchaseOutcome === 'failed') throw new Error('the sandbox store declined the payment')
      lastPurchase = { receipt: createSandboxReceipt() }
      return lastPurchase
    },

    restore: async () => lastPurchase,

    manage: async () => onManage?.(),

    /** `outcome` is 'success', 'cancelled' or 'failed'. */
    setPurchaseOutcome (outcome) {
      purchaseOutcome = outcome
    }
  }
}
