import { useWindowDimensions } from 'react-native'

const MIN_REGULAR_WINDOW_WIDTH = 375

/** Whether a small phone or large text leaves so little width that icons and badges should give way to text. */
export function useIsNarrowWindow () {
  const { width, fontScale } = useWindowDimensions()
  return width / fontScale < MIN_REGULAR_WINDOW_WIDTH
}
