import {
  createAccount, getButton, getField, getHeading, openApp, openTab, PRIYA, setTrialDaysLeft
} from '../support/app.js'
import { expect, test } from '../support/fixtures.js'
import { renderSampleLogo } from '../support/logo.js'
import { saveScreenshot } from '../support/screenshots.js'

test('account in trial', async ({ page, server }) => {
  const account = await createAccount(server)
  await account.client.put('/me/logo', await renderSampleLogo(), { headers: { 'content-type': 'image/png' } })
  await setTrialDaysLeft(server, 12)
  await openApp(page, server, account)
  await openTab(page, 'Account')
  await expect(page.getByText('Free trial · 12 days left')).toBeVisible()
  await saveScreenshot(page, 'account')

  await page.getByRole('button', { name: 'Free trial' }).click()
  await expect(page.getByText('£9.99')).toBeVisible()
  await saveScreenshot(page, 'subscription-trial')

  await getButton(page, 'Back').click()
  await getButton(page, 'Sign out').click()
  await expect(getButton(page, 'Stay signed in')).toBeInViewport()
  await saveScreenshot(page, 'account-sign-out')

  await getButton(page, 'Stay signed in').click()
  await page.getByRole('button', { name: 'Close account' }).click()
  await getField(page, 'Type CLOSE to confirm').fill('CLOSE')
  await saveScreenshot(page, 'account-close')
})

test('ended trial and purchase', async ({ page, server }) => {
  const account = await createAccount(server, { recipients: [PRIYA] })
  await setTrialDaysLeft(server, -1)
  await openApp(page, server, account)
  await getButton(page, 'Record').click()
  await expect(page.getByText('£9.99')).toBeVisible()
  await saveScreenshot(page, 'subscription-ended')

  await getButton(page, 'Subscribe').click()
  await expect(getHeading(page, 'You’re all set')).toBeVisible()
  await saveScreenshot(page, 'subscription-active')
})

test('a long name without a company, offline after the trial', async ({ page, server }) => {
  const profile = {
    name: 'Maya Oluwaseun Adaeze Okafor-Featherstonehaugh',
    email: 'maya.okafor-featherstonehaugh@alder-and-finch.example.com',
    companyName: null
  }
  const account = await createAccount(server, { profile })
  await setTrialDaysLeft(server, -1)
  await openApp(page, server, account)
  await openTab(page, 'Account')
  await page.context().setOffline(true)
  await expect(page.getByText('Showing your saved profile.')).toBeVisible()
  await saveScreenshot(page, 'account-long-name-offline')
})
