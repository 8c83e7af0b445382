import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { spacing } from '../../theme/index.js'
import { Card } from './Card.js'
import { IconDisc } from './IconDisc.js'
import { Text } from './Text.js'

const COMPACT_WINDOW_HEIGHT = 640

/** `children` are up to two buttons. */
export function EmptyState ({ icon, tone, title, message, style, children }) {
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT

  return (
    <View style={[styles.container, style]}>
      <Card style={isCompact ? styles.compactCard : styles.card}>
        <IconDisc icon={icon} tone={tone} size={isCompact ? 64 : 96} style={styles.disc} />
        <View style={styles.text}>
          <Text role='heading' variant='title2' align='center'>{title}</Text>
          <Text color='textSecondary' align='center'>{message}</Text>
        </View>
        {children && <View style={styles.buttons}>{children}</View>}
      </Card>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.md },
  card: { gap: spacing.xl, marginHorizontal: spacing.sm, padding: spacing.xxl, paddingTop: spacing.xxxl },
  compactCard: { gap: spacing.md, padding: spacing.lg },
  disc: { alignSelf: 'center' },
  text: { gap: spacing.sm },
  buttons: { gap: spacing.buttonGap }
})
