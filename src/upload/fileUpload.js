import { TransportError } from '../api/errors.js'

const STALL_CHECK_INTERVAL_MS = 5000
const MAX_IDLE_CHECK_COUNT = 6

/** Aborts its `signal` when a native upload stalls or restarts while the app is in the foreground. */
function startStallDetector (isForeground) {
  const controller = new AbortController()
  let lastSentBytes = 0
  let idleCheckCount = 0
  // Counts checks, not elapsed time: a suspended app gets no progress events, although iOS continues the upload.
  const interval = setInterval(() => {
    idleCheckCount = isForeground() ? idleCheckCount + 1 : 0
    if (idleCheckCount >= MAX_IDLE_CHECK_COUNT) controller.abort()
  }, STALL_CHECK_INTERVAL_MS)

  function recordProgress (sentBytes) {
    // After a broken connection, iOS starts again from the first byte.
    if (sentBytes < lastSentBytes && isForeground()) controller.abort()
    lastSentBytes = sentBytes
    idleCheckCount = 0
  }

  return { signal: controller.signal, recordProgress, stop: () => clearInterval(interval) }
}

/**
 * Sends the whole video as one native task, which iOS continues on a locked phone. Resolves to whether that
 * completed the upload. If not, the server has kept every whole segment that arrived.
 */
export async function uploadFile ({ api, videoFiles, uplink, isForeground }, attempt) {
  const { item, video, progress } = attempt
  const stallDetector = startStallDetector(isForeground)
  const signal = AbortSignal.any([attempt.signal, stallDetector.signal, uplink.getLiveRecordingSignal()])

  function onProgress (sentBytes) {
    stallDetector.recordProgress(sentBytes)
    if (!signal.aborted) progress.emitBytes(sentBytes)
  }

  try {
    signal.throwIfAborted()
    const transport = (request) => videoFiles.uploadFile(video.path, { ...request, onProgress })
    const report = await api.reports.uploadFile(item.reportId, transport, { signal })
    return report.state !== 'uploading'
  } catch (error) {
    attempt.signal.throwIfAborted()
    if (signal.aborted || error instanceof TransportError || error.statusCode >= 500) return false
    throw error
  } finally {
    stallDetector.stop()
  }
}
