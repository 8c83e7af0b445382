import { act, screen, waitFor } from '@testing-library/react-native'
import { fakeCamera } from '../../../../test-support/expo/camera.js'
import { fakeNetwork } from '../../../../test-support/expo/network.js'
import { PRIYA } from '../../../../test-support/fixtures.js'
import { MUXER_BEHAVIORS } from '../../../../test-support/muxers.js'
import {
  advanceRecording, startRecording, stopRecording, waitForPublication
} from '../../../../test-support/recordReport.js'
import { renderSignedInApp } from '../../../../test-support/renderApp.js'

const SEGMENT_ROUTE = 'PUT /reports/:id/segments/:index'

function waitForSegmentUpload (server) {
  return waitFor(() => expect(server.listCalls(SEGMENT_ROUTE).length).toBeGreaterThan(0))
}

test('acceptance check 4: a Live report starts uploading before Stop, and is published after it', async () => {
  const { server } = await renderSignedInApp({ recipients: [PRIYA] })

  await startRecording({ mode: 'live', durationS: 5 })

  await waitForSegmentUpload(server)
  expect(fakeCamera.isRecording()).toBe(true)
  expect(await waitForPublication(server, await stopRecording())).toMatchObject({ mode: 'live' })
})

test.each(MUXER_BEHAVIORS)('the published Live video equals the camera’s file with muxer behavior %s', async (behavior) => {
  fakeCamera.muxerBehavior = behavior
  const { server } = await renderSignedInApp({ recipients: [PRIYA] })
  await startRecording({ mode: 'live', durationS: 11 })
  if (behavior !== 'lateFile') await waitForSegmentUpload(server)
  await advanceRecording(3)

  const reportId = await stopRecording()

  await waitForPublication(server, reportId)
  expect(server.getVideo(reportId).equals(fakeCamera.recording.video)).toBe(true)
})

test('the panel shows how much of a Live recording is uploaded', async () => {
  await renderSignedInApp({ recipients: [PRIYA] })

  await startRecording({ mode: 'live', durationS: 10 })

  expect(await screen.findByText(/^00:0[7-9] already uploaded$/)).toBeOnTheScreen()
  expect(screen.getByText(/ of 2\.4 MB$/)).toBeOnTheScreen()
})

test('camera and upload progress events do not render the camera again', async () => {
  await renderSignedInApp({ recipients: [PRIYA] })
  await startRecording({ mode: 'live' })
  const { renderCount } = fakeCamera

  await advanceRecording(9)

  await screen.findByText(/^00:0[7-9] already uploaded$/)
  expect(fakeCamera.renderCount).toBe(renderCount)
})

test('losing the network leaves a Live recording running, shown as REC', async () => {
  await renderSignedInApp({ recipients: [PRIYA] })
  await startRecording({ mode: 'live' })

  await act(() => fakeNetwork.setConnected(false))

  expect(await screen.findByText('REC')).toBeOnTheScreen()
  expect(screen.getByText('Offline. Saving on this phone')).toBeOnTheScreen()
  expect(fakeCamera.isRecording()).toBe(true)
})

test('a Live recording that started offline uploads once the network returns', async () => {
  const { server } = await renderSignedInApp({ recipients: [PRIYA] })
  await screen.findByText('Priya')
  await act(() => fakeNetwork.setConnected(false))
  await startRecording({ mode: 'live', durationS: 5 })

  await act(() => fakeNetwork.setConnected(true))
  await advanceRecording(1)

  await waitForSegmentUpload(server)
  expect(screen.getByText('LIVE')).toBeOnTheScreen()
})
