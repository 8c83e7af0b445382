import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context'
import { FocusedStatusBar } from '../../../components/ui/index.js'
import { useIsLandscape } from '../../../hooks/useIsLandscape.js'
import { spacing, useStyles } from '../../../theme/index.js'

const MAX_HEADER_WIDTH = 480

/** Arranges the controls over `children`. The picture and the buttons stay still when a recording hides the tab bar. */
export function ViewfinderLayout ({ isRecording, header, footer, controls, children }) {
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  const frame = useSafeAreaFrame()
  const isLandscape = useIsLandscape()
  const [idleHeight, setIdleHeight] = useState('100%')
  const overlayBounds = {
    height: isRecording ? idleHeight : '100%',
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right
  }
  // In landscape the footer is beside the controls, so it can move into the space of the tab bar.
  const contentBounds = isLandscape && isRecording && { height: frame.height - insets.top - insets.bottom }

  function handleLayout ({ nativeEvent }) {
    if (!isRecording) setIdleHeight(nativeEvent.layout.height)
  }

  return (
    <View style={styles.screen} onLayout={handleLayout}>
      <FocusedStatusBar />
      <View style={[styles.preview, { height: frame.height }]}>{children}</View>
      <View style={[styles.overlay, isLandscape && styles.landscapeOverlay, overlayBounds]}>
        <View style={[styles.content, contentBounds]}>
          <View style={[styles.header, insets.top > 0 && styles.insetHeader]}>{header}</View>
          {footer}
        </View>
        {controls}
      </View>
    </View>
  )
}

const createStyles = ({ colors }) => StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  preview: { position: 'absolute', top: 0, left: 0, right: 0 },
  overlay: { pointerEvents: 'box-none' },
  landscapeOverlay: { flexDirection: 'row' },
  content: { flex: 1, justifyContent: 'space-between', paddingBottom: spacing.md, pointerEvents: 'box-none' },
  header: { maxWidth: MAX_HEADER_WIDTH, paddingTop: spacing.md, pointerEvents: 'box-none' },
  insetHeader: { paddingTop: spacing.xs }
})
