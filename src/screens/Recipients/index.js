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

const openNewRecipientForm = (contact) => router.push({ pathname: '/recipient/new', params: contact })

export function RecipientsScreen () {
  const recipients = useAtomValue(recipientsAtom)
  const [query, setQuery] = useState('')
  const pickContact = useContactPicker(openNewRecipientForm)

  const title = <ScreenTitle title='Recipients' />
  const retryBanner = <RetryBanner message='Changes will sync later.' />
  const addButton = <Button label='Add recipient' icon='person-add' onPress={() => openNewRecipientForm({})} />

  if (recipients.length === 0) {
    return (
      <Screen isTab header={title}>
        {retryBanner}
        <EmptyState
          icon='people-outline'
          title='Who gets your reports?'
          message='Add a customer or your office. They get a link by email or text, with no app to install.'
        >
          {addButton}
          <Button label='Choose from contacts' variant='secondary' onPress={pickContact} />
        </EmptyState>
      </Screen>
    )
  }

  return (
    <Screen isTab isScrollable={false} header={title} footer={addButton}>
      <View style={styles.controls}>
        {retryBanner}
        <SearchField placeholder='Search recipients' value={query} onChangeText={setQuery} />
      </View>
      <RecipientList
        recipients={searchRecipients(recipients, query)}
        emptyState={
          <NoSearchResults query={query} message='Try a name, an email or a number.' onClear={() => setQuery('')} />
        }
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  controls: { gap: spacing.buttonGap, paddingHorizontal: spacing.gutter }
})
