import { getSignInCode } from '../../server/test-support/accounts.js'
import { getButton, getField, getHeading, MAYA, openTab, signInByCode } from '../support/app.js'
import { expect, test } from '../support/fixtures.js'

/** Opens code entry and resolves to the email with the code. */
async function requestCode (page, server) {
  await page.goto('/')
  await getField(page, 'Email').fill(MAYA.email)
  await getField(page, 'Email').press('Enter')
  await expect(getField(page, 'Sign-in code')).toBeFocused()
  return server.smtp.waitForMessage(MAYA.email)
}

test('acceptance check 1: a saved profile opens Capture, and Reports shows the empty state', async ({ page, server }) => {
  await page.goto('/')
  await signInByCode(page, server, MAYA.email)

  await getField(page, 'Your name').fill(MAYA.name)
  await expect(getField(page, 'Email')).toHaveValue(MAYA.email)
  await getButton(page, 'Save and continue').click()

  await expect(getButton(page, 'Record')).toBeVisible()
  await openTab(page, 'Reports')
  await expect(page.getByText('No reports yet – tap record on Capture.')).toBeVisible()
})

test('the correct code can be typed directly after a wrong one', async ({ page, server }) => {
  const code = getSignInCode(await requestCode(page, server))
  await page.keyboard.type(code === '000000' ? '111111' : '000000')
  await expect(page.getByText('That code isn’t right. Check it and try again.')).toBeVisible()

  await page.keyboard.type(code)

  await expect(getHeading(page, 'Set up your profile')).toBeVisible()
})

test('a resent code signs the user in', async ({ page, server }) => {
  await page.clock.install()
  const firstMessage = await requestCode(page, server)
  await page.clock.fastForward('00:30')

  await getButton(page, 'Resend code').click()
  const secondMessage = await server.smtp.waitForMessage(MAYA.email, (message) => message !== firstMessage)
  await getField(page, 'Sign-in code').fill(getSignInCode(secondMessage))

  await expect(getHeading(page, 'Set up your profile')).toBeVisible()
})
