import { useNowMs } from '../../hooks/useNowMs.js'
import { Text } from '../ui/index.js'

export function NextTryText ({ nextTryAt, prefix, variant }) {
  const minuteCount = Math.max(1, Math.round((Date.parse(nextTryAt) - useNowMs()) / 60_000))
  return <Text variant={variant} color='textSecondary'>{`${prefix} ${minuteCount} min`}</Text>
}
