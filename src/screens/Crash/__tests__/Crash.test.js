import { screen } from '@testing-library/react-native'
import { pressButton } from '../../../../test-support/interactions.js'
import { renderSignedInApp } from '../../../../test-support/renderApp.js'
import { allowConsoleErrors } from '../../../../test-support/setup/consoleGuard.js'
import { tokenStore } from '../../../adapters/tokenStore.js'

async function renderCrashedApp () {
  allowConsoleErrors()
  jest.spyOn(tokenStore, 'getCredentials').mockRejectedValueOnce(new Error('keychain is unavailable'))
  await renderSignedInApp()
}

test('a startup error shows the crash screen with its message', async () => {
  await renderCrashedApp()

  expect(await screen.findByRole('heading', { name: 'Sitereel hit a problem' })).toBeOnTheScreen()
  expect(screen.getByText('For support: keychain is unavailable')).toBeOnTheScreen()
})

test('Try again restarts the app with the user still signed in', async () => {
  await renderCrashedApp()

  await pressButton('Try again')

  expect(await screen.findByRole('tab', { name: 'Capture' })).toBeOnTheScreen()
})
