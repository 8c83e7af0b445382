export const LEASE_RENEWAL_INTERVAL_MS = 3000
const LEASE_DURATION_MS = 10_000

/**
 * One engine's claims on queue rows, so that the app and the background task never send a report together.
 * A lease expires, because the system can suspend or kill its owner without notice.
 */
export function createLeases ({ queueStore, trackTask }) {
  const heldLeaseIds = new Set()

  /** Resolves to null if the report is not queued. `onLost` is called if the row is cancelled or taken over. */
  async function acquireLease (reportId, onLost) {
    const claim = { state: 'uploading', leaseId: Math.random().toString(36).slice(2) }
    const isAcquired = await queueStore.updateItem(reportId, { ...claim, leaseRenewedAtMs: Date.now() }, { state: 'queued' })
    if (!isAcquired) return null
    heldLeaseIds.add(claim.leaseId)

    async function renewLease () {
      const isRenewed = await queueStore.updateItem(reportId, { leaseRenewedAtMs: Date.now() }, claim)
      if (!isRenewed) onLost()
    }

    const interval = setInterval(() => trackTask(renewLease()), LEASE_RENEWAL_INTERVAL_MS)
    return {
      /** Applies `changes`, unless the lease was lost. */
      release (changes) {
        clearInterval(interval)
        return queueStore.updateItem(reportId, changes, claim).finally(() => heldLeaseIds.delete(claim.leaseId))
      }
    }
  }

  // After a suspension this engine's own leases look expired, although their native tasks still run.
  const releaseExpiredLeases = () => queueStore.releaseExpiredLeases(LEASE_DURATION_MS, [...heldLeaseIds])

  return { acquireLease, releaseExpiredLeases }
}
