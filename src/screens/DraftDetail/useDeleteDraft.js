import { useMutation } from '@tanstack/react-query'
import { useSession } from '../../hooks/useSession.js'
import { navigateBack } from '../../utils/navigateBack.js'
import { showErrorToast, showSuccessToast } from '../../utils/toast.js'

function leaveIfDeleted ({ isAlreadySent }) {
  if (isAlreadySent) return
  showSuccessToast('Draft deleted')
  navigateBack()
}

/** `isDeleting` stays true while the screen of a deleted draft closes. */
export function useDeleteDraft (reportId) {
  const { uploadEngine } = useSession()
  const { mutate, isPending, data } = useMutation({
    mutationFn: () => uploadEngine.deleteDraft(reportId),
    onError: showErrorToast
  })
  return {
    // A callback given to mutate() is skipped when the user has left the screen already.
    deleteDraft: () => mutate(undefined, { onSuccess: leaveIfDeleted }),
    isDeleting: isPending || data?.isAlreadySent === false
  }
}
