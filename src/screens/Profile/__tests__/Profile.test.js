import { screen } from '@testing-library/react-native'
import { fillField, pressButton, waitForPathname } from '../../../../test-support/interactions.js'
import { renderSignedInApp } from '../../../../test-support/renderApp.js'

async function openProfile () {
  const app = await renderSignedInApp({ url: '/account' })
  await pressButton(/Maya Okafor/)
  return app
}

test('a saved name shows on Account', async () => {
  await openProfile()
  await fillField('Your name', 'Maya Reeve')

  await pressButton('Save profile')

  expect(await screen.findByRole('button', { name: /Maya Reeve/ })).toBeOnTheScreen()
})

test('Back leaves an unchanged form without a question', async () => {
  await openProfile()

  await pressButton('Back')

  await waitForPathname('/account')
})

test('Keep editing retains the typed text', async () => {
  await openProfile()
  await fillField('Your name', 'Maya Reeve')

  await pressButton('Back')
  await pressButton('Keep editing')

  expect(await screen.findByLabelText('Your name')).toHaveDisplayValue('Maya Reeve')
})

test('Discard changes leaves without saving', async () => {
  const { server } = await openProfile()
  await fillField('Your name', 'Maya Reeve')

  await pressButton('Back')
  await pressButton('Discard changes')

  await waitForPathname('/account')
  expect(server.listCalls('PUT /me')).toEqual([])
})

test('a 401 returns to Sign in despite unsaved changes', async () => {
  const { server, account } = await openProfile()
  await fillField('Your name', 'Maya Reeve')
  server.revokeTokens(account.id)

  await pressButton('Save profile')

  expect(await screen.findByRole('button', { name: 'Email me a code' })).toBeOnTheScreen()
})
