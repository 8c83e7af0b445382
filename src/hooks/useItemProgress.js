import { SEGMENT_SIZE_BYTES_BY_MODE } from '@sitereel/contract'
import { useUploadProgress } from './useUploadProgress.js'

function getUploadedBytes (item, progress) {
  if (item.state === 'processing') return item.sizeBytes
  // After a restart there is no progress event yet, but the item records its stored segments.
  const uploadedBytes = progress?.uploadedBytes ?? item.segmentsUploaded * SEGMENT_SIZE_BYTES_BY_MODE[item.mode]
  return Math.min(uploadedBytes, item.sizeBytes)
}

/** A queue item's `{ uploadedBytes, fraction, percent }`. Call it in a leaf component, as with useUploadProgress. */
export function useItemProgress (item) {
  const uploadedBytes = getUploadedBytes(item, useUploadProgress(item.reportId))
  const fraction = uploadedBytes / item.sizeBytes
  return { uploadedBytes, fraction, percent: Math.floor(fraction * 100) }
}
