import { getButton, getField, getHeading } from '../support/app.js'
import { expect } from '../support/fixtures.js'
import { openCompanySignOn, openProviderPage, test, WORK_EMAIL } from '../support/singleSignOn.js'

test('single sign-on opens onboarding with the work email', async ({ page }) => {
  await openCompanySignOn(page)
  const providerPage = await openProviderPage(page)

  await getButton(providerPage, 'Sign in').click()

  await expect(getHeading(page, 'Set up your profile')).toBeVisible()
  await expect(getField(page, 'Email')).toHaveValue(WORK_EMAIL)
})

test('asking for a code with a company address leads to single sign-on', async ({ page }) => {
  await page.goto('/')
  await getField(page, 'Email').fill(WORK_EMAIL)

  await getButton(page, 'Email me a code').click()

  await expect(getField(page, 'Work email')).toHaveValue(WORK_EMAIL)
})

test('a sign-on cancelled at the provider can be repeated', async ({ page }) => {
  await openCompanySignOn(page)
  await getButton(await openProviderPage(page), 'Cancel').click()
  await expect(getHeading(page, 'Sign-on was cancelled')).toBeVisible()

  await getButton(page, 'Try again').click()
  await getButton(await openProviderPage(page), 'Sign in').click()

  await expect(getHeading(page, 'Set up your profile')).toBeVisible()
})

test('closing the provider’s page enables Continue again', async ({ page }) => {
  await openCompanySignOn(page)
  const providerPage = await openProviderPage(page)
  await expect(getButton(page, 'Continue')).toBeDisabled()

  await providerPage.close()

  await expect(getButton(page, 'Continue')).toBeEnabled()
})
