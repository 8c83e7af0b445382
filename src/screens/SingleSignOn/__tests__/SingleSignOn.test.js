import { screen, waitFor } from '@testing-library/react-native'
import { fakeWebBrowser } from '../../../../test-support/expo/webBrowser.js'
import { faults } from '../../../../test-support/fakeServer/index.js'
import { fillField, pressButton, waitForPathname } from '../../../../test-support/interactions.js'
import { renderSignedOutApp } from '../../../../test-support/renderApp.js'
import { createDeferred } from '../../../utils/deferred.js'

const WORK_EMAIL = 'maya@acme.example'

async function openSingleSignOn (email = WORK_EMAIL) {
  const app = await renderSignedOutApp()
  app.server.enableSso('acme.example')
  await pressButton('Use company single sign-on')
  await fillField('Work email', email)
  return app
}

/** Presses Continue, and returns the authorization URL once the browser has closed without a result. */
async function openAndDismissBrowser () {
  await pressButton('Continue')
  await waitFor(() => expect(fakeWebBrowser.openedUrls).toHaveLength(1))
  await screen.findByRole('button', { name: 'Continue', disabled: false })
  return fakeWebBrowser.openedUrls[0]
}

const getDeepLinkPath = (redirectUrl) => `/sso${new URL(redirectUrl).search}`

test('the redirect that the browser returns signs the user in', async () => {
  const { server } = await openSingleSignOn()
  fakeWebBrowser.onAuthSession = async (url) => ({ type: 'success', url: server.authorizeSso(url) })

  await pressButton('Continue')

  await waitForPathname('/onboarding')
})

test('the deep link signs the user in after the browser reports a dismissal', async () => {
  const { server, navigate } = await openSingleSignOn()
  const authorizationUrl = await openAndDismissBrowser()

  await navigate(getDeepLinkPath(server.authorizeSso(authorizationUrl)))

  await waitForPathname('/onboarding')
})

test('the deep link signs the user in after the app process has ended', async () => {
  const { server, restart } = await openSingleSignOn()
  const authorizationUrl = await openAndDismissBrowser()

  await restart({ url: getDeepLinkPath(server.authorizeSso(authorizationUrl)) })

  await waitForPathname('/onboarding')
})

test('a redirect that arrives as both result and deep link is exchanged once', async () => {
  const { server, navigate } = await openSingleSignOn()
  const exchangeRelease = createDeferred()
  server.addFault('POST /auth/sso/verify', faults.holdRequest(exchangeRelease.promise))
  fakeWebBrowser.onAuthSession = async (url) => ({ type: 'success', url: server.authorizeSso(url) })
  await pressButton('Continue')
  await screen.findByText('Signing you in…')

  await navigate(getDeepLinkPath(server.authorizeSso(fakeWebBrowser.openedUrls[0])))
  exchangeRelease.resolve()

  await waitForPathname('/onboarding')
  expect(server.listCalls('POST /auth/sso/verify')).toHaveLength(1)
})

test('closing the browser returns to the form without an error', async () => {
  await openSingleSignOn()

  await openAndDismissBrowser()

  expect(screen.getByLabelText('Work email')).toHaveDisplayValue(WORK_EMAIL)
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen()
})

test('a domain without a provider shows the reason', async () => {
  await openSingleSignOn('maya@example.com')

  await pressButton('Continue')

  expect(await screen.findByText(/Company sign-on isn’t set up for this email/)).toBeOnTheScreen()
})

test.each([
  ['error=sso_cancelled', 'Sign-on was cancelled'],
  ['error=sso_foreign_domain', 'That account isn’t from your company'],
  ['error=sso_unverified_email', 'Your work email isn’t verified'],
  ['code=spent', 'Sign-on timed out']
])('a redirect with %s shows "%s"', async (query, expectedTitle) => {
  await openSingleSignOn()
  fakeWebBrowser.onAuthSession = async () => ({ type: 'success', url: `sitereel://sso?${query}` })

  await pressButton('Continue')

  expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen()
})
