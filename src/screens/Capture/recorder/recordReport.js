import { logError } from '../../../utils/logError.js'
import { captureVideo } from './captureVideo.js'
import { hasSpaceToContinue } from './freeSpace.js'
import { trackRecordingLocation } from './location.js'

/**
 * Records one report into the upload queue, and resolves to `{ stopReason, cameraPath, queueItem }`.
 * `stopReason` is 'send' (Stop or the duration limit), 'discard', 'interrupted', 'storage_full' or 'not_started'.
 * `queueItem` is null when no footage was kept.
 */
export async function recordReport (
  { cameraHandle, uploadEngine, videoFiles },
  { metadata, isLocationAllowed, lastFix, stopRequest, onProgress }
) {
  const draft = await uploadEngine.startRecording(metadata)

  async function checkFreeSpace () {
    if (!hasSpaceToContinue(await videoFiles.getFreeBytes())) stopRequest.resolve('storage_full')
  }

  function handleProgress (progress) {
    onProgress(progress)
    draft.updateProgress(progress)
    checkFreeSpace().catch(logError)
  }

  const stopTrackingLocation = isLocationAllowed
    ? trackRecordingLocation({ lastFix, startTimeMs: Date.parse(metadata.recordedAt) }, draft.setLocation)
    : null
  const { stopReason, cameraPath } = await captureVideo(cameraHandle, { stopRequest, onProgress: handleProgress })
  stopTrackingLocation?.()

  if (stopReason === 'discard' || stopReason === 'not_started') {
    await draft.discard()
    return { stopReason, cameraPath, queueItem: null }
  }

  // Publishing cannot be undone, so a file that the camera did not complete stays a draft even after Stop.
  const isInterrupted = stopReason !== 'send' || cameraPath === null
  return { stopReason, cameraPath, queueItem: await draft.finish({ cameraPath, isInterrupted }) }
}
