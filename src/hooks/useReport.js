import { useQuery, useQueryClient } from '@tanstack/react-query'
import { findSavedReport, getReportKey } from '../utils/reportCache.js'
import { useSession } from './useSession.js'

const POLL_INTERVAL_MS = 1500

function isChanging (report) {
  return report?.state === 'processing' || report?.alerts?.some(({ state }) => state === 'pending')
}

/** The query for a sent report. Until the server answers, its data can be a saved copy without `alerts`. */
export function useReport (reportId) {
  const { api } = useSession()
  const queryClient = useQueryClient()
  return useQuery({
    queryKey: getReportKey(reportId),
    queryFn: () => api.reports.getReport(reportId),
    initialData: () => findSavedReport(queryClient, reportId),
    refetchInterval: (query) => isChanging(query.state.data) ? POLL_INTERVAL_MS : false
  })
}
