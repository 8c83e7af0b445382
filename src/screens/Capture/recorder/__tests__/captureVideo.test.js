import { createDeferred } from '../../../../utils/deferred.js'
import { captureVideo, START_TIMEOUT_MS, STOP_TIMEOUT_MS } from '../captureVideo.js'

const CAMERA_PATH = 'Camera/video.mp4'

function startCapture () {
  const cameraResult = createDeferred()
  const stopRequest = createDeferred()
  const cameraHandle = { recordVideo: jest.fn(() => cameraResult.promise), stopRecording: jest.fn() }
  const resultPromise = captureVideo(cameraHandle, { stopRequest, onProgress () {} })
  const [{ onProgress: emitProgress }] = cameraHandle.recordVideo.mock.lastCall
  return { cameraResult, stopRequest, emitProgress, resultPromise }
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

test('a camera that reports nothing within the start timeout has not started', async () => {
  const { resultPromise } = startCapture()

  await jest.advanceTimersByTimeAsync(START_TIMEOUT_MS)

  expect(await resultPromise).toEqual({ stopReason: 'not_started', cameraPath: null })
})

test('a camera that ignores the stop yields no path after the stop timeout', async () => {
  const { stopRequest, emitProgress, resultPromise } = startCapture()
  emitProgress({ durationS: 1 })

  stopRequest.resolve('send')
  await jest.advanceTimersByTimeAsync(STOP_TIMEOUT_MS)

  expect(await resultPromise).toEqual({ stopReason: 'send', cameraPath: null })
})

test('a file that arrives before any progress event is kept as interrupted', async () => {
  const { cameraResult, resultPromise } = startCapture()

  cameraResult.resolve(CAMERA_PATH)

  expect(await resultPromise).toEqual({ stopReason: 'interrupted', cameraPath: CAMERA_PATH })
})

test.each([
  [590, 'interrupted'],
  [599.5, 'send']
])('an unrequested stop after %d s has the reason %s', async (durationS, expectedReason) => {
  const { cameraResult, emitProgress, resultPromise } = startCapture()
  emitProgress({ durationS })

  cameraResult.resolve(CAMERA_PATH)

  expect(await resultPromise).toMatchObject({ stopReason: expectedReason })
})
