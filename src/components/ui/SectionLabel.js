import { StyleSheet } from 'react-native'
import { spacing } from '../../theme/index.js'
import { Text } from './Text.js'

export function SectionLabel ({ children }) {
  return <Text role='heading' variant='label' color='textSecondary' style={styles.label}>{children}</Text>
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: spacing.xs, paddingTop: spacing.md, paddingBottom: spacing.labelGap }
})
