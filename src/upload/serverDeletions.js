import { isPermanentError } from '../api/errors.js'
import { rethrowUnlessRequestError } from './errors.js'
import { PROCESSING_CHANGES } from './outcomes.js'
import { createSerialRunner } from './serialRunner.js'

// The user waits for this request, and a deletion that times out is repeated later.
const DELETION_TIMEOUT_MS = 5000

/** Deletes cancelled uploads on the server. A deletion stays in the database until the server has answered it. */
export function createServerDeletions (context) {
  const { api, queueStore, deletionStore, publications, signal, isOnline, onAlreadySent, trackTask } = context
  const runSerially = createSerialRunner()

  /** Resolves to whether the server had already accepted the report, which it then publishes. */
  async function sendDeletion (reportId) {
    let isAlreadySent = false
    try {
      await api.reports.deleteUpload(reportId, { signal, timeout: DELETION_TIMEOUT_MS })
    } catch (error) {
      if (!isPermanentError(error)) throw error
      isAlreadySent = error.code === 'report_immutable'
    }
    if (isAlreadySent) {
      await queueStore.updateItem(reportId, PROCESSING_CHANGES)
      publications.watchReport(reportId)
    }
    await deletionStore.removeReportId(reportId)
    return isAlreadySent
  }

  async function sendPendingDeletions () {
    for (const reportId of await deletionStore.listReportIds()) {
      if (await sendDeletion(reportId)) onAlreadySent?.(reportId)
    }
  }

  function retryDeletions () {
    if (isOnline()) trackTask(runSerially(sendPendingDeletions).catch(rethrowUnlessRequestError))
  }

  return {
    retryDeletions,

    async scheduleDeletion (reportId) {
      await deletionStore.addReportId(reportId)
      retryDeletions()
    },

    /** Deletes now if it can, otherwise later. Resolves to true if the server says that it is too late. */
    async deleteUpload (reportId) {
      // Stored before any wait: a native task can outlive the app and would complete the upload.
      await deletionStore.addReportId(reportId)
      if (!isOnline()) return false
      const isAlreadySent = await runSerially(() => sendDeletion(reportId)).catch(rethrowUnlessRequestError)
      return isAlreadySent ?? false
    },

    /** Also waits for a deletion in flight, which would otherwise hit the report's next upload. */
    cancelDeletion: (reportId) => runSerially(() => deletionStore.removeReportId(reportId))
  }
}
