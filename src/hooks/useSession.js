import { useAtomValue } from 'jotai'
import { sessionAtom } from '../state.js'

/** The signed-in user's `{ userId, api, uploadEngine, syncSession }`. */
export function useSession () {
  return useAtomValue(sessionAtom)
}
