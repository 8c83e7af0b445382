import { ApiError } from '@sitereel/contract'

export function createNotFoundError (reportId) {
  return new ApiError('not_found', `report ${reportId} does not exist`)
}

export function createImmutableError (report) {
  return new ApiError('report_immutable', `report ${report.id} is ${report.state} and cannot change`)
}

export function assertUploading (report) {
  if (report.state !== 'uploading') throw createImmutableError(report)
}

export function findOwnReport (database, userId, reportId) {
  return database.selectFrom('reports')
    .selectAll()
    .where('id', '=', reportId)
    .where('userId', '=', userId)
    .executeTakeFirst()
}

/** Another user's report is `not_found`, like an absent one. */
export async function getOwnReport (database, userId, reportId) {
  const report = await findOwnReport(database, userId, reportId)
  if (!report) throw createNotFoundError(reportId)
  return report
}

/**
 * Calls `callback(transaction, lockedReport)` with the current row of `report`, locked against every other
 * write. A report that was deleted and created again has the same id but other keys, so it is `not_found`.
 */
export function runWithLockedReport (database, report, callback) {
  return database.transaction().execute(async (transaction) => {
    const lockedReport = await transaction.selectFrom('reports')
      .selectAll()
      .where('publicToken', '=', report.publicToken)
      .forUpdate()
      .executeTakeFirstOrThrow(() => createNotFoundError(report.id))
    return callback(transaction, lockedReport)
  })
}

export function updateReportRow (transaction, reportId, columns) {
  return transaction.updateTable('reports')
    .set(columns)
    .where('id', '=', reportId)
    .returningAll()
    .executeTakeFirstOrThrow()
}
