import { sql } from 'kysely'
import { isReportExpired } from './reportExpiry.js'
import { getShareUrl } from './reportLinks.js'
import { createNotFoundError } from './reportQueries.js'

const RESPONSE_COLUMNS = [
  'id', 'publicToken', 'mode', 'state', 'recordedAt', 'timeZone', 'recipientIds', 'jobName', 'lat', 'lng', 'accuracyM',
  'isLocationMocked', 'durationS', 'sizeBytes', 'sha256', 'firstViewedAt', 'publishedAt', 'expiresAt',
  sql`(select count(*) from comments where report_id = reports.id)`.as('commentCount'),
  sql`(select bool_and(alerts.state = 'failed') is true from alerts where report_id = reports.id)`.as('isUndelivered'),
  sql`(select count(*) > 0 from report_objects where report_id = reports.id and kind = 'poster')`.as('hasPoster')
]

/** Starts a query for the rows that toReportResponse takes. */
export function selectResponseRows (database, userId) {
  return database.selectFrom('reports').select(RESPONSE_COLUMNS).where('userId', '=', userId)
}

export function toReportResponse ({ config, clock }, row) {
  const state = isReportExpired(row, clock.now()) ? 'expired' : row.state
  const shareUrl = getShareUrl(config, row)
  return {
    ...row,
    state,
    shareUrl,
    posterUrl: state === 'published' && row.hasPoster ? `${shareUrl}/poster` : null,
    recordedAt: row.recordedAt.toISOString(),
    firstViewedAt: row.firstViewedAt?.toISOString() ?? null,
    publishedAt: row.publishedAt?.toISOString() ?? null,
    expiresAt: row.expiresAt?.toISOString() ?? null
  }
}

export async function getReportResponse (dependencies, userId, reportId) {
  const row = await selectResponseRows(dependencies.database, userId)
    .where('id', '=', reportId)
    .executeTakeFirstOrThrow(() => createNotFoundError(reportId))
  return toReportResponse(dependencies, row)
}
