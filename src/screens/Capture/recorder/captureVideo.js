import { MAX_RECORDING_DURATION_S } from '@sitereel/contract'
import { createDeferred } from '../../../utils/deferred.js'
import { logError } from '../../../utils/logError.js'

export const START_TIMEOUT_MS = 10_000
export const STOP_TIMEOUT_MS = 8000
// The last progress event precedes the end of the file by up to one progress interval.
const DURATION_LIMIT_TOLERANCE_S = 2

/** Resolves to the first value of `promises`, or to null after `timeoutMs`. */
async function raceWithTimeout (promises, timeoutMs) {
  const timeout = createDeferred()
  const timeoutId = setTimeout(() => timeout.resolve(null), timeoutMs)
  const value = await Promise.race([...promises, timeout.promise])
  clearTimeout(timeoutId)
  return value
}

function getUnrequestedStopReason (durationS) {
  return durationS >= MAX_RECORDING_DURATION_S - DURATION_LIMIT_TOLERANCE_S ? 'send' : 'interrupted'
}

/**
 * Records until `stopRequest` resolves to a stop reason or the camera stops by itself.
 * Always resolves to `{ stopReason, cameraPath }`, even if the camera rejects or never answers.
 * `cameraPath` is null unless the camera completed its file.
 */
export async function captureVideo (cameraHandle, { stopRequest, onProgress }) {
  const firstProgress = createDeferred()
  let durationS = 0

  function handleProgress (progress) {
    durationS = progress.durationS
    firstProgress.resolve(true)
    onProgress(progress)
  }

  const cameraPathPromise = cameraHandle
    .recordVideo({ maxDurationS: MAX_RECORDING_DURATION_S, onProgress: handleProgress })
    .catch((error) => {
      logError(error)
      return null
    })

  // iOS can lose a stop that precedes the first progress event, so `stopRequest` waits for that event.
  const hasStarted = await raceWithTimeout([firstProgress.promise, cameraPathPromise.then(Boolean)], START_TIMEOUT_MS)
  if (!hasStarted) return { stopReason: 'not_started', cameraPath: null }

  const stopReason = await Promise.race([
    stopRequest.promise,
    cameraPathPromise.then(() => getUnrequestedStopReason(durationS))
  ])
  cameraHandle.stopRecording()
  return { stopReason, cameraPath: await raceWithTimeout([cameraPathPromise], STOP_TIMEOUT_MS) }
}
