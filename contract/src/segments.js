export const SEGMENT_SIZE_BYTES_BY_MODE = { live: 256 * 1024, hq: 1024 * 1024 }

export function getSegmentCount (sizeBytes, segmentSizeBytes) {
  return Math.ceil(sizeBytes / segmentSizeBytes)
}

/** The byte range of segment `index` in a file of `sizeBytes`. Only the last segment is shorter. */
export function getSegmentRange (index, sizeBytes, segmentSizeBytes) {
  const offset = index * segmentSizeBytes
  return { offset, length: Math.min(segmentSizeBytes, sizeBytes - offset) }
}
