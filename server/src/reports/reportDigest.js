import { ApiError, getSegmentCount, SEGMENT_SIZE_BYTES_BY_MODE } from '@sitereel/contract'
import { createValidationError } from '../http/errors.js'
import { listReportObjects } from './reportFiles.js'
import { createImmutableError } from './reportQueries.js'

export function hasDigest ({ sizeBytes }) {
  return sizeBytes !== null
}

/** Picks the digest from a request body, as values for the columns of a report in `mode`. */
export function toDigestColumns ({ sizeBytes, sha256, segmentHashes }, mode) {
  const segmentCount = getSegmentCount(sizeBytes, SEGMENT_SIZE_BYTES_BY_MODE[mode])
  if (segmentHashes !== null && segmentHashes.length !== segmentCount) {
    throw createValidationError({
      segmentHashes: `has ${segmentHashes.length} hashes, but ${sizeBytes} bytes are ${segmentCount} ${mode} segments`
    })
  }
  return { sizeBytes, sha256, segmentHashes }
}

/** Describes how `video`, `{ sizeBytes, sha256, segments }`, contradicts `digest`. Null when it does not. */
function describeMismatch (digest, video) {
  const field = ['sizeBytes', 'sha256'].find((name) => digest[name] !== null && digest[name] !== video[name])
  if (field) return `the uploaded video has ${field} ${video[field]}, expected ${digest[field]}`

  if (digest.segmentHashes === null) return null
  const segment = video.segments.find(({ index, sha256 }) => sha256 !== digest.segmentHashes[index])
  if (!segment) return null
  return `segment ${segment.index} has sha256 ${segment.sha256}, expected ${digest.segmentHashes[segment.index]}`
}

export function assertVideoIntegrity (digest, video) {
  const mismatch = describeMismatch(digest, video)
  if (mismatch) throw new ApiError('integrity_mismatch', mismatch)
}

/** A request that is repeated after completion may carry only the digest of the video that was accepted. */
export async function assertSameVideo (database, completedReport, digest) {
  const segments = await listReportObjects(database, completedReport.id, 'original')
  if (describeMismatch(digest, { ...completedReport, segments })) throw createImmutableError(completedReport)
}
