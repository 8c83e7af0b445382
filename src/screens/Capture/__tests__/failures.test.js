import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { fakeCamera } from '../../../../test-support/expo/camera.js'
import { PRIYA } from '../../../../test-support/fixtures.js'
import { pressButton } from '../../../../test-support/interactions.js'
import { pressRecord, startRecording } from '../../../../test-support/recordReport.js'
import { renderSignedInApp } from '../../../../test-support/renderApp.js'
import { allowConsoleErrors } from '../../../../test-support/setup/consoleGuard.js'

test('a recordAsync that resolves undefined is reported as not started', async () => {
  fakeCamera.isNativeViewMissing = true
  await renderSignedInApp({ recipients: [PRIYA] })

  await pressRecord()

  expect(await screen.findByText('The recording didn’t start')).toBeOnTheScreen()
})

test('after a rejected start, the next recording runs on a new camera with the same job name', async () => {
  allowConsoleErrors()
  await renderSignedInApp({ recipients: [PRIYA] })
  await startRecording({ jobName: 'Kiln Court', durationS: 0 })
  fakeCamera.recording.end('reject')
  await pressButton('OK')

  await startRecording()

  expect(fakeCamera.mountCount).toBe(2)
  expect(screen.getByText('Kiln Court')).toBeOnTheScreen()
})

test('a camera that fails to open can be opened again', async () => {
  allowConsoleErrors()
  fakeCamera.mountOutcome = 'error'
  await renderSignedInApp()
  await screen.findByText('The camera didn’t open')

  fakeCamera.mountOutcome = 'ready'
  await pressButton('Try again')

  expect(await screen.findByRole('button', { name: 'Record' })).toBeOnTheScreen()
})

test('Record waits until the camera is ready', async () => {
  fakeCamera.mountOutcome = 'hang'
  await renderSignedInApp({ recipients: [PRIYA] })
  await waitFor(() => expect(fakeCamera.mountCount).toBe(1))
  await pressRecord()
  await screen.findByRole('timer')
  expect(fakeCamera.recording).toBeNull()

  fakeCamera.view.props.onCameraReady()

  await waitFor(() => expect(fakeCamera.isRecording()).toBe(true))
})

test('a second tap on Stop while Sending opens starts nothing', async () => {
  const consoleError = allowConsoleErrors()
  const { server } = await renderSignedInApp({ recipients: [PRIYA] })
  await startRecording()
  const stopButton = screen.getByRole('button', { name: 'Stop and send' })
  await fireEvent.press(stopButton)
  await waitFor(() => expect(fakeCamera.view).toBeNull())

  await fireEvent.press(stopButton)

  await screen.findByText('Report sent')
  const reportIds = new Set(server.listCalls('POST /reports').map(({ body }) => body.id))
  expect(reportIds.size).toBe(1)
  expect(consoleError).not.toHaveBeenCalled()
})

test('a recording that fails under another screen does not block the sheets of that screen', async () => {
  allowConsoleErrors()
  fakeCamera.endOutcome = 'reject'
  const { navigate } = await renderSignedInApp({ recipients: [PRIYA] })
  await startRecording({ durationS: 0 })
  await navigate('/account')
  // The tab bar returns when the recording has ended.
  await screen.findAllByRole('tab')

  await pressButton(/Sign out/)

  expect(await screen.findByText('Sign out?')).toBeOnTheScreen()
})
