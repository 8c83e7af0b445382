import { createAttempts } from './attempts.js'
import { createContext } from './context.js'
import { recoverRecordings } from './footage.js'
import { createLeases } from './leases.js'
import { createPublications } from './publications.js'
import { createQueueActions } from './queueActions.js'
import { listRecentJobNames } from './recentJobNames.js'
import { createRecipientSync } from './recipientSync.js'
import { startRecording } from './recording.js'
import { createScheduler } from './scheduler.js'
import { createServerDeletions } from './serverDeletions.js'

/** Records, queues and sends the reports of one user. docs/uploads.md describes the options and the methods. */
export function createUploadEngine (options) {
  const controller = new AbortController()
  let isStarted = false
  const context = createContext({ ...options, signal: controller.signal, isStarted: () => isStarted })
  const leases = createLeases(context)
  const recipientSync = createRecipientSync(context)
  const publications = createPublications({ ...context, onRequeue: () => scheduler.sendDueReports() })
  const serverDeletions = createServerDeletions({ ...context, publications })
  const attempts = createAttempts({ ...context, leases, recipientSync })
  const scheduler = createScheduler({ ...context, leases, attempts, publications })
  const queueActions = createQueueActions({ ...context, attempts, scheduler, serverDeletions })

  async function resumePendingTasks (isEarly) {
    recipientSync.retryChanges()
    serverDeletions.retryDeletions()
    await publications.watchProcessingReports()
    if (isEarly) await scheduler.allowEarlyAttempts()
    await scheduler.sendDueReports()
  }

  /** Never rejects. With `deadlineMs` (epoch time) it also waits for publication, and stops the engine at that time. */
  async function runQueue ({ isEarly = false, deadlineMs } = {}) {
    const uploads = context.trackTask(resumePendingTasks(isEarly))
    if (deadlineMs === undefined) return uploads

    const deadlineTimer = setTimeout(stop, deadlineMs - Date.now())
    await context.waitForTasks()
    clearTimeout(deadlineTimer)
  }

  /** Resolves once the queue and the recipients are emitted, without waiting for the network. */
  async function start () {
    isStarted = true
    await recoverRecordings(context)
    await Promise.all([context.emitQueue(), context.emitRecipients()])
    runQueue({ isEarly: true })
    recipientSync.syncRecipients()
  }

  /** Aborts every request. An upload that is cut off stays queued, and its attempt is not counted. */
  async function stop () {
    controller.abort()
    await context.waitForTasks()
  }

  return {
    start,
    stop,
    runQueue,
    startRecording: (metadata) => startRecording({ ...context, scheduler, serverDeletions }, metadata),
    listRecentJobNames: () => listRecentJobNames(context),
    ...queueActions,
    saveRecipient: recipientSync.saveRecipient,
    deleteRecipient: recipientSync.deleteRecipient,
    syncRecipients: recipientSync.syncRecipients
  }
}
