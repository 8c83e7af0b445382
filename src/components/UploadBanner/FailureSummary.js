import { getReportTitle } from '@sitereel/contract'
import { router } from 'expo-router'
import { StyleSheet, View } from 'react-native'
import { useSendReport } from '../../hooks/useSendReport.js'
import { radii, sizes, spacing } from '../../theme/index.js'
import { hasLocalVideo } from '../../utils/queueItems.js'
import { Button, Icon, PressableScale, Text } from '../ui/index.js'

export function FailureSummary ({ items }) {
  const { mutate: sendReport } = useSendReport()
  const isSingle = items.length === 1
  const retryableItems = items.filter(hasLocalVideo)

  return (
    <View style={styles.row}>
      <PressableScale
        style={styles.summary}
        onPress={() => router.navigate(isSingle ? `/sending/${items[0].reportId}` : '/reports')}
      >
        <Icon name='alert-circle' size={24} color='accent' />
        <View style={styles.content}>
          <Text variant='label' color='onBrand' numberOfLines={1}>
            {isSingle ? 'A report didn’t send' : `${items.length} reports didn’t send`}
          </Text>
          <Text variant='caption' color='onBrandMuted' numberOfLines={1}>{items.map(getReportTitle).join(', ')}</Text>
        </View>
      </PressableScale>
      {retryableItems.length > 0 && (
        <Button
          label='Retry'
          aria-label='Retry failed reports'
          isCompact
          style={styles.button}
          onPress={() => retryableItems.forEach(({ reportId }) => sendReport(reportId))}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingRight: spacing.xs },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.sm
  },
  content: { flex: 1 },
  button: { borderRadius: radii.button - spacing.xs }
})
