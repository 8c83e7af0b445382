import { StyleSheet, View } from 'react-native'
import { getToneTokens, radii, spacing, useTheme } from '../../theme/index.js'
import { Icon } from './Icon.js'
import { Text } from './Text.js'

export function Badge ({ tone, icon, label, style }) {
  const { colors } = useTheme()
  const { foreground, background } = getToneTokens(tone)

  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }, style]}>
      <Icon name={icon} size={14} color={foreground} />
      <Text variant='captionStrong' color={foreground} isTabular style={styles.label}>{label}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.full
  },
  label: { flexShrink: 1 }
})
