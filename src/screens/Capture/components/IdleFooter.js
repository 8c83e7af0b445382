import { useAtomValue } from 'jotai'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { RecipientPicker } from '../../../components/RecipientPicker/index.js'
import { useNewRecipientForm } from '../../../components/RecipientPicker/useNewRecipientForm.js'
import { useIsLandscape } from '../../../hooks/useIsLandscape.js'
import { recipientsAtom } from '../../../state.js'
import { spacing } from '../../../theme/index.js'
import { playSelectionHaptic } from '../../../utils/haptics.js'
import { AddRecipientPrompt } from './AddRecipientPrompt.js'
import { ModeToggle } from './ModeToggle.js'
import { RecipientChips } from './RecipientChips.js'

export function IdleFooter ({ options, isRecipientMissing }) {
  const { mode, recipients, saveMode, setRecipientIds } = options
  const isLandscape = useIsLandscape()
  const hasSavedRecipients = useAtomValue(recipientsAtom).length > 0
  const openNewRecipientForm = useNewRecipientForm()
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const selectedIds = recipients.map(({ id }) => id)

  function addRecipient () {
    if (hasSavedRecipients) setIsPickerOpen(true)
    else setRecipientIds([openNewRecipientForm()])
  }

  function removeRecipient (removedId) {
    playSelectionHaptic()
    setRecipientIds(selectedIds.filter((id) => id !== removedId))
  }

  function confirmSelection (ids) {
    setRecipientIds(ids)
    setIsPickerOpen(false)
  }

  return (
    <View style={[styles.footer, isLandscape && styles.landscapeFooter]}>
      {recipients.length > 0
        ? <RecipientChips recipients={recipients} onAdd={addRecipient} onRemove={removeRecipient} />
        : <AddRecipientPrompt hasCallout={isRecipientMissing} onPress={addRecipient} />}
      <ModeToggle mode={mode} onChange={saveMode} />
      <RecipientPicker
        isOpen={isPickerOpen}
        selectedIds={selectedIds}
        onConfirm={confirmSelection}
        onClose={() => setIsPickerOpen(false)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.md, pointerEvents: 'box-none' },
  landscapeFooter: { flexDirection: 'row', justifyContent: 'space-between', paddingRight: 0 }
})
