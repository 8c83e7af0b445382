import { getErrorMessage } from '../../utils/errorMessages.js'
import { Button, EmptyState } from '../ui/index.js'

/** Takes the place of the content of a `query` that has failed without data. */
export function LoadFailure ({ query }) {
  const text = getErrorMessage(query.error.code)
  if (query.error.code === 'not_found') return <EmptyState icon='help' tone='neutral' {...text} />

  return (
    <EmptyState icon='cloud-offline' tone='warning' {...text}>
      <Button label='Try again' icon='refresh' onPress={() => query.refetch()} />
    </EmptyState>
  )
}
