import { act, screen } from '@testing-library/react-native'
import { fakeNetwork } from '../../../../test-support/expo/network.js'
import { fakeSharing } from '../../../../test-support/expo/sharing.js'
import { pressButton, pressSheetButton, waitForPathname } from '../../../../test-support/interactions.js'
import { FAILED_FIELDS, pressReportRow, renderAppWithReports, renderUnsentReport } from '../../../../test-support/renderReports.js'

test('plays the video from the phone', async () => {
  const { item } = await renderUnsentReport('draft', FAILED_FIELDS)

  const videoView = await screen.findByTestId('video-view')

  expect(videoView.props.player.source).toBe(item.file.uri)
})

test('shows the recipients, the location and the video size', async () => {
  await renderUnsentReport('draft', { state: 'draft', lat: 53.8126, lng: -1.57044, accuracyM: 8.2 })

  expect(await screen.findByText('Priya Shah, Tom Reeve')).toBeOnTheScreen()
  expect(screen.getByText('53.81260, −1.57044 (±8 m)')).toBeOnTheScreen()
  expect(screen.getByText('High Quality · 2 MB')).toBeOnTheScreen()
})

test('a failed draft says how often and when it was tried', async () => {
  await renderUnsentReport('draft', FAILED_FIELDS)

  expect(screen.getByText('Tried 5 times, last at 09:17.')).toBeOnTheScreen()
})

test.each([
  ['Retry', FAILED_FIELDS],
  ['Send report', { state: 'draft' }]
])('%s opens Sending and publishes the report', async (buttonName, fields) => {
  await renderUnsentReport('draft', fields)

  await pressButton(buttonName)

  expect(await screen.findByText('Report sent')).toBeOnTheScreen()
})

test('Save video passes the file of a failed draft to the share sheet', async () => {
  const { item } = await renderUnsentReport('draft', FAILED_FIELDS)

  await pressButton('Save video')

  expect(fakeSharing.sharedUris).toEqual([item.file.uri])
})

test('a queued report offers Retry and Delete draft', async () => {
  fakeNetwork.setConnected(false)

  await renderUnsentReport('draft')

  expect(screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel))
    .toEqual(['Back', 'Retry', 'Delete draft'])
})

test('Keep draft leaves the video on the phone', async () => {
  const { item } = await renderUnsentReport('draft', FAILED_FIELDS)
  await pressButton('Delete draft')

  await pressButton('Keep draft')

  expect(item.file.exists).toBe(true)
})

test('a confirmed Delete draft removes the video and returns to Reports', async () => {
  const { items } = await renderAppWithReports({ url: '/reports', unsent: [FAILED_FIELDS] })
  await pressReportRow('Mill Lane')
  await pressButton('Delete draft')

  await pressSheetButton('Delete draft')

  await waitForPathname('/reports')
  expect(items[0].file.exists).toBe(false)
})

test('Delete draft says so when the server has already accepted the report', async () => {
  const { server, account, item } = await renderUnsentReport('draft', FAILED_FIELDS)
  server.addReport(account.id, { id: item.reportId })
  await pressButton('Delete draft')

  await pressSheetButton('Delete draft')

  expect(await screen.findByText('Already sent')).toBeOnTheScreen()
})

test('a draft that publishes while it is open leads to its report', async () => {
  fakeNetwork.setConnected(false)
  const { item } = await renderUnsentReport('draft')
  await act(() => fakeNetwork.setConnected(true))

  await pressButton('View report')

  await waitForPathname(`/report/${item.reportId}`)
})
