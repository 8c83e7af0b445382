import { zodResolver } from '@hookform/resolvers/zod'
import { recipientInputSchema } from '@sitereel/contract'
import { useMutation } from '@tanstack/react-query'
import { randomUUID } from 'expo-crypto'
import { useLocalSearchParams } from 'expo-router'
import { useAtomValue } from 'jotai'
import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { StyleSheet } from 'react-native'
import { Button, DiscardChangesSheet, Header, Screen } from '../../components/ui/index.js'
import { useContactPicker } from '../../hooks/useContactPicker.js'
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js'
import { useSession } from '../../hooks/useSession.js'
import { recipientsAtom } from '../../state.js'
import { spacing } from '../../theme/index.js'
import { showErrorToast, showSuccessToast } from '../../utils/toast.js'
import { ContactFields } from './components/ContactFields.js'
import { DefaultRecipientField } from './components/DefaultRecipientField.js'
import { DeleteRecipientButton } from './components/DeleteRecipientButton.js'

const getContactValues = ({ name, email, phone }) => ({ name: name ?? '', email: email ?? '', phone: phone ?? '' })

/** `/recipient/new` takes the optional parameters `newId`, `name`, `email` and `phone`. */
export function RecipientFormScreen () {
  const { id, newId, ...contact } = useLocalSearchParams()
  const { uploadEngine } = useSession()
  const recipients = useAtomValue(recipientsAtom)
  // Read once, so that the screen does not change while it closes after a save or deletion.
  const [savedRecipient] = useState(() => recipients.find((recipient) => recipient.id === id))
  const [recipientId] = useState(() => savedRecipient?.id ?? newId ?? randomUUID())

  const { control, formState, handleSubmit, reset, setFocus } = useForm({
    resolver: zodResolver(recipientInputSchema),
    mode: 'onTouched',
    defaultValues: { ...getContactValues(savedRecipient ?? contact), isDefault: savedRecipient?.isDefault ?? false }
  })
  const { leaveScreen, discardSheetProps } = useDiscardGuard(formState.isDirty)
  const pickContact = useContactPicker((pickedContact) =>
    reset((values) => ({ ...values, ...getContactValues(pickedContact) }), { keepDefaultValues: true })
  )
  const saveMutation = useMutation({
    mutationFn: (values) => uploadEngine.saveRecipient({ id: recipientId, ...values }),
    onSuccess: () => {
      showSuccessToast('Recipient saved')
      leaveScreen()
    },
    onError: showErrorToast
  })
  const submitForm = handleSubmit((values) => saveMutation.mutate(values))

  const footer = (
    <>
      <Button label='Save recipient' isLoading={saveMutation.isPending} onPress={submitForm} />
      {savedRecipient && <DeleteRecipientButton recipient={savedRecipient} onDeleted={leaveScreen} />}
    </>
  )

  return (
    <Screen
      header={<Header leading='close' title={savedRecipient ? 'Edit recipient' : 'New recipient'} />}
      footer={footer}
      contentStyle={styles.content}
    >
      <Button label='Choose from contacts' icon='person-circle-outline' variant='secondary' onPress={pickContact} />
      <ContactFields control={control} setFocus={setFocus} />
      <DefaultRecipientField control={control} />
      <DiscardChangesSheet {...discardSheetProps} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: spacing.sm }
})
