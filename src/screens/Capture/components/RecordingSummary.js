import { StyleSheet, View } from 'react-native'
import { Text } from '../../../components/ui/index.js'
import { useIsLandscape } from '../../../hooks/useIsLandscape.js'
import { radii, spacing, useStyles } from '../../../theme/index.js'
import { formatNameList } from '../../../utils/formatNames.js'

const MAX_NAMED_RECIPIENTS = 3

export function RecordingSummary ({ jobName, recipients }) {
  const styles = useStyles(createStyles)
  const isLandscape = useIsLandscape()
  const recipientText = recipients.length > MAX_NAMED_RECIPIENTS ? `${recipients.length} people` : formatNameList(recipients)
  const align = isLandscape ? 'left' : 'center'

  return (
    <View style={[styles.summary, isLandscape && styles.landscapeSummary]}>
      <View accessible style={styles.card}>
        {jobName && <Text variant='bodyStrong' color='onMedia' align={align} numberOfLines={2}>{jobName}</Text>}
        <Text variant='subhead' color='onMediaMuted' align={align} numberOfLines={2}>
          Sends to {recipientText} when you stop
        </Text>
      </View>
    </View>
  )
}

const createStyles = ({ colors }) => StyleSheet.create({
  summary: { alignItems: 'center', paddingHorizontal: spacing.md, pointerEvents: 'box-none' },
  landscapeSummary: { alignItems: 'flex-start' },
  card: {
    maxWidth: '100%',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.buttonGap,
    borderRadius: radii.card,
    backgroundColor: colors.mediaScrim
  }
})
