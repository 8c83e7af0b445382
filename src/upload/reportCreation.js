function getMetadata (item) {
  const { reportId: id, mode, recordedAt, timeZone, recipientIds, jobName, durationS } = item
  const { lat, lng, accuracyM, isLocationMocked } = item
  return { id, mode, recordedAt, timeZone, recipientIds, jobName, durationS, lat, lng, accuracyM, isLocationMocked }
}

async function postReport (api, body, signal) {
  try {
    return await api.reports.createReport(body, { signal })
  } catch (error) {
    if (!error.fields?.timeZone) throw error
    // A phone can name a zone that the server does not know, such as 'GMT+05:30'. The report must still publish.
    return api.reports.createReport({ ...body, timeZone: 'UTC' }, { signal })
  }
}

/** Creates the report of `item` on the server, or replaces its metadata, and saves its share link. */
export async function createReport ({ api, queueStore, emitQueue }, { item, signal }, digest) {
  const report = await postReport(api, { ...getMetadata(item), ...digest }, signal)
  if (report.shareUrl !== item.shareUrl) {
    await queueStore.updateItem(item.reportId, { shareUrl: report.shareUrl }, { state: item.state })
    await emitQueue()
  }
  return report
}
