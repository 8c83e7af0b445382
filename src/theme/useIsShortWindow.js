import { useWindowDimensions } from 'react-native'

const MIN_REGULAR_WINDOW_HEIGHT = 640

/** Whether the window is so short that decoration should shrink or give way to content. */
export function useIsShortWindow () {
  return useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT
}
