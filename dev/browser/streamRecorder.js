import { appendChunk } from './blobStore.js'

const PROGRESS_INTERVAL_MS = 500

/** Records `stream` to a file that grows as a phone's does. `pathPromise` resolves when the file is complete. */
export function startStreamRecorder (stream, { bitsPerSecond, maxDurationS, onProgress }) {
  const path = `Camera/${crypto.randomUUID()}.mp4`
  const recorder = new MediaRecorder(stream, {
    // Without codecs, Chromium writes VP9.
    mimeType: stream.getAudioTracks().length > 0 ? 'video/mp4;codecs=avc1,opus' : 'video/mp4;codecs=avc1',
    videoBitsPerSecond: bitsPerSecond,
    // MP4 data is emitted only at a key frame.
    videoKeyFrameIntervalDuration: PROGRESS_INTERVAL_MS
  })
  const startTimeMs = performance.now()
  let fileSizeBytes = 0
  let lastWrite = Promise.resolve()

  async function writeChunk (chunk) {
    await appendChunk(path, chunk)
    fileSizeBytes += chunk.size
    const durationS = Math.min((performance.now() - startTimeMs) / 1000, maxDurationS)
    onProgress({ durationS, fileSizeBytes })
    if (durationS === maxDurationS) recorder.stop()
  }

  const pathPromise = new Promise((resolve, reject) => {
    recorder.ondataavailable = ({ data }) => { lastWrite = lastWrite.then(() => writeChunk(data)) }
    recorder.onstop = () => resolve(lastWrite.then(() => path))
    recorder.onerror = ({ error }) => reject(error)
  })
  recorder.start(PROGRESS_INTERVAL_MS)

  return { pathPromise, stop: () => recorder.stop() }
}
