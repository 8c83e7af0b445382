import { ApiError, resendAlertsSchema } from '@sitereel/contract'
import { buildAlerts } from './store.js'

const DEFAULT_PAGE_SIZE = 30

export function findReport ({ account, params }) {
  const report = account.reports.get(params.id)
  if (!report) throw new ApiError('not_found', `report ${params.id} does not exist`)
  return report
}

const hasSameTarget = (first, second) => first.recipientId === second.recipientId && first.channel === second.channel

export const reportRoutes = {
  'GET /reports' ({ account, query }) {
    const search = (query.search ?? '').trim().toLowerCase()
    const reports = [...account.reports.values()]
      .filter(({ state, jobName }) => state !== 'uploading' && (jobName ?? '').toLowerCase().includes(search))
      .sort((first, second) => Date.parse(second.recordedAt) - Date.parse(first.recordedAt))
    const start = Number(query.cursor ?? 0)
    const end = start + Number(query.limit ?? DEFAULT_PAGE_SIZE)
    return { reports: reports.slice(start, end), nextCursor: end < reports.length ? String(end) : null }
  },

  'GET /reports/:id': findReport,

  'POST /reports/:id/resend' (request) {
    const report = findReport(request)
    if (report.state === 'expired') throw new ApiError('report_expired', `report ${report.id} has expired`)
    if (report.state !== 'published') throw new ApiError('report_not_published', `report ${report.id} is ${report.state}`)

    const { recipientIds = report.recipientIds, failedOnly } = resendAlertsSchema.parse(request.body)
    const failedAlerts = report.alerts.filter(({ state }) => state === 'failed')
    const alerts = buildAlerts(request.account, recipientIds)
      .filter((alert) => !failedOnly || failedAlerts.some((failedAlert) => hasSameTarget(alert, failedAlert)))
    const otherAlerts = report.alerts.filter((oldAlert) => !alerts.some((alert) => hasSameTarget(alert, oldAlert)))
    report.alerts = [...otherAlerts, ...alerts]
    report.isUndelivered &&= alerts.length === 0
    return { alerts }
  }
}
