import { screen } from '@testing-library/react-native'
import { fakeContacts } from '../../../../test-support/expo/contacts.js'
import { PRIYA, TOM } from '../../../../test-support/fixtures.js'
import { fillField, pressButton } from '../../../../test-support/interactions.js'
import { renderSignedInApp } from '../../../../test-support/renderApp.js'

async function renderList () {
  await renderSignedInApp({ url: '/recipients', recipients: [{ ...PRIYA, isDefault: false }, TOM] })
  await screen.findByText('Tom Reeve')
}

test('default recipients are listed before the others', async () => {
  await renderList()

  const names = screen.getAllByText(/Priya Shah|Tom Reeve/).map((text) => text.props.children)

  expect(names).toEqual(['Tom Reeve', 'Priya Shah'])
})

test.each(['reeve', 'TOM@', '07700 900 3'])('a search for "%s" finds only Tom', async (query) => {
  await renderList()

  await fillField('Search recipients', query)

  expect(screen.getByText('Tom Reeve')).toBeOnTheScreen()
  expect(screen.queryByText('Priya Shah')).not.toBeOnTheScreen()
})

test('Clear search restores the list after a search without results', async () => {
  await renderList()
  await fillField('Search recipients', 'Harbour')

  await pressButton('Clear search')

  expect(screen.getByText('Priya Shah')).toBeOnTheScreen()
})

test('a recipient added during a search is listed', async () => {
  await renderList()
  await fillField('Search recipients', 'Harbour')
  await pressButton('Add recipient')
  await fillField('Name', 'Helen Marsh')
  await fillField('Email', 'helen@example.com')

  await pressButton('Save recipient')

  expect(await screen.findByRole('button', { name: /Helen Marsh/ })).toBeOnTheScreen()
})

test('Choose from contacts on the empty state opens a filled form', async () => {
  fakeContacts.pickedContact = { fullName: 'Helen Marsh', emails: [{ address: 'helen+site@example.com' }], phones: [] }
  await renderSignedInApp({ url: '/recipients' })

  await pressButton('Choose from contacts')

  expect(await screen.findByLabelText('Email')).toHaveDisplayValue('helen+site@example.com')
})
