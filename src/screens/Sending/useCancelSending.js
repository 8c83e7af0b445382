import { useMutation } from '@tanstack/react-query'
import { useSession } from '../../hooks/useSession.js'
import { showErrorToast, showSuccessToast, showWarningToast } from '../../utils/toast.js'

function showResult ({ isAlreadySent }) {
  if (isAlreadySent) showWarningToast('Too late to cancel. This report was already sent.')
  else showSuccessToast('Sending cancelled. Kept as a draft.')
}

export function useCancelSending (reportId) {
  const { uploadEngine } = useSession()
  const { mutate, isPending } = useMutation({
    mutationFn: () => uploadEngine.cancelSending(reportId),
    onSuccess: showResult,
    onError: showErrorToast
  })
  return { cancelSending: () => mutate(), isCancelling: isPending }
}
