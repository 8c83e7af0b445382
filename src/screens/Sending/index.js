import { Redirect, useLocalSearchParams } from 'expo-router'
import { useLocalThumbnail } from '../../hooks/useLocalThumbnail.js'
import { useQueueItem } from '../../hooks/useQueueItem.js'
import { SentReport } from './components/SentReport.js'
import { UnsentReport } from './components/UnsentReport.js'

export function SendingScreen () {
  const { id: reportId } = useLocalSearchParams()
  const item = useQueueItem(reportId)
  const thumbnail = useLocalThumbnail(reportId, item?.localFileUri)

  if (!item) return <SentReport reportId={reportId} thumbnail={thumbnail} />
  if (item.state === 'draft') return <Redirect href={`/draft/${reportId}`} />
  return <UnsentReport item={item} thumbnail={thumbnail} />
}
