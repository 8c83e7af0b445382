import { getDigest } from './digest.js'
import { uploadFile } from './fileUpload.js'
import { createReport } from './reportCreation.js'
import { completeUpload, uploadSegments } from './segmentUpload.js'
import { openVideo } from './video.js'

async function transferHighQuality (context, attempt) {
  const digest = await getDigest(context, attempt)
  const report = await createReport(context, attempt, digest)
  if (report.state !== 'uploading') return

  // iOS defers a native task that the background task creates, so an engine that is not started sends segments.
  const canUploadFile = report.storedSegmentCount === 0 && context.isStarted()
  if (canUploadFile && await uploadFile(context, attempt)) return
  await completeUpload(context, attempt, digest)
}

/** Sends the unsent segments while the file is being hashed, then those that the muxer rewrote. */
async function uploadLiveRemainder (context, attempt) {
  const { video, progress, sentHashes } = attempt

  async function uploadRewrittenSegments () {
    const { segmentHashes } = await getDigest(context, attempt)
    const isRewritten = (index) => sentHashes.has(index) && sentHashes.get(index) !== segmentHashes[index]
    const rewrittenIndexes = video.segmentIndexes.filter(isRewritten)
    progress.setStoredCount(progress.getStoredCount() - rewrittenIndexes.length)
    await uploadSegments(context, attempt, rewrittenIndexes)
  }

  const unsentIndexes = video.segmentIndexes.filter((index) => !sentHashes.has(index))
  await Promise.all([uploadSegments(context, attempt, unsentIndexes), uploadRewrittenSegments()])
}

async function transferLive (context, attempt) {
  const report = await createReport(context, attempt)
  if (report.state !== 'uploading') return

  if (attempt.sentHashes) await uploadLiveRemainder(context, attempt)
  await completeUpload(context, attempt, await getDigest(context, attempt))
}

/**
 * Resolves once the server has accepted the whole video. `attempt` is `{ item, progress, signal }`, plus
 * `sentHashes` (the hash of each segment sent while recording, by index) directly after a Live recording.
 */
export async function transferReport (context, attempt) {
  const video = await openVideo(context.videoFiles, attempt.item)
  // The server ignores the id of a recipient that it does not know yet.
  await context.recipientSync.pushChanges()
  const transfer = attempt.item.mode === 'live' ? transferLive : transferHighQuality
  await transfer(context, { ...attempt, video })
}
