import { Button } from './Button.js'
import { EmptyState } from './EmptyState.js'

export function NoSearchResults ({ query, message, onClear }) {
  return (
    <EmptyState icon='search' tone='neutral' title={`Nothing for “${query.trim()}”`} message={message}>
      <Button label='Clear search' variant='secondary' onPress={onClear} />
    </EmptyState>
  )
}
