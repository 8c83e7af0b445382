import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { after, test } from 'node:test'
import { MAX_RECIPIENTS_PER_REPORT } from '@sitereel/contract'
import { milliseconds } from 'date-fns/milliseconds'
import { createFakeSmsSender } from '../../../../dev/server/fakeSmsSender.js'
import { createRecipient, createUniqueEmail, signIn } from '../../../test-support/accounts.js'
import { getAlertSummaries, publishToRecipient } from '../../../test-support/alerts.js'
import { createCompletedReport, createPublishedReport } from '../../../test-support/reports.js'
import { startTestServer } from '../../../test-support/testServer.js'

const server = await startTestServer({ overrides: { smsSender: createFakeSmsSender() } })
after(() => server.close())

const PHONE = '+447400123456'

const getAddresses = (response) => response.body.alerts.map(({ address }) => address)

async function resendAlerts (client, report, selection) {
  const response = await client.post(`/reports/${report.id}/resend`, selection)
  await server.drainJobs()
  return response
}

function publishToRejectedEmail (contact) {
  const email = createUniqueEmail()
  server.smtp.setFailure(550, email)
  return publishToRecipient(server, { contact: { email, ...contact } })
}

test('a resend delivers the email again under a new Message-ID', async () => {
  const { client, recipient, report } = await publishToRecipient(server)

  await resendAlerts(client, report)

  const [first, second] = server.smtp.getMessagesTo(recipient.email)
  assert.notEqual(second.messageId, first.messageId)
})

test('a resend to a corrected address clears the failure', async () => {
  const { client, recipient, report } = await publishToRejectedEmail()
  await createRecipient(client, { id: recipient.id, email: createUniqueEmail() })

  await resendAlerts(client, report, { failedOnly: true })

  assert.deepEqual(await getAlertSummaries(client, report.id), ['email sent'])
})

test('failedOnly leaves out the alerts that were sent', async () => {
  const { client, recipient, report } = await publishToRejectedEmail({ phone: PHONE })

  const response = await resendAlerts(client, report, { failedOnly: true })

  assert.deepEqual(getAddresses(response), [recipient.email])
})

test('failedOnly sends a text when a phone has replaced the failed email', async () => {
  const { client, recipient, report } = await publishToRejectedEmail()
  await createRecipient(client, { id: recipient.id, email: null, phone: PHONE })

  await resendAlerts(client, report, { failedOnly: true })

  assert.deepEqual(await getAlertSummaries(client, report.id), ['sms sent'])
})

test('recipientIds alerts only the named people, who may be new', async () => {
  const { client, report } = await publishToRecipient(server)
  const newRecipient = await createRecipient(client)

  const response = await resendAlerts(client, report, { recipientIds: [newRecipient.id] })

  assert.deepEqual(getAddresses(response), [newRecipient.email])
})

test('a resend to everyone includes the people who were added later', async () => {
  const { client, recipient, report } = await publishToRecipient(server)
  const newRecipient = await createRecipient(client)
  await resendAlerts(client, report, { recipientIds: [newRecipient.id] })

  const response = await resendAlerts(client, report)

  assert.deepEqual(getAddresses(response).sort(), [recipient.email, newRecipient.email].sort())
})

test('a deleted recipient keeps the delivery record and gets no new alert', async () => {
  const { client, recipient, report } = await publishToRecipient(server)
  await client.delete(`/recipients/${recipient.id}`)

  const response = await resendAlerts(client, report)

  assert.deepEqual(response.body.alerts, [])
  assert.deepEqual(await getAlertSummaries(client, report.id), ['email sent'])
})

test('a resend cannot take a report past 50 recipients', async () => {
  const recipientIds = Array.from({ length: MAX_RECIPIENTS_PER_REPORT }, () => randomUUID())
  const { client, report } = await createPublishedReport(server, { recipientIds })

  const response = await resendAlerts(client, report, { recipientIds: [(await createRecipient(client)).id] })

  assert.equal(response.body.code, 'limit_exceeded')
})

test('a report allows 5 resends an hour, concurrent ones too', async () => {
  const { client, report } = await createPublishedReport(server)

  const responses = await Promise.all(Array.from({ length: 6 }, () => client.post(`/reports/${report.id}/resend`)))

  assert.deepEqual(responses.map(({ statusCode }) => statusCode).sort(), [200, 200, 200, 200, 200, 429])
})

test('a resend of another user’s report gets not_found', async () => {
  const { report } = await createPublishedReport(server)

  const response = await resendAlerts((await signIn(server)).client, report)

  assert.equal(response.body.code, 'not_found')
})

test('a resend before publication gets report_not_published', async () => {
  const { client, report } = await createCompletedReport(server)

  const response = await resendAlerts(client, report)

  assert.equal(response.body.code, 'report_not_published')
})

test('a resend of an expired report gets report_expired', async () => {
  const { user, report } = await publishToRecipient(server)
  server.clock.advance(milliseconds({ days: 366 }))
  const { client } = await signIn(server, { email: user.email })

  const response = await resendAlerts(client, report)

  assert.equal(response.body.code, 'report_expired')
})
