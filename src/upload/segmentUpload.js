import pMap from 'p-map'
import { VideoFileError } from './errors.js'

/** Enough to fill the link between acknowledgements. More would only add to what a disconnect loses. */
export const SEGMENT_CONCURRENCY_BY_MODE = { live: 4, hq: 2 }
const MAX_COMPLETION_REQUESTS = 4

export async function uploadSegments ({ api, uplink }, { item, video, progress, signal }, indexes) {
  async function uploadSegment (index) {
    await uplink.waitForAccess(item.reportId)
    await api.reports.uploadSegment(item.reportId, index, await video.readSegment(index), { signal })
    progress.setStoredCount(progress.getStoredCount() + 1)
  }

  // On a very slow link, concurrent segments can all time out where a single one would arrive.
  const concurrency = item.attempts > 0 ? 1 : SEGMENT_CONCURRENCY_BY_MODE[item.mode]
  await pMap(indexes, uploadSegment, { concurrency, signal })
}

/** Sends the segments that the server lacks for `digest`, until it accepts the upload. */
export async function completeUpload (context, attempt, digest) {
  const { item, video, progress, signal } = attempt
  for (let requestCount = 1; ; requestCount++) {
    const { state, missingSegmentIndexes } = await context.api.reports.completeUpload(item.reportId, digest, { signal })
    if (state !== 'uploading') return
    if (requestCount === MAX_COMPLETION_REQUESTS) {
      throw new VideoFileError('integrity_mismatch', `segments ${missingSegmentIndexes} never match their hashes`)
    }
    progress.setStoredCount(video.segmentIndexes.length - missingSegmentIndexes.length)
    await uploadSegments(context, attempt, missingSegmentIndexes)
  }
}
