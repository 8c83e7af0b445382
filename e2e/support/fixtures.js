import { test as baseTest, expect } from '@playwright/test'
import { createFakeReceiptVerifier } from '../../dev/server/fakeReceiptVerifier.js'
import { createFakeSmsSender } from '../../dev/server/fakeSmsSender.js'
import { previewPlugins } from '../../dev/server/previewPlugins.js'
import { startTestServer } from '../../server/test-support/testServer.js'

export { expect }

export const test = baseTest.extend({
  safeAreaInsets: [{}, { option: true }],

  /** Options of startTestServer. With `{ runJobs: false }`, jobs wait for `server.drainJobs()`. */
  serverOptions: [{}, { option: true }],

  baseURL: process.env.PREVIEW_URL,

  /** The real server with the dev stand-ins, on a database of this test's own. */
  server: async ({ serverOptions }, use) => {
    const server = await startTestServer({
      runJobs: true,
      plugins: previewPlugins,
      overrides: { smsSender: createFakeSmsSender(), receiptVerifier: createFakeReceiptVerifier() },
      ...serverOptions
    })
    await use(server)
    await server.close()
  },

  /** An uncaught error in any page fails the test. */
  context: async ({ context, server }, use) => {
    const uncaughtErrors = []
    context.on('weberror', (webError) => uncaughtErrors.push(webError.error()))
    await context.addInitScript((apiUrl) => { globalThis.sitereelApiUrl = apiUrl }, server.url)
    await use(context)
    expect(uncaughtErrors).toEqual([])
  },

  page: async ({ page, safeAreaInsets }, use) => {
    const session = await page.context().newCDPSession(page)
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets })
    await use(page)
  }
})
