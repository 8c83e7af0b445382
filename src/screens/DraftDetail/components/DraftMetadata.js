import { formatCoordinates } from '@sitereel/contract'
import { StyleSheet, View } from 'react-native'
import { Card, Text } from '../../../components/ui/index.js'
import { useRecipientsByIds } from '../../../hooks/useRecipientsByIds.js'
import { spacing } from '../../../theme/index.js'
import { formatNameList } from '../../../utils/formatNames.js'
import { formatSize } from '../../../utils/formatSizes.js'

const LABEL_BY_MODE = { live: 'Live', hq: 'High Quality' }
const MAX_FULL_NAME_COUNT = 6

function formatRecipients (recipients) {
  if (recipients.length === 0) return 'No one'
  if (recipients.length > MAX_FULL_NAME_COUNT) return formatNameList(recipients)
  return recipients.map(({ name }) => name).join(', ')
}

function formatLocation (item) {
  if (item.lat === null) return 'Not provided'
  if (item.accuracyM === null) return formatCoordinates(item)
  return `${formatCoordinates(item)} (±${Math.round(item.accuracyM)}\u00a0m)`
}

function MetadataRow ({ label, value }) {
  return (
    <View accessible style={styles.row}>
      <Text variant='subhead' color='textSecondary'>{label}</Text>
      <Text variant='label' align='right' style={styles.value}>{value}</Text>
    </View>
  )
}

export function DraftMetadata ({ item }) {
  const recipients = useRecipientsByIds(item.recipientIds)
  return (
    <Card hasDividers style={styles.card}>
      <MetadataRow label='Send to' value={formatRecipients(recipients)} />
      <MetadataRow label='Location' value={formatLocation(item)} />
      <MetadataRow label='Video' value={`${LABEL_BY_MODE[item.mode]} · ${formatSize(item.sizeBytes)}`} />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: 10 },
  value: { flex: 1, minWidth: 0 }
})
