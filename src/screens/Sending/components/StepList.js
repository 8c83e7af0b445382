import { StyleSheet, View } from 'react-native'
import { NextTryText } from '../../../components/reports/NextTryText.js'
import { Text } from '../../../components/ui/index.js'
import { useItemProgress } from '../../../hooks/useItemProgress.js'
import { useRecipientsByIds } from '../../../hooks/useRecipientsByIds.js'
import { spacing } from '../../../theme/index.js'
import { formatNameList } from '../../../utils/formatNames.js'
import { formatSize } from '../../../utils/formatSizes.js'
import { hasLocalVideo } from '../../../utils/queueItems.js'
import { Step } from './Step.js'

const SAVED_STEP = { label: 'Saved on this phone', state: 'done' }
const MISSING_VIDEO_STEP = { label: 'Video not found', state: 'failed' }
const UPLOAD_STEP_BY_STATUS = {
  queued: { label: 'Waiting to upload', state: 'active' },
  uploading: { label: 'Uploading video', state: 'active' },
  processing: { label: 'Video uploaded', state: 'done' },
  offline: { label: 'Waiting for signal', state: 'paused' },
  backoff: { label: 'Trying again', state: 'paused' },
  failed: { label: 'Upload stopped', state: 'failed' }
}

function StoppedPercent ({ item }) {
  const { percent } = useItemProgress(item)
  return percent > 0 && <Text variant='subhead' color='textSecondary'>at {percent}%</Text>
}

export function StepList ({ item, status }) {
  const recipients = useRecipientsByIds(item.recipientIds)
  const hasVideo = hasLocalVideo(item)
  const uploadStep = UPLOAD_STEP_BY_STATUS[status]
  const isStopped = uploadStep.state === 'paused' || uploadStep.state === 'failed'
  const alertLabel = recipients.length > 0 ? `Alerting ${formatNameList(recipients)}` : 'No one to alert'

  return (
    <View style={styles.list}>
      <Step {...(hasVideo ? SAVED_STEP : MISSING_VIDEO_STEP)}>
        {isStopped && hasVideo && <Text variant='subhead' color='textSecondary'>{formatSize(item.sizeBytes)}</Text>}
      </Step>
      <Step {...uploadStep}>
        {status === 'backoff' && <NextTryText variant='subhead' prefix='in' nextTryAt={item.nextTryAt} />}
        {status === 'failed' && <StoppedPercent item={item} />}
      </Step>
      <Step label='Sealing the report page' state={status === 'processing' ? 'active' : 'pending'} />
      <Step label={alertLabel} state='pending' isLast />
    </View>
  )
}

const styles = StyleSheet.create({
  list: { padding: spacing.lg }
})
