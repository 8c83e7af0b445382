import { Button, ConfirmSheet } from '../ui/index.js'
import { useLastNonNullValue } from '../../hooks/useLastNonNullValue.js'
import { getErrorMessage } from '../../utils/errorMessages.js'

/** Open while `errorCode` is not null. A toast could expire before the user returns to the app. */
export function RecordingFailureSheet ({ errorCode, onClose }) {
  const { title, message } = getErrorMessage(useLastNonNullValue(errorCode))

  return (
    <ConfirmSheet
      isOpen={errorCode !== null}
      icon='videocam-off'
      tone='warning'
      title={title}
      message={message}
      footer={<Button label='OK' onPress={onClose} />}
      onClose={onClose}
    />
  )
}
