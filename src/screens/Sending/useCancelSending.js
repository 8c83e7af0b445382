import { useMutation } from '@tanstack/react-query'
import { useSession } from '../../hooks/useSession.js'
import { showErrorToast, showSuccessToast, showWarningToast } from '../../utils/toast.js'

function showResult ({ isAlreadySent }, item) {
  if (isAlreadySent) showWarningToast('Too late to cancel', 'This report was already sent.')
  // The user may have shared the link, which the server deletes with the upload.
  else if (item.shareUrl) showWarningToast('Sending cancelled', 'Its link no longer works.')
  else showSuccessToast('Sending cancelled')
}

/** A mutation that takes a queue item, makes it a draft again, and shows the result in a toast. */
export function useCancelSending () {
  const { uploadEngine } = useSession()
  return useMutation({
    mutationFn: (item) => uploadEngine.cancelSending(item.reportId),
    onSuccess: showResult,
    onError: showErrorToast
  })
}
