import { useAdapters } from '../contexts/AdaptersContext.js'
import { showErrorToast } from '../utils/toast.js'

/** Returns a function that opens the phone's contact picker and passes `{ name, email, phone }` to `onPick`. */
export function useContactPicker (onPick) {
  const { contactPicker } = useAdapters()

  return async function pickContact () {
    try {
      const contact = await contactPicker.pickContact()
      if (contact) onPick(contact)
    } catch (error) {
      showErrorToast(error)
    }
  }
}
