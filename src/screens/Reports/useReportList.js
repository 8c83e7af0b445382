import { useInfiniteQuery } from '@tanstack/react-query'
import { useIsFocused } from 'expo-router'
import { useAtomValue } from 'jotai'
import { useSession } from '../../hooks/useSession.js'
import { queueItemsAtom } from '../../state.js'
import { matchesSearch } from '../../utils/matchesSearch.js'
import { flattenReportPages, getReportListKey } from '../../utils/reportCache.js'
import { useDebouncedValue } from './useDebouncedValue.js'

const SEARCH_DELAY_MS = 250

function useReportsQuery (search, isEnabled) {
  const { api } = useSession()
  return useInfiniteQuery({
    queryKey: getReportListKey(search),
    queryFn: ({ pageParam }) => api.reports.listReports({ search, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenReportPages,
    enabled: isEnabled,
    ...(search === '' ? { meta: { isPersisted: true } } : { gcTime: 0 })
  })
}

/** The unsent items and the sent reports whose job name matches `search`, both newest first. */
export function useReportList (search) {
  const queueItems = useAtomValue(queueItemsAtom)
  const isTyping = useDebouncedValue(search, SEARCH_DELAY_MS) !== search
  // A query fetches again whenever it becomes enabled, so comment counts are fresh on each visit.
  const query = useReportsQuery(search, useIsFocused() && !isTyping)
  const savedReports = useReportsQuery('', false).data ?? []

  const isMatch = ({ jobName }) => search === '' || matchesSearch([jobName], search)
  // The saved list answers a search at once, and offline; the server's answer adds the older reports.
  const reports = query.data ?? savedReports.filter(isMatch)

  return {
    query,
    unsentItems: queueItems.filter(isMatch).reverse(),
    // The server also lists a report that is still in the queue as `processing`.
    sentReports: reports.filter(({ id }) => !queueItems.some(({ reportId }) => reportId === id))
  }
}
