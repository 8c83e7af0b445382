import { useIsFocused } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import { useTheme } from '../../theme/index.js'

/** Sets the status bar `style` only while the screen is focused, since inactive tabs stay mounted. */
export function FocusedStatusBar ({ style }) {
  const { isDark } = useTheme()
  const isFocused = useIsFocused()
  const themeStyle = isDark ? 'light' : 'dark'

  return isFocused && <StatusBar style={style ?? themeStyle} />
}
