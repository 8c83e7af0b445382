import { StyleSheet, View } from 'react-native'
import Animated, { useReducedMotion } from 'react-native-reanimated'
import { durations, radii, sizes, spacing, useStyles } from '../../theme/index.js'
import { playSelectionHaptic } from '../../utils/haptics.js'
import { Icon } from './Icon.js'
import { PressableScale } from './PressableScale.js'
import { Text } from './Text.js'

function Segment ({ label, icon, isSelected, onPress }) {
  const styles = useStyles(createStyles)
  const color = isSelected ? 'text' : 'textSecondary'

  return (
    <PressableScale role='radio' aria-label={label} aria-checked={isSelected} onPress={onPress} style={styles.segment}>
      <Icon name={icon} size={18} color={color} />
      <Text variant='label' color={color} maxFontSizeMultiplier={1.6}>{label}</Text>
    </PressableScale>
  )
}

/** `options` is an array of `{ value, label, icon }`. `label` names the group for screen readers. */
export function SegmentedControl ({ label, options, value, onChange }) {
  const styles = useStyles(createStyles)
  const isMotionReduced = useReducedMotion()
  const segmentPercent = 100 / options.length
  const thumbPosition = {
    width: `${segmentPercent}%`,
    left: `${segmentPercent * options.findIndex((option) => option.value === value)}%`,
    transitionProperty: 'left',
    transitionDuration: isMotionReduced ? 0 : durations.selection
  }

  function selectOption (option) {
    playSelectionHaptic()
    onChange(option.value)
  }

  return (
    <View role='radiogroup' aria-label={label} style={styles.track}>
      <View style={styles.segments}>
        <Animated.View style={[styles.thumb, thumbPosition]} />
        {options.map((option) => (
          <Segment
            key={option.value}
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => selectOption(option)}
          />
        ))}
      </View>
    </View>
  )
}

const createStyles = ({ colors }) => StyleSheet.create({
  track: { padding: spacing.xs, borderRadius: radii.button, backgroundColor: colors.surfaceMuted },
  segments: { flexDirection: 'row' },
  segment: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.labelGap,
    minHeight: sizes.touchTarget
  },
  thumb: {
    position: 'absolute',
    height: '100%',
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.surface
  }
})
