import { StyleSheet, View } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { spacing, ThemeProvider, useIsShortWindow } from '../../../theme/index.js'
import { IconButton } from '../IconButton.js'
import { Text } from '../Text.js'
import { SheetModal } from './SheetModal.js'
import { SheetScrollView } from './SheetScrollView.js'
import { useSheetPresentation } from './useSheetPresentation.js'

function SheetHeader ({ title, onClose }) {
  const isShortWindow = useIsShortWindow()
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible)
  // In a short window, the space above the keyboard fits only the content and the footer.
  if (isShortWindow && isKeyboardVisible) return null

  return (
    <View style={styles.header}>
      <Text role='heading' variant='title2' style={styles.fill}>{title}</Text>
      <IconButton icon='close' accessibilityLabel='Close' onPress={onClose} />
    </View>
  )
}

/**
 * With `hasList` the sheet has a fixed height and its children do their own scrolling.
 * `label` names a sheet that has no `title`. A sheet follows the app theme, also over Capture.
 */
export function BottomSheet ({ isOpen, onClose, title, label = title, hasList, footer, children }) {
  const isPresented = useSheetPresentation(isOpen)
  if (!isPresented) return null

  return (
    <ThemeProvider>
      <SheetModal label={label} isOpen={isOpen} isTall={hasList} onClose={onClose}>
        {title && <SheetHeader title={title} onClose={onClose} />}
        {hasList
          ? <View style={[styles.content, styles.fill]}>{children}</View>
          : <SheetScrollView contentContainerStyle={styles.content}>{children}</SheetScrollView>}
        {footer && <View style={styles.footer}>{footer}</View>}
      </SheetModal>
    </ThemeProvider>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.xl,
    paddingRight: spacing.gutter,
    paddingBottom: spacing.md
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  footer: { gap: spacing.buttonGap, paddingHorizontal: spacing.gutter, paddingTop: spacing.md }
})
