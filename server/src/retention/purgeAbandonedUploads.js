import { subHours } from 'date-fns/subHours'
import { lockReportBatch, purgeReports } from './purgeReports.js'

const MAX_IDLE_DAYS = 30

/**
 * Deletes the segments of idle uploads and resolves to the number of uploads.
 * Their reports stay, so a phone that returns sends the segments again under the same link.
 */
export function purgeAbandonedUploads (dependencies) {
  const cutoff = subHours(dependencies.clock.now(), MAX_IDLE_DAYS * 24)
  const selectLastSegmentTime = ({ selectFrom, fn }) => selectFrom('reportObjects')
    .select(fn.max('reportObjects.createdAt').as('createdAt'))
    .whereRef('reportId', '=', 'reports.id')

  return purgeReports(dependencies, (transaction) => lockReportBatch(
    transaction.selectFrom('reports')
      .where('state', '=', 'uploading')
      .where('updatedAt', '<=', cutoff)
      .where(selectLastSegmentTime, '<=', cutoff)
  ))
}
