import { Fragment, useState } from 'react'
import { Button, ButtonRow, ConfirmSheet, IconButton } from '../../../components/ui/index.js'
import { useIsLandscape } from '../../../hooks/useIsLandscape.js'

/** The recording continues while the confirmation is open. */
export function DiscardButton ({ size, onDiscard }) {
  const [isConfirming, setIsConfirming] = useState(false)
  const closeSheet = () => setIsConfirming(false)
  const ButtonGroup = useIsLandscape() ? ButtonRow : Fragment
  const buttons = (
    <ButtonGroup>
      <Button label='Discard recording' variant='destructive' onPress={onDiscard} />
      <Button label='Keep recording' variant='secondary' onPress={closeSheet} />
    </ButtonGroup>
  )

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
        message='You’re still recording. If you discard it, the video is deleted and nothing is sent.'
        footer={buttons}
        onClose={closeSheet}
      />
    </>
  )
}
