import { useAtomValue } from 'jotai'
import { userAtom } from '../state.js'

/** The server's latest answer for the signed-in user, with the entitlement. */
export function useUser () {
  return useAtomValue(userAtom)
}
