import { useAtomValue } from 'jotai'
import { useLastNonNullValue } from '../../hooks/useLastNonNullValue.js'
import { useSession } from '../../hooks/useSession.js'
import { queueItemsAtom } from '../../state.js'
import { showErrorToast } from '../../utils/toast.js'
import { RecordingFailureSheet } from '../RecordingFailureSheet/index.js'
import { SendOrDeleteSheet } from './SendOrDeleteSheet.js'

/** Asks about each recording that the user did not stop, one at a time. */
export function InterruptedRecordingSheet () {
  const { uploadEngine } = useSession()
  const pendingItem = useAtomValue(queueItemsAtom).find(({ isInterrupted }) => isInterrupted) ?? null
  const item = useLastNonNullValue(pendingItem)
  if (item === null) return null

  const isOpen = pendingItem !== null
  const dismissInterruption = () => uploadEngine.dismissInterruption(item.reportId).catch(showErrorToast)

  return item.localFileUri === null
    ? <RecordingFailureSheet errorCode={isOpen ? 'recording_empty' : null} onClose={dismissInterruption} />
    : <SendOrDeleteSheet key={item.reportId} item={item} isOpen={isOpen} onClose={dismissInterruption} />
}
