import { useKeepAwake } from 'expo-keep-awake'
import { useIsFocused } from 'expo-router'
import { useEffect } from 'react'
import { AppState, BackHandler, Platform } from 'react-native'

/** While mounted, keeps the screen awake, blocks Back, and stops the recording when the app loses the camera. */
export function RecordingGuard ({ onStop }) {
  const isFocused = useIsFocused()

  // Deactivation rejects when Android has already destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true })

  useEffect(() => {
    if (Platform.OS !== 'android') return
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true)
    return () => subscription.remove()
  }, [])

  useEffect(() => {
    // iOS stops the camera even in the 'inactive' state, and recordAsync does not always settle afterwards.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') onStop('interrupted')
    })
    return () => subscription.remove()
  }, [onStop])

  useEffect(() => {
    // A deep link can open another screen.
    if (!isFocused) onStop('interrupted')
  }, [isFocused, onStop])

  return null
}
