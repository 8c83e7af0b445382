import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { PRIYA, TOM } from '../../../../test-support/fixtures.js'
import { fillField, pressButton } from '../../../../test-support/interactions.js'
import { renderSignedInApp } from '../../../../test-support/renderApp.js'

function createCustomers (count, fields) {
  return Array.from({ length: count }, (_, index) => (
    { name: `Customer ${index}`, email: `customer${index}@example.com`, ...fields }
  ))
}

async function openPicker (recipients = [PRIYA, { ...TOM, isDefault: false }]) {
  await renderSignedInApp({ recipients })
  await screen.findAllByLabelText(/^Remove /)
  await pressButton('Add recipient')
  await screen.findByText('Send to')
}

async function addRecipient (name, email) {
  await pressButton('New recipient')
  await waitFor(() => expect(screen.queryByText('Send to', { includeHiddenElements: true })).toBeNull())
  await fillField('Name', name)
  await fillField('Email', email)
  await pressButton('Save recipient')
}

const getOption = (name) => screen.getByRole('checkbox', { name })

test('each row shows the addresses that will be alerted', async () => {
  await openPicker()

  expect(getOption(/Tom Reeve/)).toHaveTextContent(/tom@example\.com.*\+44 7700 900318/)
})

test('Done applies the selection', async () => {
  await openPicker()

  await fireEvent.press(getOption(/Tom Reeve/))
  await pressButton('Done · 2 selected')

  expect(await screen.findByRole('button', { name: 'Remove Tom Reeve' })).toBeOnTheScreen()
})

test('Close discards the selection', async () => {
  await openPicker()
  await fireEvent.press(getOption(/Tom Reeve/))

  await pressButton('Close')

  await waitFor(() => expect(screen.queryByText('Send to')).toBeNull())
  await pressButton('Add recipient')
  expect(await screen.findByRole('checkbox', { name: /Tom Reeve/ })).not.toBeChecked()
})

test('a search filters the rows and keeps the selection', async () => {
  await openPicker()

  await fillField('Search recipients', '07700 900')

  expect(screen.getByRole('checkbox')).toHaveTextContent(/Tom Reeve/)
  expect(screen.getByText('Done · 1 selected')).toBeOnTheScreen()
})

test('the first match of a search is the first row', async () => {
  await openPicker()

  await fillField('Search recipients', 'Tom')

  expect(screen.queryByRole('button', { name: 'New recipient' })).toBeNull()
})

test('the search field opts out of the full-screen editor, which would hide the matches', async () => {
  await openPicker()

  expect(screen.getByLabelText('Search recipients')).toHaveProp('disableFullscreenUI', true)
})

test('a search without a match says so', async () => {
  await openPicker()

  await fillField('Search recipients', 'Harbour')

  expect(screen.getByText('Nothing for “Harbour”')).toBeOnTheScreen()
})

test('each new recipient is selected on return to the picker', async () => {
  await openPicker()

  await addRecipient('Dan Whitlock', 'dan@example.com')
  await addRecipient('Helen Marsh', 'helen@example.com')

  expect(await screen.findByRole('checkbox', { name: /Helen Marsh/ })).toBeChecked()
  expect(getOption(/Dan Whitlock/)).toBeChecked()
})

test('the 51st recipient is refused with a message', async () => {
  await openPicker([...createCustomers(50, { isDefault: true }), { ...TOM, isDefault: false }])
  await fillField('Search recipients', 'Reeve')

  await fireEvent.press(getOption(/Tom Reeve/))

  expect(await screen.findByText('A report can go to 50 people at most.')).toBeOnTheScreen()
  expect(getOption(/Tom Reeve/)).not.toBeChecked()
})

test('a long list renders only its first rows', async () => {
  await openPicker([PRIYA, ...createCustomers(300, { isDefault: false })])

  expect(screen.getAllByRole('checkbox').length).toBeLessThan(50)
})
