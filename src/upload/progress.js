import { SEGMENT_SIZE_BYTES_BY_MODE } from '@sitereel/contract'

/** Counts, during one attempt, the segments of a queue item that the server has stored. */
export function createProgress ({ onProgress }, { reportId, mode, sizeBytes, segmentsUploaded, lastAttemptAt }) {
  // Before the first attempt, `segmentsUploaded` includes Live segments that the muxer has since rewritten.
  const previousStoredCount = lastAttemptAt ? segmentsUploaded : 0
  let storedCount = segmentsUploaded
  let hasCountIncreased = false

  function emitBytes (uploadedBytes) {
    onProgress?.(reportId, { uploadedBytes: Math.min(uploadedBytes, sizeBytes), totalBytes: sizeBytes })
  }

  function setStoredCount (count) {
    if (count > storedCount) hasCountIncreased = true
    storedCount = count
    emitBytes(count * SEGMENT_SIZE_BYTES_BY_MODE[mode])
  }

  return {
    emitBytes,
    setStoredCount,
    getStoredCount: () => storedCount,
    // An attempt that has advanced is repeated without delay, so storing the same segments again must not count.
    hasAdvanced: () => hasCountIncreased && storedCount > previousStoredCount
  }
}
