import { useAtomValue } from 'jotai'
import { FailureNotice } from '../../../components/reports/FailureNotice.js'
import { Notice } from '../../../components/ui/index.js'
import { isOnlineAtom } from '../../../state.js'
import { formatTime } from '../../../utils/formatDates.js'
import { formatAttemptCount, getQueueStatus } from '../../../utils/queueItems.js'

const NOTICE_BY_STATUS = {
  draft: {
    tone: 'info',
    icon: 'information-circle',
    title: 'Not sent',
    message: 'It stays here until you send it, and gets a new link when you do.'
  },
  offline: { tone: 'warning', icon: 'cloud-offline', title: 'Waiting for signal', message: 'It sends when connected.' }
}

export function DraftNotice ({ item }) {
  const status = getQueueStatus(item, useAtomValue(isOnlineAtom))
  const attemptText = `Tried ${formatAttemptCount(item)}`

  if (status === 'failed') {
    return <FailureNotice item={item} retryMessage={`${attemptText}, last at ${formatTime(item.lastAttemptAt)}.`} />
  }
  if (status === 'backoff') {
    return <FailureNotice item={item} retryMessage={`${attemptText}. Next try at ${formatTime(item.nextTryAt)}.`} />
  }
  return status in NOTICE_BY_STATUS && <Notice {...NOTICE_BY_STATUS[status]} />
}
