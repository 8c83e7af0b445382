import { getFailureChanges, isExpectedError, PROCESSING_CHANGES } from './outcomes.js'
import { createProgress } from './progress.js'
import { transferReport } from './transfer.js'

/** Transfers the report and resolves to the changes to its row. */
async function getAttemptChanges (context, attempt) {
  const { item, progress, signal, isEarly } = attempt
  try {
    await transferReport(context, attempt)
    progress.emitBytes(item.sizeBytes)
    return PROCESSING_CHANGES
  } catch (error) {
    if (signal.aborted) return { state: 'queued' }
    // Another request completed the upload, such as a native task that outlived the app.
    if (error.code === 'report_immutable') return PROCESSING_CHANGES
    if (!isExpectedError(error)) context.onError(error)
    const conditions = { isEarly, isOnline: context.isOnline(), hasAdvanced: progress.hasAdvanced() }
    return getFailureChanges(item, error, conditions)
  }
}

async function runLeasedAttempt (context, { reportId, controller, isEarly, sentHashes }) {
  const { queueStore, leases, emitQueue } = context
  const lease = await leases.acquireLease(reportId, () => controller.abort())
  if (!lease) return

  let changes = { state: 'queued' }
  try {
    const item = await queueStore.getItem(reportId)
    const progress = createProgress(context, item)
    progress.setStoredCount(item.segmentsUploaded)
    await emitQueue()
    const signal = AbortSignal.any([context.signal, controller.signal])
    const outcome = await getAttemptChanges(context, { item, progress, signal, isEarly, sentHashes })
    changes = { ...outcome, segmentsUploaded: progress.getStoredCount(), lastAttemptAt: new Date().toISOString() }
  } finally {
    // One failed segment ends the attempt while others are still in flight.
    controller.abort()
    await lease.release(changes)
  }
  await emitQueue()
}

export function createAttempts (context) {
  const runningAttempts = new Set()

  return {
    /** Sends a queued report once. An early attempt is one made before the report's `nextTryAt`. */
    async runAttempt (reportId, { isEarly, sentHashes }) {
      const attempt = { reportId, controller: new AbortController(), isEarly, sentHashes }
      runningAttempts.add(attempt)
      await runLeasedAttempt(context, attempt).finally(() => runningAttempts.delete(attempt))
    },

    abortAttempts (reportId) {
      for (const attempt of runningAttempts) {
        if (attempt.reportId === reportId) attempt.controller.abort()
      }
    }
  }
}
