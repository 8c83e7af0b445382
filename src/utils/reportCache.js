export const getReportKey = (reportId) => ['report', reportId]
export const getReportListKey = (search) => ['reports', search]

const SAVED_LIST_KEY = getReportListKey('')

export function flattenReportPages (data) {
  return data.pages.flatMap((page) => page.reports)
}

/** Returns the report from the list that is saved for offline use. It has no `alerts`. */
export function findSavedReport (queryClient, reportId) {
  const data = queryClient.getQueryData(SAVED_LIST_KEY)
  return data && flattenReportPages(data).find(({ id }) => id === reportId)
}

function prependReport (data, report) {
  const pages = data.pages.map((page, index) => {
    const otherReports = page.reports.filter(({ id }) => id !== report.id)
    return { ...page, reports: index === 0 ? [report, ...otherReports] : otherReports }
  })
  return { ...data, pages }
}

/** Lists `report` as sent at once, so that it does not vanish between leaving the queue and the next response. */
export function cachePublishedReport (queryClient, report) {
  queryClient.setQueryData(getReportKey(report.id), report)
  queryClient.setQueryData(SAVED_LIST_KEY, (data) => data && prependReport(data, report))
  queryClient.invalidateQueries()
}
