import { StyleSheet, View } from 'react-native'
import { getToneTokens, radii, spacing, useTheme } from '../../theme/index.js'
import { Button } from './Button.js'
import { Icon } from './Icon.js'
import { Text } from './Text.js'

/** `action` holds the props of an optional trailing Button. */
export function Notice ({ tone, icon, title, message, action, style }) {
  const { colors } = useTheme()
  const { foreground, background } = getToneTokens(tone)

  return (
    <View style={[styles.notice, action && styles.noticeWithAction, { backgroundColor: colors[background] }, style]}>
      <Icon name={icon} size={24} color={foreground} />
      <View accessible aria-live='polite' style={styles.content}>
        <Text variant='label' color={foreground}>{title}</Text>
        {message && <Text variant='subhead'>{message}</Text>}
      </View>
      {action && <Button isCompact variant={tone === 'warning' ? 'warning' : 'outline'} {...action} />}
    </View>
  )
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.button
  },
  noticeWithAction: { paddingRight: spacing.sm },
  content: { flex: 1, paddingVertical: spacing.xs }
})
