import { MAX_RECIPIENTS_PER_REPORT } from '@sitereel/contract'
import { useAtomValue } from 'jotai'
import { useMemo, useState } from 'react'
import { recipientsAtom } from '../../state.js'
import { playSelectionHaptic } from '../../utils/haptics.js'
import { searchRecipients } from '../../utils/searchRecipients.js'
import { showWarningToast } from '../../utils/toast.js'
import { useNewRecipientForm } from './useNewRecipientForm.js'

const LIMIT_MESSAGE = `A report can go to ${MAX_RECIPIENTS_PER_REPORT} people at most.`

function sortPinnedFirst (recipients, pinnedIds) {
  const isPinned = ({ id }) => pinnedIds.includes(id)
  return [...recipients.filter(isPinned), ...recipients.filter((recipient) => !isPinned(recipient))]
}

/** The picker's unconfirmed selection and search, which start again from `selectedIds` each time it opens. */
export function useRecipientSelection (isOpen, selectedIds) {
  const allRecipients = useAtomValue(recipientsAtom)
  const openNewRecipientForm = useNewRecipientForm()
  const [wasOpen, setWasOpen] = useState(false)
  const [query, setQuery] = useState('')
  const [draftIds, setDraftIds] = useState([])
  // These rows come first. A press does not change the order, so no row moves under the finger.
  const [pinnedIds, setPinnedIds] = useState([])

  function resetSelection (ids) {
    setQuery('')
    setDraftIds(ids)
    setPinnedIds(ids)
  }

  if (isOpen !== wasOpen) {
    setWasOpen(isOpen)
    if (isOpen) resetSelection(selectedIds)
  }

  const visibleRecipients = useMemo(
    () => sortPinnedFirst(searchRecipients(allRecipients, query), pinnedIds),
    [allRecipients, query, pinnedIds]
  )
  // The id of a new recipient is in draftIds even if its form was cancelled.
  const checkedIds = draftIds.filter((draftId) => allRecipients.some(({ id }) => id === draftId))
  const isFull = checkedIds.length >= MAX_RECIPIENTS_PER_REPORT

  function toggleRecipient (toggledId) {
    playSelectionHaptic()
    if (checkedIds.includes(toggledId)) setDraftIds(checkedIds.filter((id) => id !== toggledId))
    else if (isFull) showWarningToast(LIMIT_MESSAGE)
    else setDraftIds([...checkedIds, toggledId])
  }

  function createRecipient () {
    if (isFull) showWarningToast(LIMIT_MESSAGE)
    else resetSelection([...checkedIds, openNewRecipientForm()])
  }

  return { query, visibleRecipients, checkedIds, setQuery, toggleRecipient, createRecipient }
}
