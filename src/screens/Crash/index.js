import { StatusBar } from 'expo-status-bar'
import { ScrollView, StyleSheet } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { Button, EmptyState, Text } from '../../components/ui/index.js'
import { spacing, ThemeProvider, useStyles } from '../../theme/index.js'

function CrashMessage ({ error, retry }) {
  const styles = useStyles(createStyles)

  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar style='auto' />
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon='warning'
          tone='danger'
          title='Sitereel hit a problem'
          message='Your videos are safe. Anything not sent yet is still on this phone.'
        >
          <Button label='Try again' icon='refresh' onPress={retry} />
        </EmptyState>
        <Text selectable variant='caption' color='textSecondary' align='center' numberOfLines={3}>
          For support: {error.message}
        </Text>
      </ScrollView>
    </SafeAreaView>
  )
}

/** The root error boundary. It replaces the root layout, so it cannot use that layout's providers. */
export function CrashScreen ({ error, retry }) {
  return (
    <ThemeProvider>
      <CrashMessage error={error} retry={retry} />
    </ThemeProvider>
  )
}

const createStyles = ({ colors }) => StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, padding: spacing.gutter }
})
