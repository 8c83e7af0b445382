import { enqueueJob } from '../jobs/enqueueJob.js'
import { findRecipients } from '../recipients/queries.js'

/** Returns one destination for each channel at which `recipient` has an address. */
export function getDestinations ({ id, name, email, phone }) {
  return [
    { recipientId: id, recipientName: name, channel: 'email', address: email },
    { recipientId: id, recipientName: name, channel: 'sms', address: phone }
  ].filter(({ address }) => address !== null)
}

/** Inserts a pending alert and its job for each destination, and returns the alerts. */
export async function enqueueAlerts (transaction, reportId, destinations, now) {
  if (destinations.length === 0) return []
  const alerts = await transaction.insertInto('alerts')
    .values(destinations.map((destination) => ({ ...destination, reportId, nextAttemptAt: now })))
    .returningAll()
    .execute()
  for (const { id } of alerts) await enqueueJob(transaction, 'sendAlert', { id })
  return alerts
}

/** Runs in the transaction that publishes `report`, so that its alerts exist exactly once. */
export async function createAlerts (transaction, report, now) {
  const recipients = await findRecipients(transaction, report.userId, report.recipientIds)
  await enqueueAlerts(transaction, report.id, recipients.flatMap(getDestinations), now)
}
