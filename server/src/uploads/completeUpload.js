import { createHash } from 'node:crypto'
import { getSegmentCount, getSegmentRange, SEGMENT_SIZE_BYTES_BY_MODE } from '@sitereel/contract'
import { pMapIterable } from 'p-map'
import { createValidationError } from '../http/errors.js'
import { assertSameVideo, hasDigest, toDigestColumns } from '../reports/reportDigest.js'
import { listReportObjects } from '../reports/reportFiles.js'
import { runWithLockedReport, updateReportRow } from '../reports/reportQueries.js'
import { CorruptObjectError, readObjectChunks } from '../storage/encryptedObjects.js'
import { acceptVideo } from './acceptVideo.js'

const READ_CONCURRENCY = 8

/** Resolves to the current row. A completed report keeps its digest, which `digest` must not contradict. */
function saveDigest ({ database, clock }, report, digest) {
  return runWithLockedReport(database, report, async (transaction, lockedReport) => {
    if (lockedReport.state !== 'uploading') {
      await assertSameVideo(transaction, lockedReport, digest)
      return lockedReport
    }
    return updateReportRow(transaction, report.id, { ...toDigestColumns(digest, report.mode), updatedAt: clock.now() })
  })
}

/** One entry per segment of the report's digest: the stored row that matches it, or null. */
async function matchSegments (database, { id, mode, sizeBytes, segmentHashes }) {
  const segmentSizeBytes = SEGMENT_SIZE_BYTES_BY_MODE[mode]
  const segments = new Array(getSegmentCount(sizeBytes, segmentSizeBytes)).fill(null)
  for (const row of await listReportObjects(database, id, 'original')) {
    const hasExpectedSize = row.sizeBytes === getSegmentRange(row.index, sizeBytes, segmentSizeBytes).length
    const hasExpectedHash = segmentHashes === null || row.sha256 === segmentHashes[row.index]
    if (hasExpectedSize && hasExpectedHash) segments[row.index] = row
  }
  return segments
}

// Decryption authenticates each segment, so its bytes are those that its row's sha256 was computed from.
async function hashStoredSegments ({ objectStore, keyring, logger }, report, segments) {
  const dataKey = keyring.unwrapKey(report.wrappedDataKey)
  const fileHash = createHash('sha256')
  const corruptIndexes = []

  async function readSegment ({ index, objectKey }) {
    try {
      return { index, chunks: await readObjectChunks(objectStore, dataKey, objectKey) }
    } catch (error) {
      if (!(error instanceof CorruptObjectError)) throw error
      logger.error({ err: error, reportId: report.id, index }, 'stored segment is corrupt')
      return { index, chunks: null }
    }
  }

  for await (const { index, chunks } of pMapIterable(segments, readSegment, { concurrency: READ_CONCURRENCY })) {
    if (chunks === null) corruptIndexes.push(index)
    else chunks.forEach((chunk) => fileHash.update(chunk))
  }
  return { sha256: fileHash.digest('hex'), corruptIndexes }
}

/**
 * Verifies the stored segments against `digest`, or against the digest that was sent earlier, and accepts the
 * video. Resolves to `{ missingSegmentIndexes }` instead while the phone must still send segments.
 */
export async function completeUpload (dependencies, storedReport, digest) {
  const report = digest && hasDigest(digest) ? await saveDigest(dependencies, storedReport, digest) : storedReport
  if (report.state !== 'uploading') return {}
  if (!hasDigest(report)) throw createValidationError({ sizeBytes: 'is required, with sha256 or segmentHashes' })

  const segments = await matchSegments(dependencies.database, report)
  const missingSegmentIndexes = [...segments.keys()].filter((index) => segments[index] === null)
  if (missingSegmentIndexes.length > 0) return { missingSegmentIndexes }

  const { sha256, corruptIndexes } = await hashStoredSegments(dependencies, report, segments)
  // The phone still has the file, so it can replace what the store has damaged.
  if (corruptIndexes.length > 0) return { missingSegmentIndexes: corruptIndexes }

  await acceptVideo(dependencies, report, { sizeBytes: report.sizeBytes, sha256, segments })
  return {}
}
