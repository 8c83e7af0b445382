import { useMutation } from '@tanstack/react-query'
import { useAtomValue } from 'jotai'
import { useSession } from '../../hooks/useSession.js'
import { isOnlineAtom, isServerReachableAtom } from '../../state.js'
import { Notice } from '../ui/index.js'

/** Renders nothing while the server is reachable. `message` says what the screen shows meanwhile. */
export function RetryBanner ({ message, style }) {
  const isOnline = useAtomValue(isOnlineAtom)
  const isServerReachable = useAtomValue(isServerReachableAtom)
  const { mutate: retry, isPending } = useMutation({ mutationFn: useSession().synchronize })
  if (isOnline && isServerReachable) return null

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
