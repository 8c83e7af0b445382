import { createPublishedReport } from '../../server/test-support/reports.js'
import {
  createAccount, getButton, getField, getHeading, openApp, openTab, PRIYA, setTrialDaysLeft
} from '../support/app.js'
import { expect, test } from '../support/fixtures.js'
import { recordReport } from '../support/recordReport.js'

test('acceptance check 10: after the trial, Record opens Subscription and a purchase allows recording', async ({ page, server }) => {
  const account = await createAccount(server, { recipients: [PRIYA] })
  await setTrialDaysLeft(server, -1)
  await openApp(page, server, account)

  await getButton(page, 'Record').click()
  await expect(getHeading(page, 'Your trial has ended')).toBeVisible()
  await getButton(page, 'Subscribe').click()
  await getButton(page, 'Back').click()
  await recordReport(page, { mode: 'hq', durationS: 2 })

  await expect(getHeading(page, 'Report sent')).toBeVisible()
})

test('a revoked token returns to Sign in', async ({ page, server }) => {
  await openApp(page, server, await createAccount(server))
  await server.database.deleteFrom('authTokens').execute()

  await page.reload()

  await expect(getButton(page, 'Email me a code')).toBeVisible()
})

test('closing the account ends the links of its reports', async ({ page, server }) => {
  const account = await createAccount(server)
  const { report } = await createPublishedReport(server, { client: account.client })
  await openApp(page, server, account)
  await openTab(page, 'Account')

  await page.getByRole('button', { name: 'Close account' }).click()
  await getField(page, 'Type CLOSE to confirm').fill('CLOSE')
  await getButton(page, 'Close my account').click()

  await expect(getButton(page, 'Email me a code')).toBeVisible()
  expect((await server.client.get(report.shareUrl)).statusCode).toBe(404)
})
