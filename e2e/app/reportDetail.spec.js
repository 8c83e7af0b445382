import { createRecipient } from '../../server/test-support/accounts.js'
import { createAccount, getButton, openApp, PRIYA, TOM } from '../support/app.js'
import { expect, test } from '../support/fixtures.js'
import { openReportRow, publishReport, refuseNextText } from '../support/reports.js'

async function openReportToTom (page, server) {
  const account = await createAccount(server, { recipients: [TOM] })
  const report = await publishReport(server, account, { jobName: 'Mill Lane' })
  await createRecipient(account.client, PRIYA)
  await openApp(page, server, account)
  await openReportRow(page, 'Mill Lane')
  return report
}

test('shows the public page in the web view', async ({ page, server }) => {
  await openReportToTom(page, server)

  await expect(page.getByTitle('Report page').contentFrame().getByRole('heading', { name: 'Mill Lane' })).toBeVisible()
})

test('resending the failed alerts sends the text and no second email', async ({ page, server }) => {
  refuseNextText(server)
  await openReportToTom(page, server)
  await getButton(page, 'Resend alerts').click()

  await getButton(page, 'Resend 1 failed alert').click()

  await expect(page.getByText('2 of 2 alerts sent')).toBeVisible()
  expect(server.dependencies.smsSender.messages).toHaveLength(1)
  expect(server.smtp.getMessagesTo(TOM.email)).toHaveLength(1)
})

test('Send to more people emails the link to the chosen recipient', async ({ page, server }) => {
  const report = await openReportToTom(page, server)
  await page.getByRole('button', { name: /^Delivery/ }).click()
  await getButton(page, 'Send to more people').click()

  await page.getByRole('checkbox', { name: PRIYA.name }).click()
  await page.getByRole('button', { name: /1 selected/ }).click()

  const message = await server.smtp.waitForMessage(PRIYA.email)
  expect(message.text).toContain(report.shareUrl)
})
