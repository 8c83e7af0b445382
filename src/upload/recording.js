import { saveFootage } from './footage.js'
import { startLiveUpload } from './liveUpload.js'
import { addRecentJobName } from './recentJobNames.js'
import { createSerialRunner } from './serialRunner.js'

// The saved duration only labels a draft that is recovered after the app was killed.
const DURATION_SAVE_INTERVAL_S = 2

/** Writes the row of a recording that is about to start, and returns the handlers of the camera's events. */
export async function startRecording (context, { id: reportId, mode, jobName, recipientIds, recordedAt, timeZone }) {
  const { videoFiles, queueStore, scheduler, serverDeletions, emitQueue, trackTask } = context
  const olderCameraPaths = await videoFiles.listCameraFiles()
  await queueStore.insertItem({ reportId, state: 'recording', mode, jobName, recipientIds, recordedAt, timeZone })
  const liveUpload = mode === 'live' ? startLiveUpload(context, reportId) : null
  const runSerially = createSerialRunner()
  const updateRow = (changes) => queueStore.updateItem(reportId, changes, { state: 'recording' })
  let cameraPath = null
  let durationS = 0
  let savedDurationS = 0

  async function setCameraPath (path) {
    if (!path || path === cameraPath) return
    // Recovery needs the path in the row, so after a failed write the next event tries again.
    await updateRow({ localFileUri: path })
    cameraPath = path
  }

  // The camera names its file only when the recording ends, and not at all if it fails.
  async function findCameraPath () {
    if (cameraPath) return cameraPath
    const newPaths = (await videoFiles.listCameraFiles()).filter((path) => !olderCameraPaths.includes(path))
    return newPaths.length === 1 ? newPaths[0] : null
  }

  async function updateProgress (progress) {
    durationS = progress.durationS
    await setCameraPath(await findCameraPath())
    if (cameraPath) await liveUpload?.updateFile(cameraPath, progress.fileSizeBytes)
    if (durationS - savedDurationS < DURATION_SAVE_INTERVAL_S) return
    savedDurationS = durationS
    await updateRow({ durationS })
  }

  async function discard () {
    liveUpload?.stop()
    const path = await findCameraPath()
    if (path) await videoFiles.deleteFile(path)
    if (liveUpload) await serverDeletions.scheduleDeletion(reportId)
    await queueStore.deleteItem(reportId)
  }

  async function finish ({ cameraPath: finalPath, isInterrupted = false }) {
    liveUpload?.stop()
    await setCameraPath(finalPath ?? await findCameraPath())
    const footage = await saveFootage(context, reportId, cameraPath)
    if (!footage) {
      await discard()
      return null
    }

    // Publishing cannot be undone, so a recording that the user did not stop waits for their decision.
    const state = isInterrupted ? 'draft' : 'queued'
    await updateRow({ ...footage, state, isInterrupted, durationS, segmentsUploaded: liveUpload?.sentHashes.size ?? 0 })
    const item = await queueStore.getItem(reportId)
    if (liveUpload && !isInterrupted) scheduler.sendLiveReport(reportId, liveUpload.sentHashes)
    else scheduler.sendDueReports()
    if (jobName) await trackTask(addRecentJobName(context, jobName))
    await emitQueue()
    return item
  }

  return {
    updateProgress: (progress) => trackTask(runSerially(() => updateProgress(progress))),
    setLocation: ({ lat, lng, accuracyM, isLocationMocked = false }) =>
      trackTask(runSerially(() => updateRow({ lat, lng, accuracyM, isLocationMocked }))),
    finish: (result) => runSerially(() => finish(result)),
    discard: () => runSerially(discard)
  }
}
