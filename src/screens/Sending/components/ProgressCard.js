import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Card, IconButton, ProgressBar, Text } from '../../../components/ui/index.js'
import { useItemProgress } from '../../../hooks/useItemProgress.js'
import { useNowMs } from '../../../hooks/useNowMs.js'
import { spacing } from '../../../theme/index.js'
import { formatSizeProgress } from '../../../utils/formatSizes.js'
import { copyReportLink } from '../../../utils/reportLinks.js'
import { formatTimeLeft } from '../timeLeft.js'
import { ShareLinkRow } from './ShareLinkRow.js'

function UploadProgress ({ item }) {
  const { uploadedBytes, fraction, percent } = useItemProgress(item)
  const nowMs = useNowMs()
  const [firstSample] = useState({ uploadedBytes, timeMs: nowMs })
  const timeLeft = formatTimeLeft({
    sentBytes: uploadedBytes - firstSample.uploadedBytes,
    elapsedMs: nowMs - firstSample.timeMs,
    remainingBytes: item.sizeBytes - uploadedBytes
  })
  const statusText = item.state === 'processing' ? 'Sealing…' : timeLeft

  return (
    <View style={styles.progress}>
      <View style={styles.figures}>
        <Text variant='title2' isTabular>{percent}%</Text>
        <Text variant='subhead' color='textSecondary' style={styles.size}>
          {formatSizeProgress(uploadedBytes, item.sizeBytes)}
        </Text>
        {statusText && <Text variant='subhead' color='textSecondary'>{statusText}</Text>}
      </View>
      <ProgressBar progress={fraction} label='Upload progress' />
    </View>
  )
}

export function ProgressCard ({ item }) {
  const copyButton = item.shareUrl && (
    <IconButton icon='copy-outline' accessibilityLabel='Copy link' onPress={() => copyReportLink(item)} />
  )

  return (
    <Card hasDividers>
      {/* The key restarts the measurement of the rate when the item's turn comes. */}
      <UploadProgress key={item.state} item={item} />
      <ShareLinkRow shareUrl={item.shareUrl} caption='Plays once it’s sent' trailing={copyButton} />
    </Card>
  )
}

const styles = StyleSheet.create({
  progress: { gap: 10, padding: spacing.lg },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  size: { flexGrow: 1 }
})
