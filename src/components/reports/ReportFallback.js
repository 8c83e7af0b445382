import { StyleSheet } from 'react-native'
import { Header, Screen, Spinner } from '../ui/index.js'
import { LoadFailure } from './LoadFailure.js'

/** The screen of a report whose `query` has no data yet. */
export function ReportFallback ({ query }) {
  return (
    <Screen header={<Header title='Report' />}>
      {query.isError ? <LoadFailure query={query} /> : <Spinner size='large' style={styles.spinner} />}
    </Screen>
  )
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1 }
})
