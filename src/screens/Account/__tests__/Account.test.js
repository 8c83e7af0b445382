import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { fakeNetwork } from '../../../../test-support/expo/network.js'
import { faults } from '../../../../test-support/fakeServer/index.js'
import { PRIYA } from '../../../../test-support/fixtures.js'
import { fillField, openTab, pressButton, waitForPathname } from '../../../../test-support/interactions.js'
import { recordReport } from '../../../../test-support/recordReport.js'
import { renderSignedInApp } from '../../../../test-support/renderApp.js'
import { tokenStore } from '../../../adapters/tokenStore.js'
import { videoFiles } from '../../../adapters/videoFiles.js'
import { createQueueStore } from '../../../database/index.js'
import { openAppDatabase } from '../../../session/appDatabase.js'

async function renderWithQueuedReport () {
  const app = await renderSignedInApp({ recipients: [PRIYA] })
  await screen.findByRole('button', { name: 'Remove Priya Shah' })
  await act(() => fakeNetwork.setConnected(false))
  const reportId = await recordReport()
  await pressButton('Go to Reports')
  await openTab('Account')
  return { ...app, item: await createQueueStore(await openAppDatabase(), app.account.id).getItem(reportId) }
}

async function closeAccount () {
  await pressButton(/Close account/)
  await fillField('Type CLOSE to confirm', 'close ')
  await pressButton('Close my account')
}

async function listAllRows () {
  const database = await openAppDatabase()
  const tables = await database.getAllAsync("select name from sqlite_master where type = 'table'")
  return (await Promise.all(tables.map(({ name }) => database.getAllAsync(`select * from ${name}`)))).flat()
}

test('the chosen appearance survives a restart', async () => {
  const app = await renderSignedInApp({ url: '/account' })
  await fireEvent.press(screen.getByRole('radio', { name: 'Dark' }))

  await app.restart({ url: '/account' })

  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked()
})

test('signing out revokes the token and removes it from the phone', async () => {
  const { server } = await renderSignedInApp({ url: '/account' })

  await pressButton(/Sign out/)
  await pressButton('Yes, sign out')

  await waitFor(() => expect(server.listCalls('POST /auth/sign-out')).toHaveLength(1))
  expect(await tokenStore.getCredentials()).toBeNull()
})

test('the sign-out question counts the unsent reports', async () => {
  await renderWithQueuedReport()

  await pressButton(/Sign out/)

  expect(await screen.findByText('1 report not sent yet')).toBeOnTheScreen()
})

test('account closure is disabled until the confirmation word is typed', async () => {
  await renderSignedInApp({ url: '/account' })

  await pressButton(/Close account/)

  expect(await screen.findByRole('button', { name: 'Close my account' })).toBeDisabled()
})

test('account closure removes every local row and video of the user', async () => {
  const { item } = await renderWithQueuedReport()

  await closeAccount()
  await screen.findByText('Your account is closed')

  expect(await listAllRows()).toEqual([])
  expect(await videoFiles.getSize(item.localFileUri)).toBeNull()
})

test('a closure that the server fails keeps the user signed in', async () => {
  const { server } = await renderSignedInApp({ url: '/account' })
  server.addFault('DELETE /me', faults.respondWithError('service_unavailable'))

  await closeAccount()

  expect(await screen.findByText('The server had a problem')).toBeOnTheScreen()
  await waitForPathname('/account')
})
