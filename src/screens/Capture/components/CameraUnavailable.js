import { Button, EmptyState, Screen } from '../../../components/ui/index.js'

export function CameraUnavailable ({ onRetry }) {
  return (
    <Screen isTab>
      <EmptyState
        icon='videocam-off'
        tone='warning'
        title='The camera didn’t open'
        message='Close other apps that use the camera, then try again.'
      >
        <Button label='Try again' icon='refresh' onPress={onRetry} />
      </EmptyState>
    </Screen>
  )
}
