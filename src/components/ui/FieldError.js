import { useEffect } from 'react'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import { spacing } from '../../theme/index.js'
import { Icon } from './Icon.js'
import { Text } from './Text.js'

/** Shows and announces `message`. Renders nothing without one. */
export function FieldError ({ message }) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message)
  }, [message])

  if (!message) return null

  return (
    <View accessible role='alert' style={styles.row}>
      <Icon name='alert-circle' size={18} color='danger' style={styles.icon} />
      <Text variant='subhead' color='danger' style={styles.message}>{message}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.labelGap },
  icon: { marginTop: 1 },
  message: { flex: 1 }
})
