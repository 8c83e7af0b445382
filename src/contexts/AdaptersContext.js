import { createContext, useContext } from 'react'

export const AdaptersContext = createContext(null)

/** The adapters that the entry file passed in; `createDeviceAdapters` lists them. */
export function useAdapters () {
  return useContext(AdaptersContext)
}
