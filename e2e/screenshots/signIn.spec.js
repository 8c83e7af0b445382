import { getButton, getField, getHeading, MAYA } from '../support/app.js'
import { expect } from '../support/fixtures.js'
import { holdRequest } from '../support/holdRequest.js'
import { saveScreenshot } from '../support/screenshots.js'
import { openCompanySignOn, openProviderPage, test, WORK_EMAIL } from '../support/singleSignOn.js'

test('sign in', async ({ page }) => {
  await page.goto('/')
  await expect(getField(page, 'Email')).toBeVisible()
  await saveScreenshot(page, 'sign-in')

  await getField(page, 'Email').fill('maya@example')
  await getButton(page, 'Email me a code').click()
  await expect(page.getByText('Enter a full email')).toBeVisible()
  await saveScreenshot(page, 'sign-in-invalid')

  await getField(page, 'Email').fill(MAYA.email)
  const route = await holdRequest(page, '**/auth/code', () => getButton(page, 'Email me a code').click())
  await saveScreenshot(page, 'sign-in-sending')

  await route.abort()
  await expect(page.getByText('Can’t reach the server')).toBeVisible()
  await saveScreenshot(page, 'sign-in-offline')
})

test('code entry', async ({ page }) => {
  await page.goto(`/code?email=${MAYA.email}`)
  const codeField = getField(page, 'Sign-in code')
  await codeField.fill('482')
  await saveScreenshot(page, 'code')

  const route = await holdRequest(page, '**/auth/verify', () => codeField.fill('482961'))
  await saveScreenshot(page, 'code-verifying')

  await route.abort()
  await expect(getButton(page, 'Try again')).toBeVisible()
  await saveScreenshot(page, 'code-offline')

  await getButton(page, 'Try again').click()
  await expect(page.getByText('That code isn’t right')).toBeVisible()
  await saveScreenshot(page, 'code-wrong')
})

test('company sign-on', async ({ page }) => {
  await openCompanySignOn(page, MAYA.email)
  await saveScreenshot(page, 'sso')

  await getButton(page, 'Continue').click()
  await expect(page.getByText('isn’t set up')).toBeVisible()
  await saveScreenshot(page, 'sso-not-configured')

  await getButton(page, 'Back').click()
  await getField(page, 'Email').fill(WORK_EMAIL)
  await getButton(page, 'Email me a code').click()
  await expect(getHeading(page, 'Company sign-on')).toBeVisible()
  await saveScreenshot(page, 'sso-required')

  await getButton(await openProviderPage(page), 'Cancel').click()
  await expect(getHeading(page, 'Sign-on was cancelled')).toBeVisible()
  await saveScreenshot(page, 'sso-cancelled')
})

test('sign-on redirect', async ({ page }) => {
  const route = await holdRequest(page, '**/auth/sso/verify', () => page.goto('/sso?code=spent'))
  await saveScreenshot(page, 'sso-signing-in')

  await route.continue()
  await expect(getButton(page, 'Try again')).toBeVisible()
  await saveScreenshot(page, 'sso-failed')
})
