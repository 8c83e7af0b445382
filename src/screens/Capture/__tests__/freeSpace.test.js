import { screen } from '@testing-library/react-native'
import { fakeCamera } from '../../../../test-support/expo/camera.js'
import { fakeFileSystem } from '../../../../test-support/expo/fileSystem.js'
import { PRIYA } from '../../../../test-support/fixtures.js'
import { advanceRecording, pressRecord, startRecording } from '../../../../test-support/recordReport.js'
import { renderSignedInApp } from '../../../../test-support/renderApp.js'

const MEBIBYTE = 1024 ** 2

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
