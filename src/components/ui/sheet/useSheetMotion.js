import { useEffect } from 'react'
import { useWindowDimensions } from 'react-native'
import { usePanGesture } from 'react-native-gesture-handler'
import { Easing, ReduceMotion, useAnimatedStyle, useReducedMotion, useSharedValue, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { durations } from '../../../theme/index.js'

// Only the top of the sheet starts a drag, so that the content below it can scroll.
const DRAG_AREA = { top: 0, height: 120 }
const DRAG_START_DISTANCE = 10
const CLOSE_DISTANCE = 80
const CLOSE_VELOCITY = 800

function getTimingConfig (isOpen, isMotionReduced) {
  if (isMotionReduced) return { duration: durations.reducedMotion, reduceMotion: ReduceMotion.Never }
  return isOpen ? { duration: durations.enter, easing: Easing.out(Easing.cubic) } : { duration: durations.exit }
}

/** Slides the sheet in and out (fades it under Reduce Motion) and calls `onClose` after a swipe down. */
export function useSheetMotion ({ isOpen, onClose }) {
  const { height: windowHeight } = useWindowDimensions()
  const isMotionReduced = useReducedMotion()
  const openProgress = useSharedValue(0)
  const dragDistance = useSharedValue(0)

  useEffect(() => {
    openProgress.set(withTiming(isOpen ? 1 : 0, getTimingConfig(isOpen, isMotionReduced)))
  }, [isOpen, isMotionReduced, openProgress])

  const dragGesture = usePanGesture({
    testID: 'sheet-drag',
    hitSlop: DRAG_AREA,
    activeOffsetY: DRAG_START_DISTANCE,
    onUpdate: ({ translationY }) => {
      'worklet'
      dragDistance.set(Math.max(translationY, 0))
    },
    onDeactivate: ({ translationY, velocityY }) => {
      'worklet'
      if (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY) scheduleOnRN(onClose)
      dragDistance.set(withTiming(0, { duration: durations.enter, easing: Easing.in(Easing.cubic) }))
    }
  })

  const backdropStyle = useAnimatedStyle(() => ({ opacity: openProgress.get() }))
  const panelStyle = useAnimatedStyle(() => {
    const slideDistance = isMotionReduced ? 0 : (1 - openProgress.get()) * windowHeight
    return {
      opacity: isMotionReduced ? openProgress.get() : 1,
      transform: [{ translateY: slideDistance + dragDistance.get() }]
    }
  })

  return { dragGesture, backdropStyle, panelStyle }
}
