import { Platform, StyleSheet, View } from 'react-native'
import { radii, sizes, useStyles } from '../../theme/index.js'
import { Icon, PressableScale, Text } from '../ui/index.js'

export function TabButton ({ label, icon, position, tabCount, isActive, onPress }) {
  const styles = useStyles(createStyles)
  const color = isActive ? 'accentText' : 'textSecondary'

  return (
    <PressableScale
      role='tab'
      aria-label={label}
      aria-selected={isActive}
      // iOS maps role='tab' to no trait, so VoiceOver would read the label as plain text.
      aria-valuetext={Platform.OS === 'ios' ? `tab, ${position} of ${tabCount}` : undefined}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.capsule, isActive && styles.activeCapsule]}>
        <Icon name={isActive ? icon : `${icon}-outline`} size={23} color={color} />
      </View>
      <Text variant='tabLabel' color={color} numberOfLines={1}>{label}</Text>
    </PressableScale>
  )
}

const createStyles = ({ colors }) => StyleSheet.create({
  tab: { flex: 1, alignItems: 'center', gap: 2, minHeight: sizes.touchTarget },
  capsule: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 60,
    height: 32,
    borderRadius: radii.full,
    backgroundColor: colors.surface
  },
  activeCapsule: { backgroundColor: colors.accentTint }
})
