import { getReportTitle } from '@sitereel/contract'
import { useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { DeleteDraftSheet } from '../../components/DeleteDraftSheet/index.js'
import { QueueStatusBadge } from '../../components/reports/QueueStatusBadge.js'
import { Header, Screen, Text } from '../../components/ui/index.js'
import { useQueueItem } from '../../hooks/useQueueItem.js'
import { spacing } from '../../theme/index.js'
import { formatDateTime } from '../../utils/formatDates.js'
import { hasLocalVideo } from '../../utils/queueItems.js'
import { AlreadySent } from './components/AlreadySent.js'
import { DraftActions } from './components/DraftActions.js'
import { DraftMetadata } from './components/DraftMetadata.js'
import { DraftNotice } from './components/DraftNotice.js'
import { DraftPlayer } from './components/DraftPlayer.js'
import { useDeleteDraft } from './useDeleteDraft.js'

const HEADER = <Header title='Draft' />

export function DraftDetailScreen () {
  const { id: reportId } = useLocalSearchParams()
  const item = useQueueItem(reportId)
  const { deleteDraft, isDeleting } = useDeleteDraft(reportId)
  const [isConfirming, setIsConfirming] = useState(false)

  if (isDeleting && !item) return <Screen header={HEADER} />
  if (!item || item.state === 'processing') return <AlreadySent reportId={reportId} />

  const hasVideo = hasLocalVideo(item)
  return (
    <Screen header={HEADER} footer={<DraftActions item={item} onDelete={() => setIsConfirming(true)} />}>
      {hasVideo && <DraftPlayer path={item.localFileUri} />}
      <View style={styles.heading}>
        <Text role='heading' variant='title2'>{getReportTitle(item)}</Text>
        <View style={styles.status}>
          <QueueStatusBadge item={item} />
          <Text variant='subhead' color='textSecondary'>
            {formatDateTime(item.recordedAt)}{hasVideo && ' · Only on this phone'}
          </Text>
        </View>
      </View>
      <DraftNotice item={item} />
      <DraftMetadata item={item} />
      <DeleteDraftSheet
        hasVideo={hasVideo}
        isOpen={isConfirming}
        isLoading={isDeleting}
        onConfirm={deleteDraft}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  heading: { gap: spacing.labelGap, paddingTop: spacing.xs, paddingHorizontal: spacing.xs },
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm }
})
