import { screen, waitFor } from '@testing-library/react-native'
import { faults } from '../../../../test-support/fakeServer/index.js'
import { fillField, openTab, pressButton, waitForPathname } from '../../../../test-support/interactions.js'
import { renderSignedInApp, renderSignedOutApp } from '../../../../test-support/renderApp.js'

const MISSING_CONTACT_MESSAGE = 'Add a phone number or an email.'

const renderOnboarding = () => renderSignedInApp({ profile: { name: '', phone: null, companyName: null } })

test('acceptance check 1: a saved profile opens Capture, and Reports shows the empty state', async () => {
  const { server } = await renderSignedOutApp()
  await fillField('Email', 'maya@example.com')
  await pressButton('Email me a code')
  await waitForPathname('/code')
  await fillField('Sign-in code', server.getSignInCode('maya@example.com'))

  await fillField('Your name', 'Maya Okafor')
  await pressButton('Save and continue')

  expect(await screen.findByRole('tab', { name: 'Capture', selected: true })).toBeOnTheScreen()
  await openTab('Reports')
  expect(await screen.findByText('No reports yet – tap record on Capture.')).toBeOnTheScreen()
})

test('a phone number alone is a sufficient contact detail', async () => {
  const { server, account } = await renderOnboarding()
  await fillField('Your name', ' Maya Okafor ')
  await fillField('Phone', '07700 900142')
  await fillField('Email', '')

  await pressButton('Save and continue')

  await waitForPathname('/')
  expect(server.getUser(account.id)).toMatchObject({ name: 'Maya Okafor', phone: '+447700900142', email: null })
})

test('an empty form asks for a name and a contact detail', async () => {
  await renderOnboarding()
  await fillField('Email', '')

  await pressButton('Save and continue')

  expect(await screen.findByText('Enter your name.')).toBeOnTheScreen()
  expect(screen.getByText(MISSING_CONTACT_MESSAGE)).toBeOnTheScreen()
})

test('a phone number clears the missing contact error', async () => {
  await renderOnboarding()
  await fillField('Email', '')
  await pressButton('Save and continue')
  await screen.findByText(MISSING_CONTACT_MESSAGE)

  await fillField('Phone', '07700 900142')

  await waitFor(() => expect(screen.queryByText(MISSING_CONTACT_MESSAGE)).not.toBeOnTheScreen())
})

test('a failed save shows the reason and keeps the typed text', async () => {
  const { server } = await renderOnboarding()
  server.addFault('PUT /me', faults.dropRequest())
  await fillField('Your name', 'Maya Okafor')

  await pressButton('Save and continue')

  expect(await screen.findByText('Can’t reach the server')).toBeOnTheScreen()
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Maya Okafor')
})

test('Use a different account returns to Sign in', async () => {
  await renderOnboarding()

  await pressButton('Use a different account')

  await waitForPathname('/sign-in')
})
