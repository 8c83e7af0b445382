import { randomUUID } from 'expo-crypto'
import { getCalendars } from 'expo-localization'
import { useStore } from 'jotai'
import { useCallback, useRef, useState } from 'react'
import { useAdapters } from '../../../contexts/AdaptersContext.js'
import { useSession } from '../../../hooks/useSession.js'
import { isRecordingAtom } from '../../../state.js'
import { createDeferred } from '../../../utils/deferred.js'
import { logError } from '../../../utils/logError.js'
import { showErrorToast } from '../../../utils/toast.js'
import { INITIAL_RECORDING_PROGRESS, locationStatusAtom, recordingProgressAtom } from '../atoms.js'
import { hasSpaceToStart } from '../recorder/freeSpace.js'
import { recordReport } from '../recorder/recordReport.js'

function createMetadata ({ mode, jobName, recipients }) {
  return {
    id: randomUUID(),
    mode,
    jobName: jobName.trim() || null,
    recipientIds: recipients.map(({ id }) => id),
    recordedAt: new Date().toISOString(),
    timeZone: getCalendars()[0].timeZone ?? 'UTC'
  }
}

/**
 * `recording` is the metadata of the report being recorded, or null.
 * `onFailure` receives an error code when a recording ends without footage or cannot start.
 * `onCameraFailure` is called when the camera did not complete its file.
 */
export function useRecorder ({ cameraRef, isLocationAllowed, onReportSaved, onFailure, onCameraFailure }) {
  const { videoFiles } = useAdapters()
  const { uploadEngine } = useSession()
  const store = useStore()
  const stopRequestRef = useRef(null)
  const [recording, setRecording] = useState(null)
  const [isStopping, setIsStopping] = useState(false)

  async function runRecording (cameraHandle, metadata) {
    store.set(recordingProgressAtom, INITIAL_RECORDING_PROGRESS)
    store.set(isRecordingAtom, true)
    setRecording(metadata)

    const { stopReason, cameraPath, queueItem } = await recordReport({ cameraHandle, uploadEngine, videoFiles }, {
      metadata,
      isLocationAllowed,
      lastFix: store.get(locationStatusAtom).fix,
      stopRequest: stopRequestRef.current,
      onProgress: (progress) => store.set(recordingProgressAtom, progress)
    })

    if (stopReason === 'storage_full') showErrorToast({ code: 'storage_full' })
    if (cameraPath === null) onCameraFailure()
    if (queueItem) onReportSaved(queueItem)
    else if (stopReason === 'not_started') onFailure('recording_not_started')
    else if (stopReason !== 'discard') onFailure('recording_empty')
  }

  async function startRecording (options) {
    const cameraHandle = cameraRef.current
    // The camera unmounts when another screen opens, and Record stays pressable during that transition.
    if (!cameraHandle || stopRequestRef.current) return
    stopRequestRef.current = createDeferred()
    try {
      const freeBytes = await videoFiles.getFreeBytes()
      if (hasSpaceToStart(freeBytes, options.mode)) await runRecording(cameraHandle, createMetadata(options))
      else onFailure('storage_full')
    } catch (error) {
      logError(error)
      showErrorToast(error)
    } finally {
      stopRequestRef.current = null
      setRecording(null)
      setIsStopping(false)
      store.set(isRecordingAtom, false)
    }
  }

  const stopRecording = useCallback((stopReason) => {
    if (!stopRequestRef.current) return
    stopRequestRef.current.resolve(stopReason)
    setIsStopping(true)
  }, [])

  return { recording, isStopping, startRecording, stopRecording }
}
