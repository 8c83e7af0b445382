import { ApiError, MAX_RECIPIENTS_PER_REPORT } from '@sitereel/contract'
import { findRecipients } from '../recipients/queries.js'
import { isReportExpired } from '../reports/reportExpiry.js'
import { runWithLockedReport } from '../reports/reportQueries.js'
import { enqueueAlerts, getDestinations } from './createAlerts.js'
import { listAlerts } from './queries.js'

export function assertResendable (report, now) {
  if (isReportExpired(report, now)) throw new ApiError('report_expired', `report ${report.id} has expired`)
  if (report.state !== 'published') throw new ApiError('report_not_published', `report ${report.id} is ${report.state}`)
}

async function addReportRecipients (transaction, report, addedIds) {
  const recipientIds = [...new Set([...report.recipientIds, ...addedIds])]
  if (recipientIds.length > MAX_RECIPIENTS_PER_REPORT) {
    throw new ApiError('limit_exceeded', `a report can have at most ${MAX_RECIPIENTS_PER_REPORT} recipients`)
  }
  await transaction.updateTable('reports').set({ recipientIds }).where('id', '=', report.id).execute()
}

async function deleteReplacedAlerts (transaction, reportId, recipientIds, failedOnly) {
  await transaction.deleteFrom('alerts')
    .where('reportId', '=', reportId)
    .where('recipientId', 'in', recipientIds)
    .$if(failedOnly, (query) => query.where('state', '=', 'failed'))
    .execute()
}

async function findResendRecipients (transaction, report, { recipientIds = report.recipientIds, failedOnly }) {
  const recipients = await findRecipients(transaction, report.userId, recipientIds)
  if (!failedOnly) return recipients
  const failedAlerts = (await listAlerts(transaction, report.id)).filter(({ state }) => state === 'failed')
  return recipients.filter(({ id }) => failedAlerts.some(({ recipientId }) => recipientId === id))
}

async function findDestinationsWithoutAlert (transaction, reportId, recipients) {
  const alerts = await listAlerts(transaction, reportId)
  return recipients.flatMap(getDestinations).filter(({ recipientId, channel }) =>
    !alerts.some((alert) => alert.recipientId === recipientId && alert.channel === channel)
  )
}

/**
 * Replaces the selected alerts with new ones to the recipients' current addresses, and returns those.
 * A new alert has a new Message-ID, so a mailbox does not drop it as a duplicate.
 */
export function resendAlerts ({ database, clock }, report, selection) {
  return runWithLockedReport(database, report, async (transaction, lockedReport) => {
    const recipients = await findResendRecipients(transaction, lockedReport, selection)
    if (recipients.length === 0) return []

    const recipientIds = recipients.map(({ id }) => id)
    await addReportRecipients(transaction, lockedReport, recipientIds)
    await deleteReplacedAlerts(transaction, report.id, recipientIds, selection.failedOnly)
    const destinations = await findDestinationsWithoutAlert(transaction, report.id, recipients)
    return enqueueAlerts(transaction, report.id, destinations, clock.now())
  })
}
