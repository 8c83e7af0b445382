import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { ConfirmSheet, IconDisc, ListRow, Notice, TextField } from '../../../components/ui/index.js'
import { useAuth } from '../../../hooks/useAuth.js'
import { showErrorToast, showSuccessToast } from '../../../utils/toast.js'

const CONFIRMATION_WORD = 'CLOSE'

export function CloseAccountRow () {
  const { closeAccount } = useAuth()
  const [isConfirming, setIsConfirming] = useState(false)
  const [typedWord, setTypedWord] = useState('')
  const closeMutation = useMutation({
    mutationFn: closeAccount,
    onSuccess: () => showSuccessToast('Your account is closed'),
    onError: showErrorToast
  })

  function openSheet () {
    setTypedWord('')
    setIsConfirming(true)
  }

  return (
    <>
      <ListRow
        title='Close account'
        titleColor='danger'
        subtitle='Deletes all your reports'
        leading={<IconDisc icon='trash-outline' tone='danger' />}
        hasChevron
        onPress={openSheet}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        icon='warning'
        title='Close your account?'
        message='All your reports will be deleted and their links will stop working. This can’t be undone.'
        confirmLabel='Close my account'
        cancelLabel='Keep my account'
        isConfirmDisabled={typedWord.trim().toUpperCase() !== CONFIRMATION_WORD}
        isLoading={closeMutation.isPending}
        onConfirm={() => closeMutation.mutate()}
        onClose={() => setIsConfirming(false)}
      >
        <Notice tone='warning' icon='card-outline' title='Subscribed?' message='Cancel in your app store as well.' />
        <TextField
          label={`Type ${CONFIRMATION_WORD} to confirm`}
          value={typedWord}
          onChangeText={setTypedWord}
          autoCapitalize='characters'
          autoCorrect={false}
        />
      </ConfirmSheet>
    </>
  )
}
