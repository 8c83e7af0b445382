// iOS picks the demuxer by the file's extension, so the camera's is kept.
function getVideoPath (reportId, cameraPath) {
  return `videos/${reportId}.${cameraPath.split('.').pop()}`
}

/**
 * Moves a recording out of the cache directory, which the system may purge. Resolves to the row's
 * `{ localFileUri, sizeBytes }`, or to null without footage. A call that was cut off can be repeated.
 */
export async function saveFootage ({ videoFiles, onError }, reportId, cameraPath) {
  if (!cameraPath) return null
  const videoPath = getVideoPath(reportId, cameraPath)
  if (await videoFiles.getSize(cameraPath)) await videoFiles.moveFile(cameraPath, videoPath).catch(onError)

  const unmovedSizeBytes = await videoFiles.getSize(cameraPath)
  if (unmovedSizeBytes) {
    // A full disk can fail the move and leave a partial copy. The video can still be sent from where it is.
    await videoFiles.deleteFile(videoPath)
    return { localFileUri: cameraPath, sizeBytes: unmovedSizeBytes }
  }
  const sizeBytes = await videoFiles.getSize(videoPath)
  return sizeBytes ? { localFileUri: videoPath, sizeBytes } : null
}

/** Turns each recording that a killed app left behind into an interrupted draft. */
export async function recoverRecordings (context) {
  const items = await context.queueStore.listItems()
  for (const { reportId, localFileUri } of items.filter(({ state }) => state === 'recording')) {
    const footage = await saveFootage(context, reportId, localFileUri) ?? { localFileUri: null }
    await context.queueStore.updateItem(reportId, { ...footage, state: 'draft', isInterrupted: true })
  }
}
