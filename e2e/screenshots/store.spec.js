import { createAccount, getButton, openApp, openTab } from '../support/app.js'
import { expect, test } from '../support/fixtures.js'
import { saveScreenshot } from '../support/screenshots.js'

test.beforeEach(async ({ page, server }) => {
  await openApp(page, server, await createAccount(server))
  await openTab(page, 'Account')
})

const openSubscription = (page) => page.getByRole('button', { name: 'Free trial' }).click()

test('a price that is still loading', async ({ page }) => {
  await page.evaluate(() => { globalThis.sitereelBilling.getPlan = () => new Promise(() => {}) })
  await openSubscription(page)
  await expect(page.getByText('Getting the price…')).toBeVisible()
  await saveScreenshot(page, 'subscription-loading')
})

test('an unavailable store', async ({ page }) => {
  await page.evaluate(() => { globalThis.sitereelBilling.getPlan = () => Promise.reject(new Error('store timeout')) })
  await openSubscription(page)
  await expect(page.getByText('The store is unavailable')).toBeVisible()
  await saveScreenshot(page, 'subscription-store-unavailable')
})

test('a failed purchase and nothing to restore', async ({ page }) => {
  await page.evaluate(() => globalThis.sitereelBilling.setPurchaseOutcome('failed'))
  await openSubscription(page)
  await getButton(page, 'Subscribe').click()
  await expect(page.getByText('The purchase didn’t go through')).toBeInViewport()
  await saveScreenshot(page, 'subscription-purchase-failed')

  await getButton(page, 'Restore').click()
  await expect(page.getByText('No subscription to restore')).toBeInViewport()
  await saveScreenshot(page, 'subscription-nothing-to-restore')
})
