import { useIsFocused } from 'expo-router'
import { useEffect } from 'react'
import { Screen } from '../../components/ui/index.js'
import { useAuth } from '../../hooks/useAuth.js'
import { ThemeProvider } from '../../theme/index.js'
import { PermissionExplanation } from './components/PermissionExplanation.js'
import { Viewfinder } from './components/Viewfinder.js'
import { usePermissions } from './hooks/usePermissions.js'

// Larger controls would cover the picture.
const MAX_VIEWFINDER_FONT_SCALE = 1.3

export function CaptureScreen () {
  const isFocused = useIsFocused()
  const { refreshUser } = useAuth()
  const { permissions, canRecord, requestPermissions } = usePermissions()

  useEffect(() => {
    if (isFocused) refreshUser()
  }, [isFocused, refreshUser])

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
