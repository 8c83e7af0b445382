import { startOidcProvider } from '../../dev/server/oidcProvider.js'
import { findFreePort } from '../../server/test-support/testEnvironment.js'
import { getButton, getField } from './app.js'
import { test as baseTest } from './fixtures.js'

const SSO_DOMAIN = 'alderfinch.example'
export const WORK_EMAIL = `maya@${SSO_DOMAIN}`

/** A `test` whose server trusts a real OIDC provider for the domain of WORK_EMAIL. */
export const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  serverOptions: async ({}, use) => {
    const port = await findFreePort()
    const publicUrl = `http://127.0.0.1:${port}`
    const provider = await startOidcProvider({ redirectUri: `${publicUrl}/auth/sso/callback`, domains: [SSO_DOMAIN] })
    await use({ config: { port, publicUrl, oidcProviders: [provider.providerConfig] } })
    await provider.close()
  }
})

export async function openCompanySignOn (page, email = WORK_EMAIL) {
  await page.goto('/')
  await getButton(page, 'Use company single sign-on').click()
  await getField(page, 'Work email').fill(email)
}

/** Presses Continue and resolves to the popup with the provider's login page. */
export async function openProviderPage (page) {
  const [providerPage] = await Promise.all([page.waitForEvent('popup'), getButton(page, 'Continue').click()])
  return providerPage
}
