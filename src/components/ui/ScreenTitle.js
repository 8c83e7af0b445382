import { StyleSheet } from 'react-native'
import { spacing } from '../../theme/index.js'
import { Text } from './Text.js'

export function ScreenTitle ({ title }) {
  return <Text role='heading' variant='title1' style={styles.title}>{title}</Text>
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.xl, paddingVertical: spacing.md }
})
