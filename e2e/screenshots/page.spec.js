import { OPENER_BY_PAGE_STATE, openFullReport } from '../page/pageStates.js'
import { test } from '../support/fixtures.js'
import { saveScreenshot } from '../support/screenshots.js'

const WIDE_VIEWPORT_BY_NAME = { tablet: { width: 820, height: 1180 }, desktop: { width: 1280, height: 800 } }

test.skip(({ colorScheme }) => colorScheme === 'dark', 'The report page is light in both colour schemes')

for (const [state, openState] of Object.entries(OPENER_BY_PAGE_STATE)) {
  test(`page: ${state}`, async ({ page, server }) => {
    await openState(page, server)
    await saveScreenshot(page, `page-${state}`, { fullPage: true, animations: 'disabled' })
  })
}

test.describe('beyond the phone', () => {
  test.skip(({ viewport }) => viewport.width !== 390, 'These do not depend on the size of the phone')
  test.use({ deviceScaleFactor: 1 })

  for (const [state, openState] of Object.entries(OPENER_BY_PAGE_STATE)) {
    test(`wide page: ${state}`, async ({ page, server }) => {
      await openState(page, server)
      for (const [name, viewport] of Object.entries(WIDE_VIEWPORT_BY_NAME)) {
        await page.setViewportSize(viewport)
        await saveScreenshot(page, `../${name}/page-${state}`, { fullPage: true, animations: 'disabled' })
      }
    })
  }

  test('printed page', async ({ page, server }) => {
    await openFullReport(page, server)
    await page.pdf({ path: 'screenshots/page-print.pdf', format: 'A4' })
  })
})
