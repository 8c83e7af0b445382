import { useAtomValue } from 'jotai'
import { recipientsAtom } from '../state.js'

/** The recipients with `recipientIds`, without those that have been deleted. */
export function useRecipientsByIds (recipientIds) {
  return useAtomValue(recipientsAtom).filter(({ id }) => recipientIds.includes(id))
}
