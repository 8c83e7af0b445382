import { randomUUID } from 'expo-crypto'
import { router } from 'expo-router'
import { useAtomValue } from 'jotai'
import { useState } from 'react'
import { recipientsAtom } from '../../state.js'

/** Returns a function that opens the form and returns the id that the recipient will have if the user saves it. */
export function useNewRecipientForm () {
  const recipients = useAtomValue(recipientsAtom)
  // The id changes only once it is used, so both presses of a double tap return the id of the one open form.
  const [newId, setNewId] = useState(() => randomUUID())
  if (recipients.some(({ id }) => id === newId)) setNewId(randomUUID())

  return function openNewRecipientForm () {
    router.navigate(`/recipient/new?newId=${newId}`)
    return newId
  }
}
