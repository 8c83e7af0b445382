import pMap from 'p-map'

// Reads run off the JavaScript thread and hashes on it, so the two overlap.
const READ_CONCURRENCY = 3

async function computeDigest ({ videoFiles, uplink }, { video, signal }) {
  const hashSegment = async (index) => videoFiles.hashBytes(await video.readSegment(index))
  const [segmentHashes, sha256] = await Promise.all([
    pMap(video.segmentIndexes, hashSegment, { concurrency: READ_CONCURRENCY, signal }),
    // On iOS a whole-file hash would block a Live recording's reads. The segment hashes cover every byte.
    uplink.getLiveRecordingSignal().aborted ? null : videoFiles.hashFile(video.path)
  ])
  return { sizeBytes: video.sizeBytes, sha256: sha256 ?? undefined, segmentHashes }
}

/** The digest of the attempt's video, computed once and kept for later attempts. */
export async function getDigest (context, attempt) {
  const { item, video } = attempt
  const savedDigest = await context.queueStore.getDigest(item.reportId)
  if (savedDigest?.sizeBytes === video.sizeBytes) return savedDigest

  const digest = await computeDigest(context, attempt)
  await context.queueStore.updateItem(item.reportId, { digest, sizeBytes: video.sizeBytes })
  return digest
}
