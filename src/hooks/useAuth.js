import { useContext } from 'react'
import { AuthContext } from '../contexts/AuthContext.js'

/** The actions that `createAuth` returns. */
export function useAuth () {
  return useContext(AuthContext)
}
