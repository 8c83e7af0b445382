import { formatPhoneNumber } from '@sitereel/contract'
import { useIsFocused } from 'expo-router'
import { StyleSheet } from 'react-native'
import { FlatList } from 'react-native-gesture-handler'
import { spacing } from '../../theme/index.js'
import {
  Avatar, BottomSheet, Button, Checkbox, Divider, IconDisc, ListRow, SearchField, Text
} from '../ui/index.js'
import { useRecipientSelection } from './useRecipientSelection.js'

function NewRecipientRow ({ onPress }) {
  const leading = <IconDisc icon='person-add' size={44} />
  return <ListRow isFlush title='New recipient' titleColor='accentText' leading={leading} onPress={onPress} />
}

function RecipientOption ({ recipient, isChecked, onPress }) {
  return (
    <>
      <Divider />
      <ListRow
        isFlush
        role='checkbox'
        aria-checked={isChecked}
        title={recipient.name}
        subtitle={[recipient.email, recipient.phone && formatPhoneNumber(recipient.phone)]}
        leading={<Avatar name={recipient.name} />}
        trailing={<Checkbox isChecked={isChecked} />}
        onPress={onPress}
      />
    </>
  )
}

function NoMatches ({ query }) {
  return <Text color='textSecondary' align='center' style={styles.noMatches}>Nothing for “{query.trim()}”</Text>
}

/** `onConfirm` receives the chosen ids. The sheet hides while the form for a new recipient is on top. */
export function RecipientPicker ({ isOpen, selectedIds, onConfirm, onClose }) {
  const isFocused = useIsFocused()
  const { query, visibleRecipients, checkedIds, setQuery, toggleRecipient, createRecipient } =
    useRecipientSelection(isOpen, selectedIds)
  const doneLabel = checkedIds.length > 0 ? `Done · ${checkedIds.length} selected` : 'Done'

  return (
    <BottomSheet
      hasList
      title='Send to'
      isOpen={isOpen && isFocused}
      footer={<Button label={doneLabel} onPress={() => onConfirm(checkedIds)} />}
      onClose={onClose}
    >
      <SearchField placeholder='Search recipients' value={query} onChangeText={setQuery} />
      <FlatList
        data={visibleRecipients}
        keyboardShouldPersistTaps='handled'
        keyboardDismissMode='on-drag'
        ListHeaderComponent={<NewRecipientRow onPress={createRecipient} />}
        ListEmptyComponent={query.trim() ? <NoMatches query={query} /> : null}
        renderItem={({ item }) => (
          <RecipientOption
            recipient={item}
            isChecked={checkedIds.includes(item.id)}
            onPress={() => toggleRecipient(item.id)}
          />
        )}
      />
    </BottomSheet>
  )
}

const styles = StyleSheet.create({
  noMatches: { padding: spacing.xxl }
})
