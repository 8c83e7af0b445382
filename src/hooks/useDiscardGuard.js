import { usePreventRemove } from 'expo-router'
import { useEffect, useState } from 'react'
import { navigateBack } from '../utils/navigateBack.js'

/**
 * Asks before a form with `hasChanges` is left by its header, a swipe or system back.
 * Pass `discardSheetProps` to DiscardChangesSheet. `leaveScreen` goes back without asking, as after a save.
 */
export function useDiscardGuard (hasChanges) {
  const [state, setState] = useState('editing')

  usePreventRemove(hasChanges && state !== 'leaving', () => setState('confirming'))

  useEffect(() => {
    if (state === 'leaving') navigateBack()
  }, [state])

  const leaveScreen = () => setState('leaving')

  return {
    leaveScreen,
    discardSheetProps: { isOpen: state === 'confirming', onConfirm: leaveScreen, onClose: () => setState('editing') }
  }
}
