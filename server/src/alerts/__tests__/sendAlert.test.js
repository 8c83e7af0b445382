import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { after, afterEach, test } from 'node:test'
import { createFakeSmsSender } from '../../../../dev/server/fakeSmsSender.js'
import { createRecipient, signIn } from '../../../test-support/accounts.js'
import { advanceTime } from '../../../test-support/advanceTime.js'
import { getAlertSummaries, publishToRecipient } from '../../../test-support/alerts.js'
import { createCompletedReport, createPublishedReport } from '../../../test-support/reports.js'
import { startTestServer } from '../../../test-support/testServer.js'
import { sendAlert } from '../sendAlert.js'

const server = await startTestServer({ overrides: { smsSender: createFakeSmsSender() } })
after(() => server.close())
afterEach(() => server.smtp.setFailure(null))

const contact = { phone: '+447400123456' }

test('a recipient with an email and a phone gets both', async () => {
  const { client, report } = await publishToRecipient(server, { contact })

  assert.deepEqual(await getAlertSummaries(client, report.id), ['email sent', 'sms sent'])
})

test('a report has no alert before it is published', async () => {
  const { client, report } = await createCompletedReport(server)

  assert.deepEqual(await getAlertSummaries(client, report.id), [])
})

test('deleted recipients and those of another user get no alert', async () => {
  const foreignRecipient = await createRecipient((await signIn(server)).client)

  const { report } = await createPublishedReport(server, { recipientIds: [randomUUID(), foreignRecipient.id] })

  assert.deepEqual(report.alerts, [])
})

test('a rejected address fails at once and does not block the other alert', async () => {
  server.smtp.setFailure(550)

  const { client, report } = await publishToRecipient(server, { contact })

  assert.deepEqual(await getAlertSummaries(client, report.id), ['email failed address_rejected', 'sms sent'])
})

test('an SMTP server that refuses to relay gives message_rejected, not address_rejected', async () => {
  server.smtp.setFailure(554)

  const { client, report } = await publishToRecipient(server)

  assert.deepEqual(await getAlertSummaries(client, report.id), ['email failed message_rejected'])
})

test('an alert still pending when its report expires is not sent', async () => {
  server.smtp.setFailure(451)
  const { recipient } = await publishToRecipient(server)
  server.smtp.setFailure(null)

  await advanceTime(server, { days: 366 })

  assert.deepEqual(server.smtp.getMessagesTo(recipient.email), [])
})

test('an alert is sent once a temporary SMTP failure ends', async () => {
  server.smtp.setFailure(451)
  const { client, recipient, report } = await publishToRecipient(server)
  server.smtp.setFailure(null)

  await advanceTime(server, { seconds: 10 })

  assert.deepEqual(await getAlertSummaries(client, report.id), ['email sent'])
  assert.equal(server.smtp.getMessagesTo(recipient.email).length, 1)
})

test('the fourth retry is not made before its 15-minute delay has passed', async () => {
  server.smtp.setFailure(451)
  const { client, report } = await publishToRecipient(server)
  for (let retryCount = 0; retryCount < 3; retryCount++) await advanceTime(server, { minutes: 5 })
  server.smtp.setFailure(null)

  await advanceTime(server, { minutes: 10 })

  assert.deepEqual(await getAlertSummaries(client, report.id), ['email pending'])
})

test('an alert fails with provider_unavailable after its seventh retry', async () => {
  server.smtp.setFailure(451)
  const { client, report } = await publishToRecipient(server)

  for (let retryCount = 0; retryCount < 7; retryCount++) await advanceTime(server, { hours: 12 })

  assert.deepEqual(await getAlertSummaries(client, report.id), ['email failed provider_unavailable'])
})

test('a repeated job does not send an alert again', async () => {
  const { recipient, report } = await publishToRecipient(server)

  await sendAlert(server.dependencies, report.alerts[0].id)

  assert.equal(server.smtp.getMessagesTo(recipient.email).length, 1)
})

test('a delivery repeated after a crash has the same Message-ID', async () => {
  const { recipient, report: { alerts: [alert] } } = await publishToRecipient(server)
  await server.database.updateTable('alerts').set({ state: 'pending' }).where('id', '=', alert.id).execute()

  await server.drainJobs()

  const messageIds = server.smtp.getMessagesTo(recipient.email).map(({ messageId }) => messageId)
  assert.deepEqual(messageIds, [alert.providerId, alert.providerId])
})
