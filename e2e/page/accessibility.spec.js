import { AxeBuilder } from '@axe-core/playwright'
import { expect, test } from '../support/fixtures.js'
import { OPENER_BY_PAGE_STATE } from './pageStates.js'

const VIEWPORTS = [{ width: 320, height: 568 }, { width: 1280, height: 800 }]

for (const [state, openState] of Object.entries(OPENER_BY_PAGE_STATE)) {
  test(`the ${state} page is accessible on a small phone and a desktop`, async ({ page, server }) => {
    await openState(page, server)

    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport)
      const { violations } = await new AxeBuilder({ page }).analyze()
      expect(violations).toEqual([])
      expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(viewport.width)
    }
  })
}
