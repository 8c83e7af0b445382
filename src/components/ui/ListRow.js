import { StyleSheet, View } from 'react-native'
import { sizes, spacing } from '../../theme/index.js'
import { Icon } from './Icon.js'
import { PressableScale } from './PressableScale.js'
import { Text } from './Text.js'

/**
 * `badge` goes beside the title. `subtitle` is a string or an array of lines, and `children` go under it.
 * `isFlush` removes the side padding.
 */
export function ListRow ({
  title, badge, subtitle, titleColor, leading, trailing, hasChevron, isFlush, style, children, ...containerProps
}) {
  const Container = containerProps.onPress ? PressableScale : View
  const subtitleLines = [subtitle].flat().filter(Boolean)

  return (
    <Container style={[styles.row, isFlush && styles.flushRow, style]} {...containerProps}>
      {leading}
      <View style={styles.fill}>
        <View style={styles.titleRow}>
          <Text variant='bodyStrong' color={titleColor} numberOfLines={2} style={styles.fill}>{title}</Text>
          {badge}
        </View>
        {subtitleLines.map((line) => (
          <Text key={line} variant='subhead' color='textSecondary' numberOfLines={2}>{line}</Text>
        ))}
        {children}
      </View>
      {trailing}
      {hasChevron && <Icon name='chevron-forward' size={18} color='textSecondary' />}
    </Container>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: 11
  },
  flushRow: { paddingHorizontal: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 }
})
