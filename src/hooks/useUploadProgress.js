import { atom, useAtomValue } from 'jotai'
import { useMemo } from 'react'
import { uploadProgressAtom } from '../state.js'

/**
 * One report's `{ uploadedBytes, totalBytes }`, or null before its first progress event.
 * The caller renders again on each event, so call it in a leaf component.
 */
export function useUploadProgress (reportId) {
  return useAtomValue(useMemo(() => atom((get) => get(uploadProgressAtom)[reportId] ?? null), [reportId]))
}
