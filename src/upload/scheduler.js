import { LEASE_RENEWAL_INTERVAL_MS } from './leases.js'
import { createSerialRunner } from './serialRunner.js'

// A change of the system clock does not move a timer, so due times are read again at this interval.
const MAX_TIMER_DELAY_MS = 60_000

function getDelayMs ({ state, nextTryAt }) {
  // The owner of an `uploading` row may have been killed; then its lease expires.
  if (state === 'uploading') return LEASE_RENEWAL_INTERVAL_MS
  return nextTryAt ? Date.parse(nextTryAt) - Date.now() : 0
}

/** Sends the due reports one at a time, oldest first, and keeps a timer for the next one. */
export function createScheduler (context) {
  const { queueStore, leases, attempts, uplink, signal, isOnline, emitQueue, trackTask } = context
  const runSerially = createSerialRunner()
  const earlyReportIds = new Set()
  let timer
  signal.addEventListener('abort', () => clearTimeout(timer))

  async function listUnsentItems () {
    const items = await queueStore.listItems()
    return items.filter(({ state }) => state === 'queued' || state === 'uploading')
  }

  function setTimer (items) {
    clearTimeout(timer)
    if (!context.isStarted || items.length === 0) return
    timer = setTimeout(sendDueReports, Math.min(MAX_TIMER_DELAY_MS, ...items.map(getDelayMs)))
  }

  async function drainQueue () {
    while (true) {
      await leases.releaseExpiredLeases()
      await emitQueue()
      const items = await listUnsentItems()
      if (signal.aborted) return
      if (!isOnline()) return setTimer(items.filter(({ state }) => state === 'uploading'))

      const isReady = (item) => item.state === 'queued' && (getDelayMs(item) <= 0 || earlyReportIds.has(item.reportId))
      const item = items.find(isReady)
      if (!item) return setTimer(items)
      earlyReportIds.delete(item.reportId)
      await attempts.runAttempt(item.reportId, { isEarly: getDelayMs(item) > 0 })
    }
  }

  /** Resolves when no report is due. Never rejects. */
  function sendDueReports () {
    return trackTask(runSerially(drainQueue))
  }

  return {
    sendDueReports,

    /** Gives each unsent report one attempt before its `nextTryAt`. */
    async allowEarlyAttempts () {
      const items = await listUnsentItems()
      items.forEach(({ reportId }) => earlyReportIds.add(reportId))
    },

    /** Sends the rest of a Live recording at once, ahead of any report that is being sent. */
    sendLiveReport (reportId, sentHashes) {
      if (signal.aborted || !isOnline()) return
      const attempt = uplink.runWithPriority(reportId, () => attempts.runAttempt(reportId, { sentHashes }))
      trackTask(attempt.then(sendDueReports))
    }
  }
}
