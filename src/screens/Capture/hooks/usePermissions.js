import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from 'expo-location'
import { useCallback, useEffect } from 'react'
import { useAdapters } from '../../../contexts/AdaptersContext.js'
import { logError } from '../../../utils/logError.js'
import { showErrorToast } from '../../../utils/toast.js'
import { useValueOnFocus } from './useValueOnFocus.js'

/** `permissions` is null at first, then has the responses for `camera`, `microphone` and `location`. */
export function usePermissions () {
  const { camera } = useAdapters()
  const [permissions, reloadPermissions] = useValueOnFocus(useCallback(
    async () => ({ ...await camera.getPermissions(), location: await getForegroundPermissionsAsync() }),
    [camera]
  ))

  const canRecord = permissions !== null && permissions.camera.granted && permissions.microphone.granted
  // Android reports an expired one-time permission as 'denied', so `status` cannot decide this.
  const shouldRequestLocation = canRecord && !permissions.location.granted && permissions.location.canAskAgain

  // On iOS a permission dialog ends a recording, so location is requested as soon as the camera opens.
  useEffect(() => {
    if (shouldRequestLocation) requestForegroundPermissionsAsync().then(reloadPermissions, logError)
  }, [shouldRequestLocation, reloadPermissions])

  const requestPermissions = () => camera.requestPermissions().then(reloadPermissions, showErrorToast)

  return { permissions, canRecord, requestPermissions }
}
