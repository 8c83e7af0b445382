import { probeVideo } from '../media/probeVideo.js'
import { enqueuePublishJob } from '../publishing/jobs.js'
import { assertVideoIntegrity } from '../reports/reportDigest.js'
import { replaceReportObjects } from '../reports/reportFiles.js'
import { assertUploading, getOwnReport, runWithLockedReport, updateReportRow } from '../reports/reportQueries.js'
import { createObjectSource } from '../storage/objectSource.js'

async function probeSegments ({ database, objectStore, keyring }, report, segments) {
  try {
    return await probeVideo(createObjectSource(objectStore, keyring.unwrapKey(report.wrappedDataKey), segments))
  } catch (error) {
    // Segments that a concurrent DELETE has removed are `not_found`, not a storage fault.
    await getOwnReport(database, report.userId, report.id)
    throw error
  }
}

/**
 * Moves the report to `processing` with `video`, `{ sizeBytes, sha256, segments }` as the server computed them.
 * The slow checks run before the lock is taken, so whatever changed meanwhile is checked again under it.
 */
export async function acceptVideo (dependencies, report, video) {
  const { database, clock } = dependencies
  assertVideoIntegrity(report, video)
  const probe = await probeSegments(dependencies, report, video.segments)

  await runWithLockedReport(database, report, async (transaction, lockedReport) => {
    const isAlreadyAccepted = lockedReport.state !== 'uploading' && lockedReport.sha256 === video.sha256
    if (isAlreadyAccepted) return
    assertUploading(lockedReport)
    assertVideoIntegrity(lockedReport, video)

    // Restores any verified segment that a concurrent request replaced, and drops those beyond sizeBytes.
    await replaceReportObjects(transaction, report.id, 'original', video.segments)
    await updateReportRow(transaction, report.id, {
      state: 'processing',
      sizeBytes: video.sizeBytes,
      sha256: video.sha256,
      segmentHashes: null,
      originalRecipientIds: lockedReport.recipientIds,
      durationS: Math.max(Math.round(probe.durationS), 1),
      probe,
      receivedAt: clock.now()
    })
    await enqueuePublishJob(transaction, report.id)
  })
}
