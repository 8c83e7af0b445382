import { StyleSheet } from 'react-native'
import Animated, { useReducedMotion } from 'react-native-reanimated'
import { durations, radii, useTheme } from '../../theme/index.js'
import { Disc } from './Disc.js'

const THUMB_SIZE = 28
const THUMB_TRAVEL = 20
const TRACK_PADDING = 2
const TRACK_TRANSITION = { transitionProperty: 'backgroundColor', transitionDuration: durations.selection }
const THUMB_TRANSITION = { transitionProperty: 'transform', transitionDuration: durations.selection }

/** The mark only: the surrounding row, which a gloved thumb can hit, carries the role and state. */
export function Switch ({ isOn }) {
  const { colors } = useTheme()
  const isMotionReduced = useReducedMotion()
  const backgroundColor = isOn ? colors.accent : colors.borderStrong
  const transform = [{ translateX: isOn ? THUMB_TRAVEL : 0 }]

  return (
    <Animated.View aria-hidden style={[styles.track, TRACK_TRANSITION, { backgroundColor }]}>
      <Animated.View style={[!isMotionReduced && THUMB_TRANSITION, { transform }]}>
        <Disc size={THUMB_SIZE} color='onBrand' />
      </Animated.View>
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  track: { width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING, padding: TRACK_PADDING, borderRadius: radii.full }
})
