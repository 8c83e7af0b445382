import { deleteObjects } from './deleteObjects.js'

export const REPORT_BATCH_SIZE = 200

function purgeBatchRows (database, claimBatch) {
  return database.transaction().execute(async (transaction) => {
    const reportIds = await claimBatch(transaction)
    if (reportIds.length === 0) return null
    const objects = await transaction.deleteFrom('reportObjects')
      .where('reportId', 'in', reportIds)
      .returning('objectKey')
      .execute()
    return { reportIds, objectKeys: objects.map(({ objectKey }) => objectKey) }
  })
}

/** Locks the next batch of the reports that `query` selects, and resolves to their ids. */
export async function lockReportBatch (query) {
  const reports = await query.select('id').limit(REPORT_BATCH_SIZE).forUpdate().skipLocked().execute()
  return reports.map(({ id }) => id)
}

/**
 * Deletes the files of the reports whose ids `claimBatch(transaction)` resolves to, until it finds none.
 * Each batch commits before its objects are deleted, so an interruption leaves only orphan objects.
 * Resolves to the number of reports.
 */
export async function purgeReports (dependencies, claimBatch) {
  let reportCount = 0
  while (true) {
    const batch = await purgeBatchRows(dependencies.database, claimBatch)
    if (!batch) return reportCount
    await deleteObjects(dependencies, batch.objectKeys)
    reportCount += batch.reportIds.length
  }
}
