import { useMutation } from '@tanstack/react-query'
import { isPermanentError } from '../../api/errors.js'
import { useAdapters } from '../../contexts/AdaptersContext.js'
import { useAuth } from '../../hooks/useAuth.js'
import { useSession } from '../../hooks/useSession.js'
import { showErrorToast, showSuccessToast, showWarningToast } from '../../utils/toast.js'

const showStoreError = () => showErrorToast({ code: 'billing_unavailable' })

/** The store's three actions as mutations, each of which reports its outcome in a toast. */
export function useStoreActions () {
  const { billing } = useAdapters()
  const { api, uploadEngine } = useSession()
  const { saveUser } = useAuth()

  async function submitReceipt ({ receipt }, successText) {
    try {
      await saveUser(await api.account.submitReceipt({ receipt }))
      showSuccessToast(successText)
      await uploadEngine.requeueUnentitledReports()
    } catch (error) {
      // The user has paid by now, so a temporary failure must not suggest buying again.
      showErrorToast(isPermanentError(error) ? error : { code: 'purchase_unconfirmed' })
    }
  }

  const purchaseMutation = useMutation({
    mutationFn: () => billing.purchase(),
    onSuccess: (purchase) => purchase
      ? submitReceipt(purchase, 'You’re subscribed')
      : showWarningToast('Purchase cancelled'),
    onError: () => showErrorToast({ code: 'purchase_failed' })
  })
  const restoreMutation = useMutation({
    mutationFn: () => billing.restore(),
    onSuccess: (purchase) => purchase
      ? submitReceipt(purchase, 'Subscription restored')
      : showWarningToast('No subscription to restore'),
    onError: showStoreError
  })
  const manageMutation = useMutation({ mutationFn: () => billing.manage(), onError: showStoreError })

  return { purchaseMutation, restoreMutation, manageMutation }
}
