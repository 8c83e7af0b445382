import { Modal, Pressable, StyleSheet, View } from 'react-native'
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import Animated from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { radii, spacing, useStyles } from '../../../theme/index.js'
import { useFooterPadding } from '../ScreenFooter.js'
import { ToastHost } from '../ToastHost.js'
import { useSheetMotion } from './useSheetMotion.js'

const MAX_PANEL_WIDTH = 560
const TALL_PANEL_HEIGHT = 690

/** The backdrop and panel of a sheet. The backdrop, a swipe and system back all call `onClose`. */
export function SheetModal ({ label, isOpen, isTall, onClose, children }) {
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  const paddingBottom = useFooterPadding()
  const { dragGesture, backdropStyle, panelStyle } = useSheetMotion({ isOpen, onClose })

  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={[styles.fill, !isOpen && styles.closing]}>
        <Animated.View style={[styles.backdrop, backdropStyle]} />
        <KeyboardAvoidingView
          behavior='padding'
          keyboardVerticalOffset={spacing.md - paddingBottom}
          onAccessibilityEscape={onClose}
          style={styles.fill}
        >
          <Pressable
            aria-hidden
            accessible={false}
            tabIndex={-1}
            testID='sheet-backdrop'
            onPress={onClose}
            style={[styles.dismissArea, { height: insets.top + spacing.md }]}
          />
          <GestureDetector gesture={dragGesture}>
            <Animated.View style={[styles.panel, isTall && styles.tallPanel, { paddingBottom }, panelStyle]}>
              <View style={styles.handle} />
              {children}
            </Animated.View>
          </GestureDetector>
        </KeyboardAvoidingView>
        <ToastHost />
      </GestureHandlerRootView>
    </Modal>
  )
}

const createStyles = ({ colors }) => StyleSheet.create({
  fill: { flex: 1 },
  // A second tap during the exit animation must not repeat the action.
  closing: { pointerEvents: 'none' },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
  dismissArea: { flexGrow: 1, outlineStyle: 'solid', outlineWidth: 0 },
  panel: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_PANEL_WIDTH,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface
  },
  tallPanel: { height: TALL_PANEL_HEIGHT },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginVertical: spacing.sm,
    borderRadius: radii.full,
    opacity: 0.55,
    backgroundColor: colors.borderStrong
  }
})
