import { createHash } from 'node:crypto'
import { SEGMENT_SIZE_BYTES_BY_MODE } from '@sitereel/contract'
import pMap from 'p-map'
import { createValidationError } from '../http/errors.js'
import { hasDigest } from '../reports/reportDigest.js'
import { createReportObjectWriter } from '../reports/reportFiles.js'
import { acceptVideo } from './acceptVideo.js'
import { commitSegment } from './storeSegment.js'

const MAX_SEGMENT_CONCURRENCY = 8

let activeUploadCount = 0

async function * readAndHash (bodyStream, hash) {
  try {
    for await (const chunk of bodyStream.iterator({ destroyOnReturn: false })) {
      hash.update(chunk)
      yield chunk
    }
  } catch (error) {
    // A client disconnect is a 4xx, so that it is not logged as a server error.
    throw createValidationError({ body: `is incomplete: ${error.message}` })
  } finally {
    // Discards the rest after an error: many clients read the response only once they have sent the whole body.
    bodyStream.resume()
  }
}

/** Yields a filled writer per segment. Encrypting each chunk as it arrives saves copying it into a segment. */
async function * fillSegmentWriters (dependencies, report, chunks) {
  const segmentSizeBytes = SEGMENT_SIZE_BYTES_BY_MODE[report.mode]
  let writer = createReportObjectWriter(dependencies, report)
  for await (let chunk of chunks) {
    while (chunk.length > 0) {
      const freeBytes = segmentSizeBytes - writer.getSizeBytes()
      writer.append(chunk.subarray(0, freeBytes))
      chunk = chunk.subarray(freeBytes)
      if (writer.getSizeBytes() === segmentSizeBytes) {
        yield writer
        writer = createReportObjectWriter(dependencies, report)
      }
    }
  }
  if (writer.getSizeBytes() > 0) yield writer
}

/**
 * A single upload receives the next segments while it flushes the earlier ones. Concurrent uploads keep the store
 * busy without that, so each holds fewer segments in memory.
 */
async function commitSegments (dependencies, report, writers) {
  activeUploadCount++
  try {
    const concurrency = Math.ceil(MAX_SEGMENT_CONCURRENCY / activeUploadCount)
    return await pMap(writers, (writer, index) => commitSegment(dependencies, report, index, writer), { concurrency })
  } finally {
    activeUploadCount--
  }
}

/** Stores each whole segment of `bodyStream` as it arrives, and completes the upload if the digest is known. */
export async function storeFile (dependencies, report, bodyStream) {
  const fileHash = createHash('sha256')
  const writers = fillSegmentWriters(dependencies, report, readAndHash(bodyStream, fileHash))
  const segments = await commitSegments(dependencies, report, writers)
  if (!hasDigest(report)) return

  const sizeBytes = segments.reduce((sum, segment) => sum + segment.sizeBytes, 0)
  await acceptVideo(dependencies, report, { sizeBytes, sha256: fileHash.digest('hex'), segments })
}
