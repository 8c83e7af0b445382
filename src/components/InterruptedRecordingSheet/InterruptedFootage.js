import { getReportTitle } from '@sitereel/contract'
import { StyleSheet } from 'react-native'
import { useLocalThumbnail } from '../../hooks/useLocalThumbnail.js'
import { useRecipientsByIds } from '../../hooks/useRecipientsByIds.js'
import { spacing } from '../../theme/index.js'
import { formatDateTime } from '../../utils/formatDates.js'
import { formatNameList } from '../../utils/formatNames.js'
import { Thumbnail } from '../reports/Thumbnail.js'
import { Card, ListRow, Text } from '../ui/index.js'

export function InterruptedFootage ({ item, onPress }) {
  const thumbnail = useLocalThumbnail(item.reportId, item.localFileUri)
  const recipients = useRecipientsByIds(item.recipientIds)

  return (
    <>
      <Text color='textSecondary' style={styles.explanation}>
        The video up to that moment is safe on this phone. It hasn’t been sent to anyone.
      </Text>
      <Card>
        <ListRow
          hasChevron
          title={getReportTitle(item)}
          subtitle={[formatDateTime(item.recordedAt), recipients.length > 0 && `For ${formatNameList(recipients)}`]}
          leading={<Thumbnail source={thumbnail} durationS={item.durationS} />}
          accessibilityHint='Opens the draft to watch it'
          onPress={onPress}
          style={styles.row}
        />
      </Card>
    </>
  )
}

const styles = StyleSheet.create({
  explanation: { paddingHorizontal: spacing.xs },
  row: { paddingHorizontal: spacing.md }
})
