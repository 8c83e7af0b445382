import { useAtomValue } from 'jotai'
import { FailureNotice } from '../../../components/reports/FailureNotice.js'
import { Button, Card, Notice } from '../../../components/ui/index.js'
import { isOnlineAtom } from '../../../state.js'
import { formatAttemptCount, getQueueStatus } from '../../../utils/queueItems.js'
import { useCancelSending } from '../useCancelSending.js'
import { ProgressCard } from './ProgressCard.js'
import { SendingLayout } from './SendingLayout.js'
import { StepList } from './StepList.js'
import { UnsentFooter } from './UnsentFooter.js'

const SAFE_VIDEO_MESSAGE = 'Your video is safe on this phone and no alerts have gone out.'

function CancelButton ({ item }) {
  const { mutate: cancelSending, isPending } = useCancelSending()
  return (
    <Button label='Cancel sending' variant='plain' isCompact isLoading={isPending} onPress={() => cancelSending(item)} />
  )
}

export function UnsentReport ({ item, thumbnail }) {
  const status = getQueueStatus(item, useAtomValue(isOnlineAtom))
  const isCancellable = status === 'queued' || status === 'uploading'
  const footer = <UnsentFooter item={item} status={status} />

  return (
    <SendingLayout status={status} report={item} thumbnail={thumbnail} footer={footer}>
      {(isCancellable || status === 'processing') && <ProgressCard item={item} />}
      {status === 'backoff' && <FailureNotice item={item} retryMessage={SAFE_VIDEO_MESSAGE} />}
      {status === 'failed' && (
        <FailureNotice item={item} retryMessage={`We tried ${formatAttemptCount(item)}. ${SAFE_VIDEO_MESSAGE}`} />
      )}
      <Card hasDividers>
        <StepList item={item} status={status} />
        {isCancellable && <CancelButton item={item} />}
      </Card>
      {status === 'offline' && (
        <Notice
          tone='warning'
          icon='phone-portrait-outline'
          title='Your video is safe'
          message='It stays queued, even if you close the app.'
        />
      )}
    </SendingLayout>
  )
}
