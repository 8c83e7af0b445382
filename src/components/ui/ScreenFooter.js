import { StyleSheet } from 'react-native'
import { KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { spacing, useTheme } from '../../theme/index.js'

/** Returns the padding that keeps a button at the bottom of the window clear of the home indicator. */
export function useFooterPadding () {
  const insets = useSafeAreaInsets()
  return Math.max(insets.bottom + spacing.xs, spacing.lg)
}

/** Holds a screen's buttons above the home indicator and the keyboard. On a tab, the tab bar takes the inset. */
export function ScreenFooter ({ isTab, onLayout, children }) {
  const { colors } = useTheme()
  const footerPadding = useFooterPadding()
  const paddingBottom = isTab ? spacing.md : footerPadding

  return (
    <KeyboardStickyView
      enabled={!isTab}
      offset={{ opened: paddingBottom - spacing.md }}
      onLayout={onLayout}
      style={[styles.footer, { paddingBottom, backgroundColor: colors.background }]}
    >
      {children}
    </KeyboardStickyView>
  )
}

const styles = StyleSheet.create({
  footer: { gap: spacing.buttonGap, paddingHorizontal: spacing.gutter, paddingTop: spacing.md }
})
