export const LEASE_RENEWAL_INTERVAL_MS = 3000
const LEASE_DURATION_MS = 10_000

/**
 * One engine's claims on queue rows, so that the app and the background task never send a report together.
 * A lease expires, because the system can suspend or kill its owner without notice.
 */
export function createLeases ({ queueStore, trackTask }) {
  const leaseOwnerId = Math.random().toString(36).slice(2)

  /** Resolves to null if the report is not queued. `onLost` is called if the row is cancelled or taken over. */
  async function acquireLease (reportId, onLost) {
    const claim = { state: 'uploading', leaseOwnerId }
    const isAcquired = await queueStore.updateItem(reportId, { ...claim, leaseRenewedAtMs: Date.now() }, { state: 'queued' })
    if (!isAcquired) return null

    async function renewLease () {
      const isRenewed = await queueStore.updateItem(reportId, { leaseRenewedAtMs: Date.now() }, claim)
      if (!isRenewed) onLost()
    }

    const interval = setInterval(() => trackTask(renewLease()), LEASE_RENEWAL_INTERVAL_MS)
    return {
      /** Applies `changes`, unless the lease was lost. */
      release (changes) {
        clearInterval(interval)
        return queueStore.updateItem(reportId, changes, claim)
      }
    }
  }

  return { acquireLease, releaseExpiredLeases: () => queueStore.releaseExpiredLeases(leaseOwnerId, LEASE_DURATION_MS) }
}
