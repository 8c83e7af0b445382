import { router } from 'expo-router'
import { StyleSheet } from 'react-native'
import { Button, EmptyState, Header, Screen, Spinner } from '../ui/index.js'
import { LoadFailure } from './LoadFailure.js'

function FallbackContent ({ query }) {
  if (!query.isError) return <Spinner aria-label='Loading the report' size='large' style={styles.spinner} />
  if (query.error.code !== 'not_found') return <LoadFailure query={query} />

  return (
    <EmptyState
      icon='help'
      tone='neutral'
      title='Report not found'
      message='It was deleted before it was sent, or it belongs to another account.'
    >
      <Button label='Go to Reports' onPress={() => router.dismissTo('/reports')} />
    </EmptyState>
  )
}

/** The screen of a report whose `query` has no data yet. */
export function ReportFallback ({ query }) {
  return (
    <Screen header={<Header title='Report' />}>
      <FallbackContent query={query} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1 }
})
