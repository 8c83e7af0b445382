import { useAtomValue } from 'jotai'
import { sessionAtom } from '../state.js'

/** The signed-in user's `{ userId, api, cache, uploadEngine, syncSession }`. */
export function useSession () {
  return useAtomValue(sessionAtom)
}
