import { useIsFocused } from 'expo-router'
import { useSetAtom } from 'jotai'
import { useEffect } from 'react'
import { locationStatusAtom } from '../atoms.js'
import { isFixRecent, watchLocation } from '../recorder/location.js'

const EXPIRY_INTERVAL_MS = 15_000

/** Keeps locationStatusAtom current while the screen has focus. */
export function useLocationWatch (isLocationAllowed) {
  const isFocused = useIsFocused()
  const setStatus = useSetAtom(locationStatusAtom)

  useEffect(() => {
    if (!isFocused) return
    if (!isLocationAllowed) {
      setStatus({ fix: null, isSearching: false })
      return
    }

    function expireFix ({ isSearching }) {
      setStatus(({ fix }) => ({ fix: isFixRecent(fix, Date.now()) ? fix : null, isSearching }))
    }

    expireFix({ isSearching: true })
    const intervalId = setInterval(() => expireFix({ isSearching: false }), EXPIRY_INTERVAL_MS)
    const stopWatching = watchLocation((fix) => {
      if (isFixRecent(fix, Date.now())) setStatus({ fix, isSearching: false })
    })

    return () => {
      clearInterval(intervalId)
      stopWatching()
    }
  }, [isFocused, isLocationAllowed, setStatus])
}
