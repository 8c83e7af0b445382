import { getReportTitle } from '@sitereel/contract'
import { useAtomValue } from 'jotai'
import { NextTryText } from '../../../components/reports/NextTryText.js'
import { QueueStatusBadge } from '../../../components/reports/QueueStatusBadge.js'
import { Thumbnail } from '../../../components/reports/Thumbnail.js'
import { IconButton, Text } from '../../../components/ui/index.js'
import { useLocalThumbnail } from '../../../hooks/useLocalThumbnail.js'
import { useSendReport } from '../../../hooks/useSendReport.js'
import { isOnlineAtom } from '../../../state.js'
import { formatAttemptCount, getQueueStatus, hasLocalVideo, isSending } from '../../../utils/queueItems.js'
import { ReportRow } from './ReportRow.js'

function StatusDetail ({ item }) {
  const status = getQueueStatus(item, useAtomValue(isOnlineAtom))
  if (status === 'backoff') return <NextTryText variant='caption' prefix='Next try in' nextTryAt={item.nextTryAt} />

  const detailByStatus = {
    draft: 'Only on this phone',
    queued: 'Up next',
    offline: 'Waiting for signal',
    failed: hasLocalVideo(item) ? `Tried ${formatAttemptCount(item)}` : 'Video not found'
  }
  return status in detailByStatus && <Text variant='caption' color='textSecondary'>{detailByStatus[status]}</Text>
}

export function UnsentRow ({ item, isFirst, isLast }) {
  const thumbnail = useLocalThumbnail(item.reportId, item.localFileUri)
  const { mutate: sendReport } = useSendReport()
  const placeholderIcon = hasLocalVideo(item) ? 'videocam-outline' : 'videocam-off-outline'
  const retryButton = item.state === 'failed' && hasLocalVideo(item) && (
    <IconButton
      icon='refresh'
      accessibilityLabel={`Retry ${getReportTitle(item)}`}
      onPress={() => sendReport(item.reportId)}
    />
  )

  return (
    <ReportRow
      report={item}
      href={isSending(item) ? `/sending/${item.reportId}` : `/draft/${item.reportId}`}
      thumbnail={<Thumbnail source={thumbnail} durationS={item.durationS} icon={placeholderIcon} />}
      action={retryButton}
      isFirst={isFirst}
      isLast={isLast}
    >
      <QueueStatusBadge item={item} />
      <StatusDetail item={item} />
    </ReportRow>
  )
}
