import { createRecipient, signIn } from './accounts.js'
import { createPublishedReport, getReport } from './reports.js'

/** Publishes a new user's report to one new recipient. `profile` and `contact` override their fields. */
export async function publishToRecipient (server, { profile, contact, ...reportFields } = {}) {
  const { client, user } = await signIn(server, profile)
  const recipient = await createRecipient(client, contact)
  const { report } = await createPublishedReport(server, { client, recipientIds: [recipient.id], ...reportFields })
  return { client, user, recipient, report }
}

/** Resolves to one text per alert of the report, such as 'email sent' or 'sms failed sms_not_configured'. */
export async function getAlertSummaries (client, reportId) {
  const { alerts } = await getReport(client, reportId)
  return alerts.map(({ channel, state, error }) => [channel, state, error].filter(Boolean).join(' '))
}
