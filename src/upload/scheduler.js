import { LEASE_RENEWAL_INTERVAL_MS } from './leases.js'
import { MAX_RETRY_DELAY_MS } from './outcomes.js'
import { createSerialRunner } from './serialRunner.js'

// A change of the system clock does not move a timer, so due times are read again at this interval.
const MAX_TIMER_DELAY_MS = 60_000

function getDelayMs ({ state, nextTryAt }) {
  // The owner of an `uploading` row may have been killed; then its lease expires.
  if (state === 'uploading') return LEASE_RENEWAL_INTERVAL_MS
  const delayMs = nextTryAt ? Date.parse(nextTryAt) - Date.now() : 0
  // A delay above the maximum means that the clock was set back.
  return delayMs > MAX_RETRY_DELAY_MS ? 0 : delayMs
}

/** Sends the due reports one at a time, oldest first, and keeps a timer for the next one. */
export function createScheduler (context) {
  const { leases, attempts, publications } = context
  const { queueStore, uplink, signal, isOnline, isStarted, emitQueue, trackTask } = context
  const runSerially = createSerialRunner()
  const earlyReportIds = new Set()
  let timer
  signal.addEventListener('abort', () => clearTimeout(timer))

  async function listUnsentItems () {
    const items = await queueStore.listItems()
    return items.filter(({ state }) => state === 'queued' || state === 'uploading')
  }

  /** Runs the queue again after the shortest of `delaysMs`, if there is one. */
  function setTimer (delaysMs) {
    clearTimeout(timer)
    if (!isStarted() || signal.aborted || delaysMs.length === 0) return
    timer = setTimeout(sendDueReports, Math.min(MAX_TIMER_DELAY_MS, ...delaysMs))
  }

  async function drainQueue () {
    while (true) {
      await leases.releaseExpiredLeases()
      const items = await listUnsentItems()
      // Follows the listing, so that a report which the background task completes meanwhile is listed or watched.
      await publications.watchProcessingReports()
      await emitQueue()
      if (signal.aborted) return
      if (!isOnline()) return setTimer(items.filter(({ state }) => state === 'uploading').map(getDelayMs))

      const isReady = (item) => item.state === 'queued' && (getDelayMs(item) <= 0 || earlyReportIds.has(item.reportId))
      const item = items.find(isReady)
      if (!item) return setTimer(items.map(getDelayMs))
      earlyReportIds.delete(item.reportId)
      await attempts.runAttempt(item.reportId, { isEarly: getDelayMs(item) > 0 })
    }
  }

  /** Resolves when no report is due. Never rejects. */
  function sendDueReports () {
    return trackTask(runSerially(drainQueue).catch((error) => {
      // A database error, as on a full disk, must not leave the queue without a timer.
      setTimer([MAX_TIMER_DELAY_MS])
      throw error
    }))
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
      trackTask(attempt.then(publications.watchProcessingReports).then(sendDueReports))
    }
  }
}
