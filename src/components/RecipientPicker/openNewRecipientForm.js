import { randomUUID } from 'expo-crypto'
import { router } from 'expo-router'

/** Returns the id that the recipient will have if the user saves the form. */
export function openNewRecipientForm () {
  const newId = randomUUID()
  router.push(`/recipient/new?newId=${newId}`)
  return newId
}
