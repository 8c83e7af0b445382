import { useEffect } from 'react'
import { Easing, Pressable, StyleSheet, View } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast from 'react-native-toast-message'
import { durations, floatingShadow, radii, sizes, spacing, ThemeProvider, useStyles } from '../../theme/index.js'
import { restoreVisibleToast } from '../../utils/toast.js'
import { Icon } from './Icon.js'
import { Text } from './Text.js'

const VISIBILITY_MS = 3000
const SLIDE_ANIMATION = {
  enter: { type: 'timing', duration: durations.enter, easing: Easing.out(Easing.cubic) },
  exit: { type: 'timing', duration: durations.exit }
}
const NO_ANIMATION = { type: 'timing', duration: 0 }

/** A press hides the card, because it covers the buttons of the header. */
function ToastCard ({ icon, iconColor, text1: title, text2: message, isVisible, hide }) {
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  const sideMargins = { marginLeft: insets.left + spacing.gutter, marginRight: insets.right + spacing.gutter }
  // The library renders an empty toast before the first one is shown.
  if (!title) return null

  return (
    <Pressable aria-hidden={!isVisible} tabIndex={-1} onPress={() => hide()} style={[styles.card, sideMargins]}>
      {/* The card is navy in both themes, so its icon needs the dark status colors. */}
      <ThemeProvider scheme='dark'>
        <Icon name={icon} size={24} color={iconColor} />
      </ThemeProvider>
      <View style={styles.content}>
        <Text variant='bodyStrong' color='onBrand'>{title}</Text>
        {message && <Text variant='subhead' color='onBrandMuted'>{message}</Text>}
      </View>
    </Pressable>
  )
}

const RENDERER_BY_TYPE = {
  success: (toast) => <ToastCard {...toast} icon='checkmark-circle' iconColor='success' />,
  warning: (toast) => <ToastCard {...toast} icon='warning' iconColor='warning' />,
  error: (toast) => <ToastCard {...toast} icon='alert-circle' iconColor='danger' />
}

/** The app root has one host and each sheet has its own, since a native modal covers the root. */
export function ToastHost () {
  const insets = useSafeAreaInsets()
  const isMotionReduced = useReducedMotion()

  useEffect(() => {
    return restoreVisibleToast
  }, [])

  return (
    <Toast
      config={RENDERER_BY_TYPE}
      topOffset={insets.top + spacing.sm}
      visibilityTime={VISIBILITY_MS}
      animationConfig={isMotionReduced ? NO_ANIMATION : SLIDE_ANIMATION}
    />
  )
}

const createStyles = ({ colors }) => StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.onBrandFill,
    borderRadius: radii.button,
    backgroundColor: colors.brand,
    boxShadow: floatingShadow
  },
  content: { flex: 1 }
})
