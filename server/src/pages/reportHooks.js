import { ApiError } from '@sitereel/contract'
import { isReportExpired } from '../reports/reportExpiry.js'

const TOKEN_PATTERN = /^[A-Za-z0-9]{32}$/

function findReportByToken (database, token) {
  if (!TOKEN_PATTERN.test(token)) return undefined
  return database.selectFrom('reports').selectAll().where('publicToken', '=', token).executeTakeFirst()
}

/** Sets `request.report` from the URL's token. Throws when the token is unknown or the report has expired. */
export async function loadReport ({ database, clock }, request) {
  request.report = await findReportByToken(database, request.params.token)
  if (!request.report) throw new ApiError('not_found', 'no report has this token')
  if (isReportExpired(request.report, clock.now())) {
    throw new ApiError('report_expired', `report ${request.report.id} has expired`)
  }
}

export async function assertReportPublished ({ report }) {
  if (report.state !== 'published') throw new ApiError('not_found', `report ${report.id} is ${report.state}`)
}
