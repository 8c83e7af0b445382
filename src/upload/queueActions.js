import { createSerialRunner } from './serialRunner.js'

/** What the user can do with a queue item. */
export function createQueueActions ({ videoFiles, queueStore, attempts, scheduler, serverDeletions, emitQueue }) {
  const runnersByReportId = new Map()

  /** An action can wait for the server, and must not then overwrite a later action on the same report. */
  function runInOrder (action, reportId) {
    if (!runnersByReportId.has(reportId)) runnersByReportId.set(reportId, createSerialRunner())
    const runSerially = runnersByReportId.get(reportId)
    return runSerially(() => action(reportId))
  }

  async function sendReport (reportId) {
    await serverDeletions.cancelDeletion(reportId)
    const changes = { state: 'queued', isInterrupted: false, attempts: 0, lastError: null, nextTryAt: null }
    await queueStore.updateItem(reportId, changes, { state: 'queued' })
    await queueStore.updateItem(reportId, changes, { state: 'draft' })
    // A wrong digest may be why the report failed.
    await queueStore.updateItem(reportId, { ...changes, digest: null }, { state: 'failed' })
    await emitQueue()
    scheduler.sendDueReports()
  }

  /** Makes the report a draft and deletes its upload. Resolves to true if the server had already accepted it. */
  async function withdrawReport (reportId) {
    const item = await queueStore.getItem(reportId)
    if (item?.state === 'processing') return true

    const changes = { state: 'draft', shareUrl: null, segmentsUploaded: 0, attempts: 0, lastError: null, nextTryAt: null }
    await queueStore.updateItem(reportId, changes)
    attempts.abortAttempts(reportId)
    return serverDeletions.deleteUpload(reportId)
  }

  async function cancelSending (reportId) {
    const isAlreadySent = await withdrawReport(reportId)
    await emitQueue()
    return { isAlreadySent }
  }

  async function deleteLocalCopy ({ reportId, localFileUri }) {
    if (localFileUri) await videoFiles.deleteFile(localFileUri)
    await queueStore.deleteItem(reportId)
  }

  async function deleteDraft (reportId) {
    const isAlreadySent = await withdrawReport(reportId)
    const item = await queueStore.getItem(reportId)
    if (item && !isAlreadySent) await deleteLocalCopy(item)
    await emitQueue()
    return { isAlreadySent }
  }

  async function dismissInterruption (reportId) {
    const item = await queueStore.getItem(reportId)
    if (item?.localFileUri === null) {
      await serverDeletions.scheduleDeletion(reportId)
      await deleteLocalCopy(item)
    } else {
      await queueStore.updateItem(reportId, { isInterrupted: false })
    }
    await emitQueue()
  }

  async function requeueUnentitledReports () {
    for (const { reportId, state, lastError } of await queueStore.listItems()) {
      if (state === 'failed' && lastError === 'entitlement_expired') await runInOrder(sendReport, reportId)
    }
  }

  async function deleteLocalData () {
    for (const item of await queueStore.listItems()) await deleteLocalCopy(item)
  }

  return {
    sendReport: (reportId) => runInOrder(sendReport, reportId),
    cancelSending: (reportId) => runInOrder(cancelSending, reportId),
    deleteDraft: (reportId) => runInOrder(deleteDraft, reportId),
    dismissInterruption,
    requeueUnentitledReports,
    deleteLocalData
  }
}
