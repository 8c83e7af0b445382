import { useFocusEffect } from 'expo-router'
import { useCallback } from 'react'
import { Screen } from '../../components/ui/index.js'
import { useAuth } from '../../hooks/useAuth.js'
import { ThemeProvider } from '../../theme/index.js'
import { PermissionExplanation } from './components/PermissionExplanation.js'
import { Viewfinder } from './components/Viewfinder.js'
import { usePermissions } from './hooks/usePermissions.js'

// Larger controls would cover the picture.
const MAX_VIEWFINDER_FONT_SCALE = 1.3

export function CaptureScreen () {
  const { refreshUser } = useAuth()
  const { permissions, canRecord, requestPermissions } = usePermissions()

  useFocusEffect(useCallback(() => { refreshUser() }, [refreshUser]))

  if (canRecord) {
    return (
      <ThemeProvider scheme='dark' maxFontScale={MAX_VIEWFINDER_FONT_SCALE}>
        <Viewfinder isLocationAllowed={permissions.location.granted} />
      </ThemeProvider>
    )
  }

  return (
    <ThemeProvider scheme='dark'>
      {permissions
        ? <PermissionExplanation permissions={permissions} onRequest={requestPermissions} />
        : <Screen isTab />}
    </ThemeProvider>
  )
}
