import { useMutation } from '@tanstack/react-query'
import { useAtomValue } from 'jotai'
import { useState } from 'react'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { Button, ConfirmSheet, Notice } from '../../../components/ui/index.js'
import { useSession } from '../../../hooks/useSession.js'
import { queueItemsAtom } from '../../../state.js'
import { formatCount } from '../../../utils/formatCount.js'
import { showErrorToast, showSuccessToast } from '../../../utils/toast.js'

export function DeleteRecipientButton ({ recipient, onDeleted }) {
  const { uploadEngine } = useSession()
  const unsentCount = useAtomValue(queueItemsAtom).filter((item) => item.recipientIds.includes(recipient.id)).length
  const [isConfirming, setIsConfirming] = useState(false)
  // The footer stays above the keyboard, where a second button would leave little room for the fields.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible)
  const deleteMutation = useMutation({
    mutationFn: () => uploadEngine.deleteRecipient(recipient.id),
    onSuccess: () => {
      setIsConfirming(false)
      showSuccessToast('Recipient deleted')
      onDeleted()
    },
    onError: showErrorToast
  })

  return (
    <>
      {!isKeyboardVisible && (
        <Button label='Delete recipient' icon='trash-outline' variant='danger' onPress={() => setIsConfirming(true)} />
      )}
      <ConfirmSheet
        isOpen={isConfirming}
        icon='trash'
        title={`Delete ${recipient.name}?`}
        message='They won’t get any more reports. Links they already have keep working.'
        confirmLabel='Delete recipient'
        cancelLabel='Keep recipient'
        isLoading={deleteMutation.isPending}
        onConfirm={() => deleteMutation.mutate()}
        onClose={() => setIsConfirming(false)}
      >
        {unsentCount > 0 && (
          <Notice
            tone='warning'
            icon='time-outline'
            title={`${formatCount(unsentCount, 'report')} for them not sent yet`}
            message='They won’t be alerted if you delete them now.'
          />
        )}
      </ConfirmSheet>
    </>
  )
}
