import { router } from 'expo-router'
import { useAtomValue } from 'jotai'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { RetryBanner } from '../../components/RetryBanner/index.js'
import { Button, EmptyState, NoSearchResults, Screen, ScreenTitle, SearchField } from '../../components/ui/index.js'
import { useContactPicker } from '../../hooks/useContactPicker.js'
import { recipientsAtom } from '../../state.js'
import { spacing } from '../../theme/index.js'
import { searchRecipients } from '../../utils/searchRecipients.js'
import { RecipientList } from './components/RecipientList.js'

function AddButton ({ onAdd }) {
  return <Button label='Add recipient' icon='person-add' onPress={() => onAdd()} />
}

function NoRecipients ({ onAdd }) {
  const pickContact = useContactPicker(onAdd)
  return (
    <EmptyState
      icon='people-outline'
      title='Who gets your reports?'
      message='Add a customer or your office. They get a link by email or text, with no app to install.'
    >
      <AddButton onAdd={onAdd} />
      <Button label='Choose from contacts' variant='secondary' onPress={pickContact} />
    </EmptyState>
  )
}

export function RecipientsScreen () {
  const recipients = useAtomValue(recipientsAtom)
  const [search, setSearch] = useState('')
  const hasRecipients = recipients.length > 0
  const matchingRecipients = searchRecipients(recipients, search)

  function openNewRecipientForm (contact) {
    // The search could hide the new recipient.
    setSearch('')
    router.navigate({ pathname: '/recipient/new', params: contact })
  }

  const listHeader = (
    <View style={styles.listHeader}>
      <RetryBanner message='Changes will sync later.' />
      {hasRecipients && <SearchField value={search} onChangeText={setSearch} placeholder='Search recipients' />}
    </View>
  )
  const emptyContent = hasRecipients
    ? <NoSearchResults query={search} message='Try a name, an email or a number.' onClear={() => setSearch('')} />
    : <NoRecipients onAdd={openNewRecipientForm} />

  return (
    <Screen
      isTab
      isScrollable={false}
      header={<ScreenTitle title='Recipients' />}
      footer={hasRecipients && <AddButton onAdd={openNewRecipientForm} />}
    >
      <RecipientList header={listHeader} recipients={matchingRecipients} emptyContent={emptyContent} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  listHeader: { gap: spacing.buttonGap }
})
