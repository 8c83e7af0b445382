import { useAtomValue } from 'jotai'
import { queueItemsAtom } from '../state.js'

/** The unsent report with `reportId`, or undefined once it is published or deleted. */
export function useQueueItem (reportId) {
  return useAtomValue(queueItemsAtom).find((item) => item.reportId === reportId)
}
