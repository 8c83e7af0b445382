import { useState } from 'react'
import { Pressable } from 'react-native'
import Animated, { useReducedMotion } from 'react-native-reanimated'
import { durations } from '../../theme/index.js'

const AnimatedPressable = Animated.createAnimatedComponent(Pressable)

const PRESSED_SCALE = 0.98
const DEFAULT_PRESSED_STYLE = { opacity: 0.7 }

export function PressableScale ({ style, pressedStyle = DEFAULT_PRESSED_STYLE, ...pressableProps }) {
  const [isPressed, setIsPressed] = useState(false)
  const isMotionReduced = useReducedMotion()
  const scaleStyle = {
    transform: [{ scale: isPressed && !isMotionReduced ? PRESSED_SCALE : 1 }],
    transitionProperty: 'transform',
    transitionDuration: durations.press
  }

  return (
    <AnimatedPressable
      role='button'
      {...pressableProps}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[style, scaleStyle, isPressed && pressedStyle]}
    />
  )
}
