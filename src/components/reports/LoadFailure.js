import { getErrorMessage } from '../../utils/errorMessages.js'
import { Button, EmptyState } from '../ui/index.js'

/** Replaces the content of a `query` that has failed without data. */
export function LoadFailure ({ query }) {
  return (
    <EmptyState icon='cloud-offline' tone='warning' {...getErrorMessage(query.error.code)}>
      <Button label='Try again' icon='refresh' onPress={() => query.refetch()} />
    </EmptyState>
  )
}
