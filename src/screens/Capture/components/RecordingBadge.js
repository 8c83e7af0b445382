import { StyleSheet, View } from 'react-native'
import Animated, { useReducedMotion } from 'react-native-reanimated'
import { Text } from '../../../components/ui/index.js'
import { radii, spacing, useStyles } from '../../../theme/index.js'

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.25 } },
  animationDuration: 500,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite'
}

export function RecordingBadge ({ label }) {
  const styles = useStyles(createStyles)
  const isMotionReduced = useReducedMotion()

  return (
    <View style={styles.badge}>
      <Animated.View style={[styles.dot, !isMotionReduced && PULSE_ANIMATION]} />
      <Text variant='captionStrong' color='onAccent'>{label}</Text>
    </View>
  )
}

const createStyles = ({ colors }) => StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    minHeight: 28,
    paddingHorizontal: spacing.sm,
    borderRadius: 9,
    backgroundColor: colors.accent
  },
  dot: { width: 8, height: 8, borderRadius: radii.full, backgroundColor: colors.onAccent }
})
