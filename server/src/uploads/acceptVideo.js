import { probeVideo } from '../media/probeVideo.js'
import { enqueuePublishJob } from '../publishing/jobs.js'
import { assertVideoIntegrity } from '../reports/reportDigest.js'
import { replaceReportObjects } from '../reports/reportFiles.js'
import { assertUploading, runWithLockedReport, updateReportRow } from '../reports/reportQueries.js'
import { createObjectSource } from '../storage/objectSource.js'

/**
 * Moves the report to `processing` with `video`, `{ sizeBytes, sha256, segments }` as the server computed them.
 * The slow checks run before the lock is taken, so whatever changed meanwhile is checked again under it.
 */
export async function acceptVideo ({ database, objectStore, keyring, clock }, report, video) {
  assertVideoIntegrity(report, video)
  const source = createObjectSource(objectStore, keyring.unwrapKey(report.wrappedDataKey), video.segments)
  const probe = await probeVideo(source)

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
      durationS: Math.max(Math.round(probe.durationS), 1),
      probe,
      receivedAt: clock.now()
    })
    await enqueuePublishJob(transaction, report.id)
  })
}
