import { SEGMENT_SIZE_BYTES_BY_MODE } from '@sitereel/contract'
import pMap from 'p-map'
import { isPermanentError } from '../api/errors.js'
import { rethrowUnlessRequestError } from './errors.js'
import { createReport } from './reportCreation.js'
import { SEGMENT_CONCURRENCY_BY_MODE } from './segmentUpload.js'
import { listIndexes } from './video.js'

const SEGMENT_SIZE_BYTES = SEGMENT_SIZE_BYTES_BY_MODE.live
// iOS rewrites the header of a movie fragment up to 10 s after writing it.
const REHASH_DELAY_MS = 15_000
const RETRY_DELAY_MS = 2000
// Android's header fills the first 400 KB.
const HEADER_SEGMENT_INDEXES = [0, 1]

/**
 * Uploads the whole segments of a growing file. The camera's progress events drive it, so it has no timer. Any
 * failure here only leaves more to send after Stop, when every segment is compared again.
 */
export function startLiveUpload (context, reportId) {
  const { api, videoFiles, queueStore, uplink, isOnline, onProgress, trackTask } = context
  const controller = new AbortController()
  const signal = AbortSignal.any([context.signal, controller.signal])
  const sentHashes = new Map()
  const nextHashTimesMs = new Map()
  let file = { path: null, stableBytes: 0 }
  let report = null
  let isSending = false
  let retryAtMs = 0

  function emitProgress () {
    onProgress?.(reportId, { uploadedBytes: sentHashes.size * SEGMENT_SIZE_BYTES, totalBytes: file.stableBytes })
  }

  function listDueIndexes () {
    const wholeIndexes = listIndexes(Math.floor(file.stableBytes / SEGMENT_SIZE_BYTES))
    return wholeIndexes.filter((index) => (nextHashTimesMs.get(index) ?? 0) <= Date.now())
  }

  async function syncSegment (index) {
    const bytes = await videoFiles.readRange(file.path, index * SEGMENT_SIZE_BYTES, SEGMENT_SIZE_BYTES)
    const isRehash = nextHashTimesMs.has(index)
    if (!isRehash || await videoFiles.hashBytes(bytes) !== sentHashes.get(index)) {
      const { sha256 } = await api.reports.uploadSegment(reportId, index, bytes, { signal })
      sentHashes.set(index, sha256)
      emitProgress()
    }
    nextHashTimesMs.set(index, isRehash ? Infinity : Date.now() + REHASH_DELAY_MS)
  }

  async function sendDueSegments () {
    report ??= await createReport(context, { item: await queueStore.getItem(reportId), signal })
    for (let indexes = listDueIndexes(); indexes.length > 0; indexes = listDueIndexes()) {
      await pMap(indexes, syncSegment, { concurrency: SEGMENT_CONCURRENCY_BY_MODE.live, signal })
    }
  }

  async function resumeUpload () {
    if (isSending || signal.aborted || !isOnline() || Date.now() < retryAtMs) return
    isSending = true
    try {
      await uplink.runWithPriority(reportId, sendDueSegments)
    } catch (error) {
      retryAtMs = isPermanentError(error) ? Infinity : Date.now() + RETRY_DELAY_MS
      if (!signal.aborted) rethrowUnlessRequestError(error)
    } finally {
      isSending = false
    }
  }

  uplink.beginLiveRecording()
  trackTask(resumeUpload())

  return {
    sentHashes,

    /** `sampleBytes` is the camera's count of written samples. On Android the file can be longer, padded with zeros. */
    async updateFile (path, sampleBytes) {
      const sizeBytes = await videoFiles.getSize(path) ?? 0
      if (signal.aborted) return
      file = { path, stableBytes: Math.min(sizeBytes, sampleBytes) }
      emitProgress()
      trackTask(resumeUpload())
    },

    stop () {
      controller.abort()
      uplink.endLiveRecording()
      // The muxer rewrites the header when it stops. Counted as unsent, it goes out without waiting for the digest.
      HEADER_SEGMENT_INDEXES.forEach((index) => sentHashes.delete(index))
    }
  }
}
