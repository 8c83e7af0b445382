import { useMutation } from '@tanstack/react-query'
import { useAtomValue } from 'jotai'
import { useSession } from '../../hooks/useSession.js'
import { isOnlineAtom, isServerReachableAtom } from '../../state.js'
import { Notice } from '../ui/index.js'

/** Shows while the server is unreachable or the screen's own `error` is a 5xx. `message` says what shows instead. */
export function RetryBanner ({ message, error, style }) {
  const isOnline = useAtomValue(isOnlineAtom)
  const isServerReachable = useAtomValue(isServerReachableAtom)
  const { mutate: retry, isPending } = useMutation({ mutationFn: useSession().syncSession })
  const isServerFailing = error?.statusCode >= 500
  if (isOnline && isServerReachable && !isServerFailing) return null

  return (
    <Notice
      tone='warning'
      icon='cloud-offline'
      title={isOnline ? 'Can’t reach the server' : 'You’re offline'}
      message={message}
      action={{ label: 'Retry', isLoading: isPending, onPress: () => retry() }}
      style={style}
    />
  )
}
