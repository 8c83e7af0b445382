import { screen, waitFor } from '@testing-library/react-native'
import { faults } from '../../../../test-support/fakeServer/index.js'
import { openTab, pressButton, waitForPathname } from '../../../../test-support/interactions.js'
import { FAILED_FIELDS, renderAppWithReports } from '../../../../test-support/renderReports.js'

const holdUploads = ({ server }) => server.addFault('POST /reports', faults.holdRequest())

test.each(['Capture', 'Reports', 'Recipients'])('follows the user to the %s tab', async (tabName) => {
  await renderAppWithReports({ url: '/account', unsent: [{}], arrange: holdUploads })

  await openTab(tabName)

  expect(await screen.findByText('Sending · Mill Lane')).toBeOnTheScreen()
})

test('counts the reports that wait for their turn', async () => {
  await renderAppWithReports({ url: '/account', unsent: [{}, {}], arrange: holdUploads })

  expect(await screen.findByText('Sending 1 of 2 · Mill Lane')).toBeOnTheScreen()
})

test('opens Sending', async () => {
  const { items } = await renderAppWithReports({ url: '/account', unsent: [{}], arrange: holdUploads })

  await pressButton(/^Sending · Mill Lane/)

  await waitForPathname(`/sending/${items[0].reportId}`)
})

test('stays for a failed report after another one is published', async () => {
  const { items } = await renderAppWithReports({ url: '/account', unsent: [FAILED_FIELDS, {}] })

  await waitFor(() => expect(items[1].file.exists).toBe(false))

  expect(await screen.findByText('A report didn’t send')).toBeOnTheScreen()
})

test('Retry sends every failed report, and hides the banner', async () => {
  const { server, account } = await renderAppWithReports({ url: '/account', unsent: [FAILED_FIELDS, FAILED_FIELDS] })

  await pressButton('Retry failed reports')

  await waitFor(() => expect(server.listReports(account.id)).toMatchObject(Array(2).fill({ state: 'published' })))
  await waitFor(() => expect(screen.queryByText(/Mill Lane/)).toBeNull())
})

test('offers no Retry for a report whose video is missing', async () => {
  await renderAppWithReports({ url: '/account', unsent: [{ ...FAILED_FIELDS, lastError: 'file_missing' }] })

  await screen.findByText('A report didn’t send')

  expect(screen.queryByRole('button', { name: 'Retry failed reports' })).toBeNull()
})
