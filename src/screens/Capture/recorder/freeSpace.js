import { VIDEO_QUALITY_BY_MODE } from './videoQuality.js'

// Android aborts a recording below 50 MiB, and the queue's database also needs space.
const RESERVED_BYTES = 100 * 1024 ** 2
const MIN_START_DURATION_S = 60

export function getRecordableDurationS (freeBytes, mode) {
  return Math.max(0, freeBytes - RESERVED_BYTES) / (VIDEO_QUALITY_BY_MODE[mode].bitsPerSecond / 8)
}

export function hasSpaceToStart (freeBytes, mode) {
  return getRecordableDurationS(freeBytes, mode) >= MIN_START_DURATION_S
}

export function hasSpaceToContinue (freeBytes) {
  return freeBytes > RESERVED_BYTES
}
