import { useMutation } from '@tanstack/react-query'
import { showErrorToast } from '../utils/toast.js'
import { useSession } from './useSession.js'

/** A mutation that takes the id of a draft, failed or waiting report and queues it for an attempt now. */
export function useSendReport () {
  const { uploadEngine } = useSession()
  return useMutation({ mutationFn: (reportId) => uploadEngine.sendReport(reportId), onError: showErrorToast })
}
