import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { fakeCamera } from './expo/camera.js'
import { pressButton } from './interactions.js'

const LABEL_BY_MODE = { live: 'Live', hq: 'High Quality' }

/** Presses Record once Capture shows a recipient. The camera has written no footage yet. */
export async function pressRecord ({ mode, jobName } = {}) {
  await screen.findAllByRole('button', { name: /^Remove / })
  if (mode) await fireEvent.press(screen.getByRole('radio', { name: LABEL_BY_MODE[mode] }))
  if (jobName) await fireEvent.changeText(screen.getByLabelText('Job name'), jobName)
  await pressButton('Record')
}

/** Writes `seconds` of footage, and emits one progress event. */
export function advanceRecording (seconds) {
  return act(() => fakeCamera.recording.advance(seconds))
}

export async function startRecording ({ durationS = 1, ...options } = {}) {
  await pressRecord(options)
  await waitFor(() => expect(fakeCamera.isRecording()).toBe(true))
  if (durationS > 0) await advanceRecording(durationS)
}

/** Presses Stop, and resolves to the report's id once Sending has opened. */
export async function stopRecording () {
  await pressButton('Stop and send')
  await waitFor(() => expect(screen.getPathname()).toMatch(/^\/sending\//))
  return screen.getPathname().split('/').at(-1)
}

export async function recordReport (options) {
  await startRecording(options)
  return stopRecording()
}

/** Resolves to the server's report once it is published. */
export async function waitForPublication (server, reportId) {
  await waitFor(() => expect(server.getReport(reportId)?.state).toBe('published'))
  return server.getReport(reportId)
}
