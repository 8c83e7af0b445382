import { atom, useAtom } from 'jotai'
import { useEffect, useId, useState } from 'react'
import { Keyboard } from 'react-native'
import { durations } from '../../../theme/index.js'

const sheetQueueAtom = atom([])

/** Stays true for the length of the exit animation after `isOpen` turns false. */
function useIsOpenOrClosing (isOpen) {
  const [wasOpen, setWasOpen] = useState(false)
  if (isOpen && !wasOpen) setWasOpen(true)
  const isClosing = wasOpen && !isOpen

  useEffect(() => {
    if (!isClosing) return
    const timer = setTimeout(() => setWasOpen(false), durations.exit)
    return () => clearTimeout(timer)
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
    setSheetQueue((ids) => [...ids, sheetId])
    return () => setSheetQueue((ids) => ids.filter((id) => id !== sheetId))
  }, [isQueued, sheetId, setSheetQueue])

  return isQueued && sheetQueue[0] === sheetId
}
