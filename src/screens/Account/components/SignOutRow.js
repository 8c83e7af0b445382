import { useAtomValue } from 'jotai'
import { useState } from 'react'
import { ConfirmSheet, IconDisc, ListRow, Notice } from '../../../components/ui/index.js'
import { useAuth } from '../../../hooks/useAuth.js'
import { queueItemsAtom } from '../../../state.js'
import { formatCount } from '../../../utils/formatCount.js'
import { showErrorToast } from '../../../utils/toast.js'

export function SignOutRow () {
  const { signOut } = useAuth()
  const unsentCount = useAtomValue(queueItemsAtom).length
  const [isConfirming, setIsConfirming] = useState(false)

  return (
    <>
      <ListRow
        title='Sign out'
        leading={<IconDisc icon='log-out-outline' tone='neutral' />}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        icon='log-out-outline'
        tone='accent'
        title='Sign out?'
        message='Your sent reports stay online.'
        confirmLabel='Yes, sign out'
        cancelLabel='Stay signed in'
        onConfirm={() => signOut().catch(showErrorToast)}
        onClose={() => setIsConfirming(false)}
      >
        {unsentCount > 0 && (
          <Notice
            tone='warning'
            icon='phone-portrait-outline'
            title={`${formatCount(unsentCount, 'report')} not sent yet`}
            message='Unsent reports stay on this phone, for you only, until you sign in again.'
          />
        )}
      </ConfirmSheet>
    </>
  )
}
