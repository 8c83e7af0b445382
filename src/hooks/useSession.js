import { useAtomValue } from 'jotai'
import { sessionAtom } from '../state.js'

/** The signed-in user's `{ userId, api, cache, uploadEngine, synchronize }`. */
export function useSession () {
  return useAtomValue(sessionAtom)
}
