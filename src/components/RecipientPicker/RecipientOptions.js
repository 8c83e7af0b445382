import { formatPhoneNumber } from '@sitereel/contract'
import { FlatList, StyleSheet } from 'react-native'
import { spacing } from '../../theme/index.js'
import { Avatar, Checkbox, Divider, IconDisc, ListRow, Text } from '../ui/index.js'

function NewRecipientRow ({ onPress }) {
  return (
    <ListRow
      isFlush
      aria-label='New recipient'
      title='New recipient'
      titleColor='accentText'
      leading={<IconDisc icon='person-add' size={44} />}
      onPress={onPress}
    />
  )
}

function RecipientOption ({ recipient, isChecked, onPress }) {
  const { name, email, phone } = recipient
  const addresses = [email, phone && formatPhoneNumber(phone)].filter(Boolean)

  return (
    <>
      <Divider />
      <ListRow
        isFlush
        role='checkbox'
        aria-label={[name, ...addresses].join(', ')}
        aria-checked={isChecked}
        title={name}
        subtitle={addresses}
        leading={<Avatar name={name} />}
        trailing={<Checkbox isChecked={isChecked} />}
        onPress={onPress}
      />
    </>
  )
}

function NoMatches ({ query }) {
  return <Text color='textSecondary' align='center' style={styles.noMatches}>Nothing for “{query}”</Text>
}

export function RecipientOptions ({ selection }) {
  const { query, visibleRecipients, checkedIds, toggleRecipient, createRecipient } = selection
  const isSearching = query.trim() !== ''
  // In landscape one row fits above the keyboard, and it must be the first match.
  const hasMatches = isSearching && visibleRecipients.length > 0

  return (
    <FlatList
      data={visibleRecipients}
      keyboardDismissMode='on-drag'
      keyboardShouldPersistTaps='handled'
      ListHeaderComponent={hasMatches ? null : <NewRecipientRow onPress={createRecipient} />}
      ListEmptyComponent={isSearching ? <NoMatches query={query.trim()} /> : null}
      renderItem={({ item }) => (
        <RecipientOption
          recipient={item}
          isChecked={checkedIds.includes(item.id)}
          onPress={() => toggleRecipient(item.id)}
        />
      )}
    />
  )
}

const styles = StyleSheet.create({
  noMatches: { padding: spacing.xxl }
})
