import { useEffect } from 'react'
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated'
import { durations } from '../../theme/index.js'

const OFFSETS = [-6, 6, -6, 6, 0]
const STEP_CONFIG = { duration: durations.shake / OFFSETS.length }

/** Shakes its children whenever `trigger` takes a new truthy value. Reanimated skips it under Reduce Motion. */
export function Shake ({ trigger, style, children }) {
  const offset = useSharedValue(0)
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }))

  useEffect(() => {
    if (trigger) offset.set(withSequence(...OFFSETS.map((value) => withTiming(value, STEP_CONFIG))))
  }, [trigger, offset])

  return <Animated.View style={[style, offsetStyle]}>{children}</Animated.View>
}
