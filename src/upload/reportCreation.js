function getMetadata (item) {
  const { reportId: id, mode, recordedAt, timeZone, recipientIds, jobName, durationS } = item
  const { lat, lng, accuracyM, isLocationMocked } = item
  return { id, mode, recordedAt, timeZone, recipientIds, jobName, durationS, lat, lng, accuracyM, isLocationMocked }
}

/** Creates the report of `item` on the server, or replaces its metadata, and saves its share link. */
export async function createReport ({ api, queueStore, emitQueue }, { item, signal }, digest) {
  const report = await api.reports.createReport({ ...getMetadata(item), ...digest }, { signal })
  if (report.shareUrl !== item.shareUrl) {
    await queueStore.updateItem(item.reportId, { shareUrl: report.shareUrl }, { state: item.state })
    await emitQueue()
  }
  return report
}
