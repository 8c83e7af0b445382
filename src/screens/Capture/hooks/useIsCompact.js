import { useWindowDimensions } from 'react-native'

const MIN_REGULAR_WIDTH = 340

/** Whether a small phone or large text leaves no space for secondary details. */
export function useIsCompact () {
  const { width, height, fontScale } = useWindowDimensions()
  return Math.min(width, height) / fontScale < MIN_REGULAR_WIDTH
}
