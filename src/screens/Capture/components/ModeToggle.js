import { StyleSheet, View } from 'react-native'
import Animated from 'react-native-reanimated'
import { Icon, PressableScale, Text } from '../../../components/ui/index.js'
import { durations, radii, sizes, spacing, useStyles } from '../../../theme/index.js'
import { playSelectionHaptic } from '../../../utils/haptics.js'

const MODE_OPTIONS = [
  { value: 'live', label: 'Live', icon: 'radio-outline', hint: 'Uploads while you record' },
  { value: 'hq', label: 'High Quality', icon: 'sparkles-outline', hint: 'Sharper video, uploaded when you stop' }
]
const FADE_TRANSITION = { transitionProperty: 'opacity', transitionDuration: durations.selection }

function ModeOption ({ option, isSelected, onPress }) {
  const styles = useStyles(createStyles)
  const color = isSelected ? 'onAccent' : 'onMedia'

  return (
    <PressableScale
      role='radio'
      aria-label={option.label}
      aria-checked={isSelected}
      accessibilityHint={option.hint}
      onPress={onPress}
      style={styles.option}
    >
      <Animated.View style={[styles.highlight, FADE_TRANSITION, { opacity: isSelected ? 1 : 0 }]} />
      <View style={styles.label}>
        <Icon name={option.icon} size={18} color={color} />
        <Text variant='bodyStrong' color={color}>{option.label}</Text>
      </View>
    </PressableScale>
  )
}

export function ModeToggle ({ mode, onChange }) {
  const styles = useStyles(createStyles)

  function selectMode (newMode) {
    playSelectionHaptic()
    onChange(newMode)
  }

  return (
    <View role='radiogroup' aria-label='Recording mode' style={styles.track}>
      {MODE_OPTIONS.map((option) => (
        <ModeOption
          key={option.value}
          option={option}
          isSelected={option.value === mode}
          onPress={() => selectMode(option.value)}
        />
      ))}
    </View>
  )
}

const createStyles = ({ colors }) => StyleSheet.create({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.mediaScrim
  },
  option: { justifyContent: 'center', minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.labelGap },
  highlight: {
    position: 'absolute',
    inset: 0,
    marginVertical: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.onMedia
  }
})
