import { useAtomValue } from 'jotai'
import { createContext, use, useMemo } from 'react'
import { useColorScheme } from 'react-native'
import { appearanceAtom } from '../state.js'
import { darkColors, lightColors } from './colors.js'

const ThemeContext = createContext(null)

/** Without `scheme`, follows the user's appearance setting. `maxFontScale` caps the system font scale. */
export function ThemeProvider ({ scheme, maxFontScale, children }) {
  const appearance = useAtomValue(appearanceAtom)
  const systemScheme = useColorScheme()
  const appScheme = appearance === 'system' ? systemScheme : appearance
  const isDark = (scheme ?? appScheme) === 'dark'
  const theme = useMemo(
    () => ({ colors: isDark ? darkColors : lightColors, isDark, maxFontScale }),
    [isDark, maxFontScale]
  )

  return <ThemeContext value={theme}>{children}</ThemeContext>
}

export function useTheme () {
  return use(ThemeContext)
}

/** Returns `createStyles(theme)`. Declare `createStyles` at module level, so that the result is memoized. */
export function useStyles (createStyles) {
  const theme = useTheme()
  return useMemo(() => createStyles(theme), [createStyles, theme])
}
