import { screen, waitFor } from '@testing-library/react-native'
import { faults } from '../../../../test-support/fakeServer/index.js'
import { TOM } from '../../../../test-support/fixtures.js'
import { fillField, pressButton, pressSheetButton } from '../../../../test-support/interactions.js'
import { renderSignedInApp } from '../../../../test-support/renderApp.js'

async function openForm () {
  const app = await renderSignedInApp({ url: '/recipients', recipients: [TOM] })
  await pressButton(/Tom Reeve/)
  return app
}

test('an edit changes one field and keeps the others', async () => {
  const { server, account } = await openForm()
  await fillField('Name', 'Thomas Reeve')

  await pressButton('Save recipient')

  await waitFor(() => expect(server.listRecipients(account.id)).toMatchObject([{ ...TOM, name: 'Thomas Reeve' }]))
})

test('a confirmed deletion removes the recipient from the server', async () => {
  const { server, account } = await openForm()

  await pressButton('Delete recipient')
  await pressSheetButton('Delete recipient')

  await waitFor(() => expect(server.listRecipients(account.id)).toEqual([]))
})

test('an edit that the server refuses is marked in the list', async () => {
  const { server } = await openForm()
  server.addFault('PUT /recipients/:id', faults.respondWithError('validation_failed'))
  await fillField('Name', 'Thomas Reeve')

  await pressButton('Save recipient')

  expect(await screen.findByText(/Some details weren’t accepted/)).toBeOnTheScreen()
})
