import { StyleSheet } from 'react-native'
import { spacing, typography, useTheme } from '../../theme/index.js'

/** Returns the themed props of a borderless text input that fills a row. */
export function useInputProps () {
  const { colors, isDark, maxFontScale } = useTheme()

  return {
    // In landscape, Android would replace the screen with its own editor.
    disableFullscreenUI: true,
    maxFontSizeMultiplier: maxFontScale,
    keyboardAppearance: isDark ? 'dark' : 'light',
    placeholderTextColor: colors.textSecondary,
    selectionColor: colors.accent,
    style: [styles.input, { color: colors.text }]
  }
}

const styles = StyleSheet.create({
  input: {
    ...typography.field,
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    // The surrounding frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0
  }
})
