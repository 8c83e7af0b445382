import { StyleSheet, View } from 'react-native'
import { Icon, PressableScale, Text } from '../../../components/ui/index.js'
import { radii, sizes, spacing, useStyles } from '../../../theme/index.js'

const MIN_HEIGHT = 40
export const PILL_HIT_SLOP = (sizes.touchTarget - MIN_HEIGHT) / 2

/** An icon and a label on the scrim that keeps them legible over video. With `onPress` it is a button. */
export function Pill ({ icon, iconColor = 'onMedia', label, numberOfLines = 1, style, children, ...containerProps }) {
  const styles = useStyles(createStyles)
  const Container = containerProps.onPress ? PressableScale : View

  return (
    <Container
      aria-label={containerProps.onPress && label}
      hitSlop={PILL_HIT_SLOP}
      style={[styles.pill, style]}
      {...containerProps}
    >
      {icon && <Icon name={icon} size={18} color={iconColor} />}
      <Text variant='label' color='onMedia' numberOfLines={numberOfLines} style={styles.label}>{label}</Text>
      {children}
    </Container>
  )
}

const createStyles = ({ colors }) => StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.labelGap,
    minHeight: MIN_HEIGHT,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.sheet,
    backgroundColor: colors.mediaScrim
  },
  label: { flexShrink: 1 }
})
