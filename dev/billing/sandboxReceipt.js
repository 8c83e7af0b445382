const SANDBOX_RECEIPT_PREFIX = 'sandbox:'

export function createSandboxReceipt () {
  return SANDBOX_RECEIPT_PREFIX + Math.random().toString(36).slice(2)
}

export function isSandboxReceipt (receipt) {
  return receipt.startsWith(SANDBOX_RECEIPT_PREFIX)
}
