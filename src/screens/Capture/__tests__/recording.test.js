import { screen, waitFor } from '@testing-library/react-native'
import { BackHandler, Platform } from 'react-native'
import { fakeCamera } from '../../../../test-support/expo/camera.js'
import { fakeHaptics } from '../../../../test-support/expo/haptics.js'
import { fakeKeepAwake } from '../../../../test-support/expo/keepAwake.js'
import { PRIYA, TOM } from '../../../../test-support/fixtures.js'
import { pressButton } from '../../../../test-support/interactions.js'
import { advanceRecording, startRecording } from '../../../../test-support/recordReport.js'
import { renderSignedInApp } from '../../../../test-support/renderApp.js'
import { videoFiles } from '../../../adapters/videoFiles.js'

const LOW_BITRATE = 8000

function waitForPublishedReport ({ server, account }) {
  return waitFor(() => expect(server.listReports(account.id)).toMatchObject([{ state: 'published' }]))
}

test.each([
  ['live', '720p', 2_000_000],
  ['hq', '1080p', 8_000_000]
])('mode %s records H.264 at %s and %i bit/s', async (mode, videoQuality, videoBitrate) => {
  await renderSignedInApp({ recipients: [PRIYA] })

  await startRecording({ mode })

  expect(fakeCamera.view.props).toMatchObject({ mode: 'video', videoQuality, videoBitrate })
  expect(fakeCamera.recording.options).toEqual({ codec: 'avc1', maxDuration: 600 })
})

test('the screen stays awake while recording', async () => {
  await renderSignedInApp({ recipients: [PRIYA] })

  await startRecording()

  expect(fakeKeepAwake.isAwake()).toBe(true)
})

test('a recording says who will receive it', async () => {
  await renderSignedInApp({ recipients: [PRIYA, TOM] })

  await startRecording()

  expect(screen.getByText('Sends to Priya and Tom when you stop')).toBeOnTheScreen()
})

test('every control that would end a recording by accident is hidden', async () => {
  await renderSignedInApp({ recipients: [PRIYA] })

  await startRecording()

  expect(screen.queryAllByRole('tab')).toEqual([])
  expect(screen.queryAllByRole('radio')).toEqual([])
  expect(screen.queryByRole('button', { name: 'Flip camera' })).toBeNull()
})

if (Platform.OS === 'android') {
  test('Back is consumed while recording', async () => {
    await renderSignedInApp({ recipients: [PRIYA] })
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener')

    await startRecording()

    const [, handleBackPress] = addEventListener.mock.lastCall
    expect(handleBackPress()).toBe(true)
  })
}

test('the last 30 seconds count down, with one warning haptic', async () => {
  fakeCamera.bitsPerSecond = LOW_BITRATE
  await renderSignedInApp({ recipients: [PRIYA] })
  await startRecording({ durationS: 570 })

  await advanceRecording(6)

  expect(screen.getByText('Stops and sends in 24 seconds')).toBeOnTheScreen()
  expect(fakeHaptics.events.filter((event) => event === 'notification:warning')).toHaveLength(1)
})

test('the 10-minute limit stops and sends the report', async () => {
  fakeCamera.bitsPerSecond = LOW_BITRATE
  const app = await renderSignedInApp({ recipients: [PRIYA] })
  await startRecording({ durationS: 599.5 })

  await advanceRecording(0.5)

  await waitForPublishedReport(app)
  expect(app.getPathname()).toMatch(/^\/sending\//)
})

test('a Stop before the first progress event takes effect at that event', async () => {
  const app = await renderSignedInApp({ recipients: [PRIYA] })
  await startRecording({ durationS: 0 })

  await pressButton('Stop and send')
  await advanceRecording(0.5)

  await waitForPublishedReport(app)
})

test('Discard deletes the video from the phone and the server', async () => {
  const { server, account } = await renderSignedInApp({ recipients: [PRIYA] })
  await startRecording({ mode: 'live', durationS: 5 })
  await waitFor(() => expect(server.listReports(account.id)).toHaveLength(1))

  await pressButton('Discard')
  await pressButton('Discard recording')

  await waitFor(() => expect(server.listReports(account.id)).toEqual([]))
  expect(await videoFiles.listCameraFiles()).toEqual([])
})

test('Discard keeps the job name for another recording', async () => {
  await renderSignedInApp({ recipients: [PRIYA] })
  await startRecording({ jobName: 'Kiln Court' })

  await pressButton('Discard')
  await pressButton('Discard recording')

  expect(await screen.findByLabelText('Job name')).toHaveDisplayValue('Kiln Court')
})

test('Keep recording closes the Discard confirmation without a gap', async () => {
  await renderSignedInApp({ recipients: [PRIYA] })
  await startRecording()

  await pressButton('Discard')
  await pressButton('Keep recording')

  await waitFor(() => expect(screen.queryByText('Discard this recording?')).toBeNull())
  expect(fakeCamera.isRecording()).toBe(true)
})
