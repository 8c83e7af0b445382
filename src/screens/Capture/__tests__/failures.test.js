import { screen, waitFor } from '@testing-library/react-native'
import { fakeCamera } from '../../../../test-support/expo/camera.js'
import { fakeFileSystem } from '../../../../test-support/expo/fileSystem.js'
import { PRIYA } from '../../../../test-support/fixtures.js'
import { pressButton } from '../../../../test-support/interactions.js'
import { advanceRecording, pressRecord, startRecording } from '../../../../test-support/recordReport.js'
import { renderSignedInApp } from '../../../../test-support/renderApp.js'
import { allowConsoleErrors } from '../../../../test-support/setup/consoleGuard.js'

const MEBIBYTE = 1024 ** 2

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

test('a notice gives the remaining minutes when 10 do not fit', async () => {
  fakeFileSystem.setFreeBytes(150 * MEBIBYTE)

  await renderSignedInApp()

  expect(await screen.findByText('Space for about 3 minutes of video')).toBeOnTheScreen()
})

test('recording does not start on a full phone', async () => {
  fakeFileSystem.setFreeBytes(60 * MEBIBYTE)
  await renderSignedInApp({ recipients: [PRIYA] })

  await pressRecord()

  expect(await screen.findByText('This phone is almost full')).toBeOnTheScreen()
  expect(fakeCamera.recording).toBeNull()
})

test('running out of space stops the recording and asks before sending', async () => {
  await renderSignedInApp({ recipients: [PRIYA] })
  await startRecording()

  fakeFileSystem.setFreeBytes(90 * MEBIBYTE)
  await advanceRecording(1)

  expect(await screen.findByText('Recording interrupted')).toBeOnTheScreen()
  expect(await screen.findAllByText('This phone is almost full')).not.toHaveLength(0)
})
