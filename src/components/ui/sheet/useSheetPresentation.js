import { atom, useAtom } from 'jotai'
import { useEffect, useId, useState } from 'react'
import { Keyboard } from 'react-native'
import { durations } from '../../../theme/index.js'

// iOS dismisses a modal asynchronously after it unmounts, and reports nothing to an unmounted component.
export const NATIVE_DISMISSAL_MS = 100

const sheetQueueAtom = atom([])

/** Stays true for the length of the exit animation after `isOpen` turns false. */
function useIsOpenOrClosing (isOpen) {
  const [wasOpen, setWasOpen] = useState(false)
  if (isOpen && !wasOpen) setWasOpen(true)
  const isClosing = wasOpen && !isOpen

  useEffect(() => {
    if (!isClosing) return
    const timeoutId = setTimeout(() => setWasOpen(false), durations.exit)
    return () => clearTimeout(timeoutId)
  }, [isClosing])

  return wasOpen
}

/**
 * Returns whether the sheet's modal should be mounted. iOS drops a modal that is presented while
 * another is on screen, so open sheets wait in a queue and only the first is presented.
 */
export function useSheetPresentation (isOpen) {
  const sheetId = useId()
  const isQueued = useIsOpenOrClosing(isOpen)
  const [sheetQueue, setSheetQueue] = useAtom(sheetQueueAtom)

  useEffect(() => {
    if (!isQueued) return
    Keyboard.dismiss()
    const entry = { sheetId }
    const removeEntry = () => setSheetQueue((entries) => entries.filter((queuedEntry) => queuedEntry !== entry))
    setSheetQueue((entries) => [...entries, entry])
    return () => { setTimeout(removeEntry, NATIVE_DISMISSAL_MS) }
  }, [isQueued, sheetId, setSheetQueue])

  return isQueued && sheetQueue[0]?.sheetId === sheetId
}
