import { StyleSheet, View } from 'react-native'
import Animated from 'react-native-reanimated'
import { durations, radii, useTheme } from '../../theme/index.js'

const WIDTH_TRANSITION = {
  transitionProperty: 'width',
  transitionDuration: durations.progress,
  transitionTimingFunction: 'linear'
}

/** `progress` is from 0 to 1. `label` names the bar for screen readers. */
export function ProgressBar ({ progress, label, color = 'info', trackColor = 'surfaceMuted', height = 10, style }) {
  const { colors } = useTheme()
  const percent = progress * 100

  return (
    <View
      accessible
      role='progressbar'
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      style={[styles.track, { height, backgroundColor: colors[trackColor] }, style]}
    >
      <Animated.View style={[styles.fill, WIDTH_TRANSITION, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  )
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden', borderRadius: radii.full },
  fill: { height: '100%', borderRadius: radii.full }
})
