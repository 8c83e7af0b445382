import { pressButton, waitForPathname } from '../../../../test-support/interactions.js'
import { renderSignedInApp, renderSignedOutApp } from '../../../../test-support/renderApp.js'

test('an unknown route leads a signed-in user to Capture', async () => {
  await renderSignedInApp({ url: '/unknown' })

  await pressButton('Back to Sitereel')

  await waitForPathname('/')
})

test('an unknown route leads a signed-out user to Sign in', async () => {
  await renderSignedOutApp({ url: '/unknown' })

  await pressButton('Back to Sitereel')

  await waitForPathname('/sign-in')
})
