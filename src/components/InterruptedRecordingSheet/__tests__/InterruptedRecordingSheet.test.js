import { act, screen, waitFor } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { fakeCamera } from '../../../../test-support/expo/camera.js'
import { Directory, Paths } from '../../../../test-support/expo/fileSystem.js'
import { fakeKeepAwake } from '../../../../test-support/expo/keepAwake.js'
import { PRIYA } from '../../../../test-support/fixtures.js'
import { openTab, pressButton } from '../../../../test-support/interactions.js'
import { fakeAppState } from '../../../../test-support/reactNative/appState.js'
import { startRecording } from '../../../../test-support/recordReport.js'
import { renderSignedInApp } from '../../../../test-support/renderApp.js'
import { allowConsoleErrors } from '../../../../test-support/setup/consoleGuard.js'

const listSavedVideos = () => new Directory(Paths.document, 'videos').list()

async function renderRecordingApp () {
  const app = await renderSignedInApp({ recipients: [PRIYA] })
  await startRecording({ jobName: 'Kiln Court', durationS: 12 })
  return app
}

async function leaveAppAndReturn () {
  await act(() => fakeAppState.setState(Platform.OS === 'ios' ? 'inactive' : 'background'))
  await act(() => fakeAppState.setState('active'))
}

async function renderInterruptedApp () {
  const app = await renderRecordingApp()
  await leaveAppAndReturn()
  await screen.findByText('Recording interrupted')
  return app
}

test.each([
  ['resolves', 'resolve'],
  ['rejects', 'reject'],
  ['never settles', 'hang']
])('leaving the foreground keeps the footage and ends keep-awake when recordAsync %s', async (title, endOutcome) => {
  allowConsoleErrors()
  fakeCamera.endOutcome = endOutcome
  await renderRecordingApp()

  await leaveAppAndReturn()

  expect(await screen.findByText('Recording interrupted')).toBeOnTheScreen()
  expect(listSavedVideos()).toHaveLength(1)
  await waitFor(() => expect(fakeKeepAwake.isAwake()).toBe(false))
})

test('an interruption that leaves no footage says so', async () => {
  allowConsoleErrors()
  Object.assign(fakeCamera, { endOutcome: 'reject', muxerBehavior: 'lateFile' })
  await renderRecordingApp()

  await leaveAppAndReturn()

  expect(await screen.findByText('Nothing was recorded')).toBeOnTheScreen()
})

test('a camera that stops by itself asks before sending', async () => {
  const { server } = await renderRecordingApp()

  await act(() => fakeCamera.endRecording())

  expect(await screen.findByText('Recording interrupted')).toBeOnTheScreen()
  expect(server.listCalls('POST /reports/:id/complete')).toEqual([])
})

test('a link that opens another screen asks before sending', async () => {
  const { navigate } = await renderRecordingApp()

  await navigate('/subscription')

  expect(await screen.findByText('Recording interrupted')).toBeOnTheScreen()
})

test('a recordAsync that rejects after Stop asks before sending', async () => {
  allowConsoleErrors()
  fakeCamera.endOutcome = 'reject'
  await renderRecordingApp()

  await pressButton('Stop and send')

  expect(await screen.findByText('Recording interrupted')).toBeOnTheScreen()
})

test('a recording cut off by a killed app is offered at the next launch', async () => {
  fakeCamera.endOutcome = 'hang'
  const { restart } = await renderRecordingApp()
  await screen.findByText(/^00:(?!00).* already uploaded$/)

  await restart()

  expect(await screen.findByText('Recording interrupted')).toBeOnTheScreen()
})

test('Send publishes the footage and opens Sending', async () => {
  const { server, account, getPathname } = await renderInterruptedApp()

  await pressButton('Send')

  await waitFor(() => expect(server.listReports(account.id)).toMatchObject([{ state: 'published', durationS: 12 }]))
  expect(getPathname()).toMatch(/^\/sending\//)
})

test('Delete draft deletes the footage after a confirmation', async () => {
  await renderInterruptedApp()

  await pressButton('Delete draft')
  await screen.findByText('Delete this draft?')
  await pressButton('Delete draft')

  await waitFor(() => expect(listSavedVideos()).toEqual([]))
})

test('the footage can be watched before deciding', async () => {
  await renderInterruptedApp()

  await pressButton(/For Priya/)

  expect(await screen.findByTestId('video-view')).toBeOnTheScreen()
})

test('closing the sheet keeps a draft in Reports', async () => {
  await renderInterruptedApp()

  await pressButton('Close')

  await openTab('Reports')
  expect(await screen.findByText('Only on this phone')).toBeOnTheScreen()
})
