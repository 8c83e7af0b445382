import { Text as NativeText, StyleSheet } from 'react-native'
import { typography, useTheme } from '../../theme/index.js'

// Titles are large already: at the largest system sizes a single word would not fit on a line.
const MAX_FONT_SCALE_BY_VARIANT = { display: 1.3, title1: 1.5, title2: 1.8 }

export function Text ({ variant = 'body', color = 'text', align, isTabular, style, ...textProps }) {
  const { colors, maxFontScale } = useTheme()

  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale ?? MAX_FONT_SCALE_BY_VARIANT[variant]}
      style={[typography[variant], { color: colors[color], textAlign: align }, isTabular && styles.tabular, style]}
      {...textProps}
    />
  )
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] }
})
