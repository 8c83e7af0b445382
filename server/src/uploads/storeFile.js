import { createHash } from 'node:crypto'
import { SEGMENT_SIZE_BYTES_BY_MODE } from '@sitereel/contract'
import pMap from 'p-map'
import { hasDigest } from '../reports/reportDigest.js'
import { acceptVideo } from './acceptVideo.js'
import { readSegments } from './readSegments.js'
import { storeSegment } from './storeSegment.js'

// Receiving and hashing the next segments overlaps the flush of earlier ones. It also bounds the memory.
const WRITE_CONCURRENCY = 6

/** Stores each whole segment of `bodyStream` as it arrives, and completes the upload if the digest is known. */
export async function storeFile (dependencies, report, bodyStream) {
  const fileHash = createHash('sha256')
  let sizeBytes = 0

  const segments = await pMap(readSegments(bodyStream, SEGMENT_SIZE_BYTES_BY_MODE[report.mode]), (bytes, index) => {
    fileHash.update(bytes)
    sizeBytes += bytes.length
    return storeSegment(dependencies, report, index, bytes)
  }, { concurrency: WRITE_CONCURRENCY })

  if (hasDigest(report)) await acceptVideo(dependencies, report, { sizeBytes, sha256: fileHash.digest('hex'), segments })
}
