import { useMutation, useQueryClient } from '@tanstack/react-query'
import { formatCount } from '../utils/formatCount.js'
import { getReportKey } from '../utils/reportCache.js'
import { showErrorToast, showSuccessToast, showWarningToast } from '../utils/toast.js'
import { useSession } from './useSession.js'

/** A mutation that takes `{ recipientIds, failedOnly }`, both optional, and shows its result in a toast. */
export function useResendAlerts (reportId) {
  const { api, uploadEngine } = useSession()
  const queryClient = useQueryClient()

  async function resendAlerts (body) {
    // A new recipient or a corrected address may exist only on this phone so far.
    await uploadEngine.syncRecipients()
    return api.reports.resendAlerts(reportId, body)
  }

  function showResult ({ alerts }) {
    if (alerts.length > 0) showSuccessToast(`Sending ${formatCount(alerts.length, 'alert')}`)
    else showWarningToast('Nothing was sent', 'Check these people in Recipients.')
    return queryClient.invalidateQueries({ queryKey: getReportKey(reportId) })
  }

  return useMutation({ mutationFn: resendAlerts, onSuccess: showResult, onError: showErrorToast })
}
