import { isPermanentError } from '../api/errors.js'
import { rethrowUnlessRequestError } from './errors.js'
import { getTimestampInMinutes } from './outcomes.js'

// The user is watching, and most reports publish within a second.
const FIRST_POLL_DELAY_MS = 50
const POLL_DELAY_FACTOR = 1.2
const MAX_POLL_DELAY_MS = 10_000

/** Resolves after `delayMs`, or as soon as `signal` aborts. */
function waitForDelay (delayMs, signal) {
  return new Promise((resolve) => {
    const timer = setTimeout(endDelay, delayMs)
    signal.addEventListener('abort', endDelay)
    function endDelay () {
      clearTimeout(timer)
      signal.removeEventListener('abort', endDelay)
      resolve()
    }
  })
}

/** Polls `processing` reports, and deletes the local copy of each once the server has published it. */
export function createPublications (context) {
  const { api, videoFiles, queueStore, signal, isOnline, onPublished, onRequeue, emitQueue, trackTask } = context
  const watchedIds = new Set()

  async function applyReport (item, report) {
    if (report.state === 'processing') return
    if (report.state === 'uploading') return requeueItem(item)
    onPublished?.(report)
    await videoFiles.deleteFile(item.localFileUri)
    await queueStore.deleteItem(item.reportId)
  }

  // A server restored from a backup can lose an upload that it had accepted.
  async function requeueItem ({ reportId }) {
    await queueStore.updateItem(reportId, { state: 'queued', nextTryAt: getTimestampInMinutes(1) })
    onRequeue()
  }

  async function applyError (item, error) {
    if (error.code === 'not_found') return requeueItem(item)
    if (isPermanentError(error)) return queueStore.updateItem(item.reportId, { state: 'failed', lastError: error.code })
    rethrowUnlessRequestError(error)
  }

  async function pollReport (reportId) {
    for (let delayMs = FIRST_POLL_DELAY_MS; !signal.aborted; delayMs *= POLL_DELAY_FACTOR) {
      await waitForDelay(Math.min(delayMs, MAX_POLL_DELAY_MS), signal)
      const item = await queueStore.getItem(reportId)
      if (item?.state !== 'processing' || !isOnline()) return emitQueue()
      await api.reports.getReport(reportId, { signal })
        .then((report) => applyReport(item, report), (error) => applyError(item, error))
      await emitQueue()
    }
  }

  function watchReport (reportId) {
    if (watchedIds.has(reportId)) return
    watchedIds.add(reportId)
    trackTask(pollReport(reportId).finally(() => watchedIds.delete(reportId)))
  }

  return {
    watchReport,

    async watchProcessingReports () {
      const items = await queueStore.listItems()
      items.filter(({ state }) => state === 'processing').forEach(({ reportId }) => watchReport(reportId))
    }
  }
}
