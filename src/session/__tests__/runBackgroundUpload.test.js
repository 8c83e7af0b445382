import { act, screen } from '@testing-library/react-native'
import { BackgroundTaskResult, fakeBackgroundTask } from '../../../test-support/expo/backgroundTask.js'
import { fakeNetwork } from '../../../test-support/expo/network.js'
import { fakeSecureStore } from '../../../test-support/expo/secureStore.js'
import { PRIYA } from '../../../test-support/fixtures.js'
import { fakeAppState } from '../../../test-support/reactNative/appState.js'
import { recordReport } from '../../../test-support/recordReport.js'
import { renderSignedInApp, renderSignedOutApp } from '../../../test-support/renderApp.js'

test('the task is registered with the shortest interval that the platforms allow', async () => {
  await renderSignedOutApp()

  expect(fakeBackgroundTask.getRegistrations()).toMatchObject([{ minimumInterval: 15 }])
})

test('the task sends a queued report on a locked phone with no component mounted', async () => {
  const { server } = await renderSignedInApp({ recipients: [PRIYA] })
  await screen.findByRole('button', { name: 'Remove Priya Shah' })
  await act(() => fakeNetwork.setConnected(false))
  const reportId = await recordReport()
  await screen.unmount()
  fakeAppState.setState('background')
  fakeSecureStore.setLocked(true)
  fakeNetwork.setConnected(true)

  await fakeBackgroundTask.runTasks()

  expect(server.getReport(reportId).state).toBe('published')
})

test('the task makes no request when nobody is signed in', async () => {
  const { server } = await renderSignedOutApp()

  const results = await fakeBackgroundTask.runTasks()

  expect(results).toEqual([BackgroundTaskResult.Success])
  expect(server.calls).toEqual([])
})
