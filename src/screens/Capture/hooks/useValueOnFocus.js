import { useFocusEffect } from 'expo-router'
import { useCallback, useState } from 'react'
import { AppState } from 'react-native'
import { logError } from '../../../utils/logError.js'

/** The result of `loadValue`, loaded again whenever the user returns to the screen or the app. Null at first. */
export function useValueOnFocus (loadValue) {
  const [value, setValue] = useState(null)
  const reloadValue = useCallback(() => loadValue().then(setValue, logError), [loadValue])

  useFocusEffect(useCallback(() => {
    reloadValue()
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') reloadValue()
    })
    return () => subscription.remove()
  }, [reloadValue]))

  return [value, reloadValue]
}
