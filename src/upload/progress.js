import { SEGMENT_SIZE_BYTES_BY_MODE } from '@sitereel/contract'

/** Counts the segments of `item` that the server has stored. `hasAdvanced` is whether the count has ever risen. */
export function createProgress ({ onProgress }, { reportId, mode, sizeBytes, segmentsUploaded }) {
  const progress = {
    storedCount: segmentsUploaded,
    hasAdvanced: false,

    emitBytes (uploadedBytes) {
      onProgress?.(reportId, { uploadedBytes: Math.min(uploadedBytes, sizeBytes), totalBytes: sizeBytes })
    },

    setStoredCount (storedCount) {
      if (storedCount > progress.storedCount) progress.hasAdvanced = true
      progress.storedCount = storedCount
      progress.emitBytes(storedCount * SEGMENT_SIZE_BYTES_BY_MODE[mode])
    }
  }
  return progress
}
