import { atom } from 'jotai'

// The signed-in user's state. The session writes these atoms and screens only read them.
export const sessionAtom = atom(null)
export const userAtom = atom(null)
export const recipientsAtom = atom([])
export const queueItemsAtom = atom([])
/** Maps a report id to `{ uploadedBytes, totalBytes }`. Read it through useUploadProgress. */
export const uploadProgressAtom = atom({})

/** False only when the phone is known to have no network. */
export const isOnlineAtom = atom(true)
/** Whether the API answered the latest request. */
export const isServerReachableAtom = atom(true)

export const isRecordingAtom = atom(false)

/** 'system', 'light' or 'dark'. */
export const appearanceAtom = atom('system')
