import { useIsFocused } from 'expo-router'
import { StyleSheet, View } from 'react-native'
import { useIsLandscape } from '../../hooks/useIsLandscape.js'
import { spacing } from '../../theme/index.js'
import { BottomSheet, Button, IconButton, SearchField } from '../ui/index.js'
import { RecipientOptions } from './RecipientOptions.js'
import { useRecipientSelection } from './useRecipientSelection.js'

const TITLE = 'Send to'

/** `onConfirm` receives the chosen ids. The sheet hides while the form for a new recipient is on top. */
export function RecipientPicker ({ isOpen, selectedIds, confirmLabel = 'Done', onConfirm, onClose }) {
  const isFocused = useIsFocused()
  const isLandscape = useIsLandscape()
  const selection = useRecipientSelection(isOpen, selectedIds)
  const { query, checkedIds, setQuery } = selection

  const searchField = <SearchField placeholder='Search recipients' value={query} onChangeText={setQuery} />
  const confirmButton = (
    <Button
      label={checkedIds.length > 0 ? `${confirmLabel} · ${checkedIds.length} selected` : 'Done'}
      isCompact={isLandscape}
      onPress={() => onConfirm(checkedIds)}
    />
  )
  // In landscape, a title, a footer and the keyboard would leave no height for the list.
  const toolbar = (
    <View style={styles.toolbar}>
      <View style={styles.search}>{searchField}</View>
      {confirmButton}
      <IconButton icon='close' accessibilityLabel='Close' onPress={onClose} />
    </View>
  )
  const layoutProps = isLandscape ? { label: TITLE } : { title: TITLE, footer: confirmButton }

  return (
    <BottomSheet hasList isOpen={isOpen && isFocused} onClose={onClose} {...layoutProps}>
      {isLandscape ? toolbar : searchField}
      <RecipientOptions selection={selection} />
    </BottomSheet>
  )
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  search: { flex: 1 }
})
