import { useState } from 'react'
import { ConfirmSheet, IconButton } from '../../../components/ui/index.js'

/** The recording continues while the confirmation is open. */
export function DiscardButton ({ size, onDiscard }) {
  const [isConfirming, setIsConfirming] = useState(false)

  return (
    <>
      <IconButton
        accessibilityLabel='Discard'
        icon='trash-outline'
        variant='media'
        size={size}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        icon='trash'
        title='Discard this recording?'
        message='The video will be deleted and nothing will be sent. It’s still recording.'
        confirmLabel='Discard recording'
        cancelLabel='Keep recording'
        onConfirm={onDiscard}
        onClose={() => setIsConfirming(false)}
      />
    </>
  )
}
