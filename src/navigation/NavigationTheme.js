import { DarkTheme, DefaultTheme, ThemeProvider as RouterThemeProvider } from 'expo-router'
import { setBackgroundColorAsync } from 'expo-system-ui'
import { useAtomValue } from 'jotai'
import { useEffect, useMemo } from 'react'
import { useAdapters } from '../contexts/AdaptersContext.js'
import { appearanceAtom } from '../state.js'
import { useTheme } from '../theme/index.js'
import { logError } from '../utils/logError.js'

function createRouterTheme ({ colors, isDark }) {
  const baseTheme = isDark ? DarkTheme : DefaultTheme
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }
}

/** Applies the app theme to native views, and to the navigators and the window, which show during a transition. */
export function NavigationTheme ({ children }) {
  const { nativeAppearance } = useAdapters()
  const appearance = useAtomValue(appearanceAtom)
  const theme = useTheme()
  const routerTheme = useMemo(() => createRouterTheme(theme), [theme])

  useEffect(() => {
    nativeAppearance.setAppearance(appearance)
  }, [nativeAppearance, appearance])

  useEffect(() => {
    setBackgroundColorAsync(theme.colors.background).catch(logError)
  }, [theme])

  return <RouterThemeProvider value={routerTheme}>{children}</RouterThemeProvider>
}
