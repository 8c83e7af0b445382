import { getButton } from '../support/app.js'
import { expect, test } from '../support/fixtures.js'
import { saveScreenshot } from '../support/screenshots.js'

test('unknown route', async ({ page }) => {
  await page.goto('/unknown')
  await expect(getButton(page, 'Back to Sitereel')).toBeVisible()
  await saveScreenshot(page, 'not-found')
})

test('crash', async ({ page }) => {
  await page.addInitScript(() => localStorage.setItem('sitereel.credentials', 'corrupted'))
  await page.goto('/')
  await expect(page.getByText('Sitereel hit a problem')).toBeVisible()
  await saveScreenshot(page, 'crash')
})
