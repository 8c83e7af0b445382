import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { spacing, useTheme } from '../../theme/index.js'
import { FocusedStatusBar } from './FocusedStatusBar.js'
import { ScreenFooter } from './ScreenFooter.js'

// The distance below the caret that stays visible: the rest of the field and its error message.
const CARET_CLEARANCE = 52

/** A fixed `header` and `footer` around scrolling content. `headerColor` also fills the status bar area. */
export function Screen ({ header, footer, isTab, isScrollable = true, headerColor = 'background', contentStyle, children }) {
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()
  const [footerHeight, setFooterHeight] = useState(0)
  const bottomInset = isTab || footer ? 0 : insets.bottom
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right }

  return (
    <View style={[styles.fill, sideInsets, { backgroundColor: colors.background }]}>
      <FocusedStatusBar style={headerColor === 'brand' ? 'light' : undefined} />
      <View style={{ paddingTop: insets.top, backgroundColor: colors[headerColor] }}>{header}</View>
      {!isScrollable && <View style={[styles.fill, { paddingBottom: bottomInset }, contentStyle]}>{children}</View>}
      {isScrollable && (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + CARET_CLEARANCE}
          keyboardShouldPersistTaps='handled'
          style={styles.fill}
          contentContainerStyle={[styles.content, { paddingBottom: bottomInset + spacing.md }, contentStyle]}
        >
          {children}
        </KeyboardAwareScrollView>
      )}
      {footer && (
        <ScreenFooter isTab={isTab} onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </ScreenFooter>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.gutter }
})
