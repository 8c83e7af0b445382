import { StyleSheet, View } from 'react-native'
import { spacing } from '../../theme/index.js'
import { Text } from './Text.js'

/** The title of a single-task screen, with `children` as its explanation. */
export function ScreenIntro ({ title, children }) {
  return (
    <View style={styles.intro}>
      <Text role='heading' variant='title1'>{title}</Text>
      <Text color='textSecondary'>{children}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  intro: { gap: spacing.labelGap, paddingTop: spacing.md }
})
