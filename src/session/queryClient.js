import { dehydrate, hydrate, QueryClient } from '@tanstack/react-query'
import { logError } from '../utils/logError.js'

const CACHE_KEY = 'queries'
// A refetch requests every restored page again.
const MAX_SAVED_PAGE_COUNT = 4

// A request is always made and fails at once, so that a screen can say so and offer Retry.
const REQUEST_OPTIONS = { networkMode: 'always', retry: false, gcTime: Infinity }

const isPersisted = (query) => query.meta?.isPersisted && query.state.data !== undefined

function truncatePages ({ pages, pageParams }) {
  return { pages: pages.slice(0, MAX_SAVED_PAGE_COUNT), pageParams: pageParams.slice(0, MAX_SAVED_PAGE_COUNT) }
}

export function createQueryClient () {
  return new QueryClient({ defaultOptions: { queries: REQUEST_OPTIONS, mutations: REQUEST_OPTIONS } })
}

/** Restores the infinite queries with `meta.isPersisted`, and saves them until the returned function is called. */
export async function persistQueries (queryClient, cache) {
  hydrate(queryClient, await cache.getValue(CACHE_KEY) ?? {})

  return queryClient.getQueryCache().subscribe(({ action, query }) => {
    if (action?.type !== 'success' || !isPersisted(query)) return
    const state = dehydrate(queryClient, { shouldDehydrateQuery: isPersisted, serializeData: truncatePages })
    cache.setValue(CACHE_KEY, state).catch(logError)
  })
}
