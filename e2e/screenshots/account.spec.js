import sharp from 'sharp'
import { getArtworkPath } from '../../dev/seed/sceneVideo.js'
import {
  createAccount, getButton, getField, getHeading, openApp, openTab, PRIYA, setTrialDaysLeft
} from '../support/app.js'
import { expect, test } from '../support/fixtures.js'
import { saveScreenshot } from '../support/screenshots.js'

test('account in trial', async ({ page, server }) => {
  const account = await createAccount(server)
  const logo = await sharp(getArtworkPath('logo')).png().toBuffer()
  await account.client.put('/me/logo', logo, { headers: { 'content-type': 'image/png' } })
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
