import { atom } from 'jotai'

// These values change about twice a second. Only leaf components read them, so the camera does not render again.

export const INITIAL_RECORDING_PROGRESS = { durationS: 0, fileSizeBytes: 0 }

export const recordingProgressAtom = atom(INITIAL_RECORDING_PROGRESS)
export const locationStatusAtom = atom({ fix: null, isSearching: false })
