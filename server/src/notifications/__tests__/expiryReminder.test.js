import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { advanceTime } from '../../../test-support/advanceTime.js'
import { publishToRecipient } from '../../../test-support/alerts.js'
import { createPublishedReport } from '../../../test-support/reports.js'
import { startTestServer } from '../../../test-support/testServer.js'
import { disableUser } from '../../accounts/disableUser.js'

const server = await startTestServer()
after(() => server.close())

const getArchiveUrl = (report) => `${report.shareUrl}/evidence.zip`
const getLinksPerReminder = (user) => server.smtp.getMessagesTo(user.email).map(({ text }) => text.match(/http\S+/g))

test('no reminder is sent 15 days before expiry', async () => {
  const { user } = await publishToRecipient(server)

  await advanceTime(server, { days: 365 - 15 })

  assert.deepEqual(getLinksPerReminder(user), [])
})

test('14 days before expiry, one email links to the archives of that user’s reports', async () => {
  const { client, user, report } = await publishToRecipient(server)
  const second = await createPublishedReport(server, { client })
  await createPublishedReport(server)

  await advanceTime(server, { days: 365 - 14 })

  assert.deepEqual(getLinksPerReminder(user), [[getArchiveUrl(report), getArchiveUrl(second.report)]])
})

test('the HTML part names the report and links to its archive', async () => {
  const { user, report } = await publishToRecipient(server, { jobName: 'Roof & gutter' })

  await advanceTime(server, { days: 365 - 14 })

  const [{ html }] = server.smtp.getMessagesTo(user.email)
  assert.match(html, /Roof &amp; gutter/)
  assert.ok(html.includes(`href="${getArchiveUrl(report)}"`))
})

test('a report is listed in one reminder only', async () => {
  const { user, report } = await publishToRecipient(server)
  await advanceTime(server, { days: 365 - 14 })

  await advanceTime(server, { days: 8 })

  assert.deepEqual(getLinksPerReminder(user), [[getArchiveUrl(report)]])
})

for (const [dayCount, expectedCount] of [[6, 1], [7, 2]]) {
  test(`with another report due, the reminder count is ${expectedCount} after ${dayCount} more days`, async () => {
    const { client, user } = await publishToRecipient(server)
    await advanceTime(server, { days: 1 })
    await createPublishedReport(server, { client })
    await advanceTime(server, { days: 365 - 15 })

    await advanceTime(server, { days: dayCount })

    assert.equal(getLinksPerReminder(user).length, expectedCount)
  })
}

test('a reminder is sent once an SMTP failure ends', async () => {
  const { user, report } = await publishToRecipient(server)
  server.smtp.setFailure(451, user.email)
  await advanceTime(server, { days: 365 - 14 })

  server.smtp.setFailure(null)
  await server.drainJobs()

  assert.deepEqual(getLinksPerReminder(user), [[getArchiveUrl(report)]])
})

test('a report that has already expired gets no reminder', async () => {
  const { user } = await publishToRecipient(server)

  await advanceTime(server, { days: 366 })

  assert.deepEqual(getLinksPerReminder(user), [])
})

test('a disabled user gets no reminder', async () => {
  const { user } = await publishToRecipient(server)
  await disableUser(server.dependencies, user.email)

  await advanceTime(server, { days: 365 - 14 })

  assert.deepEqual(getLinksPerReminder(user), [])
})
