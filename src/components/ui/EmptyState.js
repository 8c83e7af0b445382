import { StyleSheet, View } from 'react-native'
import { spacing, useIsShortWindow } from '../../theme/index.js'
import { Card } from './Card.js'
import { IconDisc } from './IconDisc.js'
import { Text } from './Text.js'

/** `children` are up to two buttons. */
export function EmptyState ({ icon, tone, title, message, children }) {
  const isCompact = useIsShortWindow()

  return (
    <View style={styles.container}>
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
  compactCard: { gap: spacing.lg, padding: spacing.lg },
  disc: { alignSelf: 'center' },
  text: { gap: spacing.sm },
  buttons: { gap: spacing.buttonGap }
})
