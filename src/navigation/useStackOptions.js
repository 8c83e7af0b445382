import { useTheme } from '../theme/index.js'

/** Each screen draws its own header. The background shows during a transition. */
export function useStackOptions () {
  const { colors } = useTheme()
  return { headerShown: false, contentStyle: { backgroundColor: colors.background } }
}
