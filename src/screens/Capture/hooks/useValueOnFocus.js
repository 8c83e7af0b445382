import { useIsFocused } from 'expo-router'
import { useCallback, useEffect, useState } from 'react'
import { AppState } from 'react-native'
import { logError } from '../../../utils/logError.js'

/** The result of `loadValue`, loaded again whenever the user returns to the screen or the app. Null at first. */
export function useValueOnFocus (loadValue) {
  const isFocused = useIsFocused()
  const [value, setValue] = useState(null)
  const reloadValue = useCallback(() => loadValue().then(setValue, logError), [loadValue])

  useEffect(() => {
    if (!isFocused) return
    reloadValue()
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') reloadValue()
    })
    return () => subscription.remove()
  }, [isFocused, reloadValue])

  return [value, reloadValue]
}
