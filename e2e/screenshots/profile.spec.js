import { createAccount, getButton, getField, getHeading, MAYA, openApp, openTab, signInByCode } from '../support/app.js'
import { expect, test } from '../support/fixtures.js'
import { OVERSIZED_IMAGE, pickLogo } from '../support/logo.js'
import { saveScreenshot } from '../support/screenshots.js'

test('onboarding', async ({ page, server }) => {
  await page.goto('/')
  await signInByCode(page, server, MAYA.email)
  await expect(getHeading(page, 'Set up your profile')).toBeVisible()
  await saveScreenshot(page, 'onboarding-empty')

  await pickLogo(page, OVERSIZED_IMAGE)
  await getField(page, 'Email').clear()
  await getButton(page, 'Save and continue').click()
  await expect(getField(page, 'Your name')).toBeFocused()
  await saveScreenshot(page, 'onboarding-invalid')

  await pickLogo(page)
  await getField(page, 'Your name').fill(MAYA.name)
  await getField(page, 'Phone').fill(MAYA.phone)
  await getField(page, 'Email').fill(MAYA.email)
  await getField(page, 'Company').fill(MAYA.companyName)
  await getHeading(page, 'Set up your profile').click()
  await saveScreenshot(page, 'onboarding')

  await page.getByRole('button', { name: 'Country code' }).click()
  await expect(getHeading(page, 'Suggested')).toBeInViewport()
  await saveScreenshot(page, 'country-picker')

  await page.getByRole('searchbox').fill('Atlantis')
  await saveScreenshot(page, 'country-picker-no-results')
})

test('profile', async ({ page, server }) => {
  await openApp(page, server, await createAccount(server))
  await openTab(page, 'Account')
  await page.getByRole('button', { name: MAYA.name }).click()
  await expect(getField(page, 'Your name')).toBeVisible()
  await saveScreenshot(page, 'profile')

  await getField(page, 'Your name').fill('Maya Oluwaseun Okafor-Featherstonehaugh')
  await getButton(page, 'Back').click()
  await expect(getButton(page, 'Keep editing')).toBeInViewport()
  await saveScreenshot(page, 'profile-discard')

  await getButton(page, 'Keep editing').click()
  await page.route('**/me', (route) => route.abort())
  await getButton(page, 'Save profile').click()
  await expect(page.getByText('Check your connection and try again.')).toBeInViewport()
  await saveScreenshot(page, 'profile-save-failed')
})
