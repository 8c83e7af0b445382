import { router } from 'expo-router'
import { Button } from '../ui/index.js'

/** The primary action of an unsent report: Send report, Retry, or Subscribe when the server demands it. */
export function SendButton ({ item, onSend }) {
  if (item.state === 'draft') return <Button label='Send report' icon='paper-plane' onPress={onSend} />
  if (item.lastError === 'entitlement_expired') {
    return <Button label='Subscribe to send' icon='card-outline' onPress={() => router.navigate('/subscription')} />
  }
  return <Button label='Retry' icon='refresh' onPress={onSend} />
}
