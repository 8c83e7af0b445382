import { StyleSheet } from 'react-native'
import Animated from 'react-native-reanimated'
import { durations, radii, useTheme } from '../../theme/index.js'
import { Disc } from './Disc.js'

const THUMB_SIZE = 28
const THUMB_TRAVEL = 20
const TRACK_PADDING = 2
const TRANSITION = { transitionProperty: ['backgroundColor', 'transform'], transitionDuration: durations.selection }

/** The mark only: the surrounding row, which a gloved thumb can hit, carries the role and state. */
export function Switch ({ isOn }) {
  const { colors } = useTheme()
  const backgroundColor = isOn ? colors.accent : colors.borderStrong

  return (
    <Animated.View aria-hidden style={[styles.track, TRANSITION, { backgroundColor }]}>
      <Animated.View style={[TRANSITION, { transform: [{ translateX: isOn ? THUMB_TRAVEL : 0 }] }]}>
        <Disc size={THUMB_SIZE} color='onBrand' />
      </Animated.View>
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  track: { width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING, padding: TRACK_PADDING, borderRadius: radii.full }
})
