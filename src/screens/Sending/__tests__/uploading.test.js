import { act, screen, waitFor } from '@testing-library/react-native'
import { AccessibilityInfo, Platform } from 'react-native'
import { fakeClipboard } from '../../../../test-support/expo/clipboard.js'
import { fakeHaptics } from '../../../../test-support/expo/haptics.js'
import { fakeKeepAwake } from '../../../../test-support/expo/keepAwake.js'
import { fakeNetwork } from '../../../../test-support/expo/network.js'
import { faults } from '../../../../test-support/fakeServer/index.js'
import { pressButton, waitForPathname } from '../../../../test-support/interactions.js'
import { renderUnsentReport } from '../../../../test-support/renderReports.js'

async function renderRunningUpload () {
  const app = await renderUnsentReport('sending', {}, ({ server }) => {
    server.addFault('PUT /reports/:id/file', faults.holdRequest())
  })
  await screen.findByRole('button', { name: 'Copy link' })
  return app
}

async function renderProcessingReport () {
  const app = await renderUnsentReport('sending', {}, ({ server }) => server.pausePublishing())
  await screen.findByLabelText('Sealing the report page, in progress')
  return app
}

test('shows the four steps with the upload in progress', async () => {
  await renderRunningUpload()

  expect(screen.getByLabelText('Saved on this phone, done')).toBeOnTheScreen()
  expect(screen.getByLabelText('Uploading video, in progress')).toBeOnTheScreen()
  expect(screen.getByLabelText('Sealing the report page, not started')).toBeOnTheScreen()
  expect(await screen.findByLabelText('Alerting Priya and Tom, not started')).toBeOnTheScreen()
})

test('a resumed upload shows the amount that the server already has', async () => {
  await renderUnsentReport('sending', { segmentsUploaded: 1 }, ({ server }) => {
    server.addFault('POST /reports', faults.holdRequest())
  })

  expect(await screen.findByText('1 of 2 MB')).toBeOnTheScreen()
  expect(screen.getByRole('progressbar', { name: 'Upload progress' })).toHaveAccessibilityValue({ now: 50 })
})

test('the share link can be copied before the upload ends', async () => {
  const { server, item } = await renderRunningUpload()

  await pressButton('Copy link')

  expect(fakeClipboard.text).toBe(server.getReport(item.reportId).shareUrl)
})

test('only Android says that leaving the app pauses the upload', async () => {
  await renderRunningUpload()

  expect(screen.queryAllByText(/leaving the app pauses the upload/)).toHaveLength(Platform.OS === 'android' ? 1 : 0)
})

test('keeps the screen awake until the report is published', async () => {
  const { server } = await renderProcessingReport()
  expect(fakeKeepAwake.isAwake()).toBe(true)

  server.resumePublishing()

  await waitFor(() => expect(fakeKeepAwake.isAwake()).toBe(false))
})

test('publication is announced, with a success haptic', async () => {
  await renderUnsentReport('sending')

  await waitFor(() => expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Report sent'))
  expect(fakeHaptics.events).toEqual(['notification:success'])
})

test('Cancel sending deletes the upload and keeps the video as a draft', async () => {
  const { server, item } = await renderRunningUpload()

  await pressButton('Cancel sending')

  await screen.findByText('Sending cancelled')
  await waitForPathname(`/draft/${item.reportId}`)
  expect(server.getReport(item.reportId)).toBeUndefined()
  expect(item.file.exists).toBe(true)
})

test('Cancel sending warns that the link no longer works', async () => {
  await renderRunningUpload()

  await pressButton('Cancel sending')

  expect(await screen.findByText('Its link no longer works.')).toBeOnTheScreen()
})

test('Cancel sending says so when the server has already accepted the report', async () => {
  const { server } = await renderRunningUpload()
  server.addFault('DELETE /reports/:id', faults.respondWithError('report_immutable'))

  await pressButton('Cancel sending')

  expect(await screen.findByText('Too late to cancel')).toBeOnTheScreen()
})

test('a processing report cannot be cancelled', async () => {
  await renderProcessingReport()

  expect(screen.queryByRole('button', { name: 'Cancel sending' })).toBeNull()
})

test('losing the network during the upload shows the offline state', async () => {
  await renderRunningUpload()

  await act(() => fakeNetwork.setConnected(false))

  expect(screen.getByText('Saved – will send when connected')).toBeOnTheScreen()
})

test('Record another opens Capture', async () => {
  await renderRunningUpload()

  await pressButton('Record another')

  await waitForPathname('/')
})
