import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { fakeContacts } from '../../../../test-support/expo/contacts.js'
import { fakeNetwork } from '../../../../test-support/expo/network.js'
import { fillField, openTab, pressButton, waitForPathname } from '../../../../test-support/interactions.js'
import { renderSignedInApp } from '../../../../test-support/renderApp.js'

async function openForm () {
  const app = await renderSignedInApp({ url: '/recipients' })
  await pressButton('Add recipient')
  await fillField('Name', 'Helen Marsh')
  return app
}

function expectServerRecipient ({ server, account }, fields) {
  return waitFor(() => expect(server.listRecipients(account.id)).toMatchObject([fields]))
}

test('acceptance check 2: a new default recipient is preselected on Capture', async () => {
  await openForm()
  await fillField('Email', 'helen@example.com')
  await fireEvent.press(screen.getByRole('switch', { name: 'Default recipient' }))

  await pressButton('Save recipient')
  await openTab('Capture')

  expect(await screen.findByRole('button', { name: 'Remove Helen Marsh' })).toBeOnTheScreen()
})

test.each([
  ['07400 123456', '+447400123456'],
  ['+44 (0)7400 123456', '+447400123456'],
  ['0044 7400 123456', '+447400123456'],
  ['+34 612 34 56 78', '+34612345678']
])('the number "%s" is stored as %s', async (text, phone) => {
  const app = await openForm()
  await fillField('Mobile number', text)

  await pressButton('Save recipient')

  await expectServerRecipient(app, { phone })
})

test('an address pasted from a mail header is stored alone', async () => {
  const app = await openForm()
  await fillField('Email', 'Helen Marsh <Helen@Example.com>')

  await pressButton('Save recipient')

  await expectServerRecipient(app, { email: 'helen@example.com' })
})

test.each([
  ['Mobile number', '+91', 'This number is too short.'],
  ['Email', 'helen@example', 'Enter a full email, like name@example.com.'],
  ['Email', '', 'Add a phone number or an email.']
])('%s "%s" gets the error "%s"', async (label, text, message) => {
  await openForm()
  await fillField(label, text)

  await pressButton('Save recipient')

  expect(await screen.findByText(message)).toBeOnTheScreen()
})

test('a recipient added offline reaches the server when the network returns', async () => {
  const app = await openForm()
  await fillField('Email', 'helen@example.com')
  await act(() => fakeNetwork.setConnected(false))
  await pressButton('Save recipient')
  await waitForPathname('/recipients')

  await act(() => fakeNetwork.setConnected(true))

  await expectServerRecipient(app, { name: 'Helen Marsh' })
})

test('closing the form with typed text asks first', async () => {
  const app = await openForm()

  await pressButton('Close')

  expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen()
  expect(app.getPathname()).toBe('/recipient/new')
})

test('a picked contact gives its mobile number rather than its first one', async () => {
  const phones = [{ label: 'home', number: '0113 496 0000' }, { label: 'mobile', number: '07400 123456' }]
  fakeContacts.pickedContact = { fullName: 'Dan Whitlock', emails: [], phones }
  const app = await openForm()

  await pressButton('Choose from contacts')
  await screen.findByDisplayValue('Dan Whitlock')
  await pressButton('Save recipient')

  await expectServerRecipient(app, { name: 'Dan Whitlock', phone: '+447400123456' })
})

test('a denied contacts permission is explained', async () => {
  fakeContacts.isPermissionGranted = false
  await openForm()

  await pressButton('Choose from contacts')

  expect(await screen.findByText('Sitereel can’t open your contacts')).toBeOnTheScreen()
})
