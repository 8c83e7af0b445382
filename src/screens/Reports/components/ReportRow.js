import { getReportTitle } from '@sitereel/contract'
import { router } from 'expo-router'
import { StyleSheet, View } from 'react-native'
import { CardSegment, PressableScale, Text } from '../../../components/ui/index.js'
import { spacing } from '../../../theme/index.js'
import { formatDateTime } from '../../../utils/formatDates.js'

/** `children` form the status line. `action` is beside the row's own button, where a screen reader can reach it. */
export function ReportRow ({ report, href, thumbnail, action, isFirst, isLast, children }) {
  return (
    <CardSegment isFirst={isFirst} isLast={isLast} style={styles.row}>
      <PressableScale style={styles.button} onPress={() => router.navigate(href)}>
        {thumbnail}
        <View style={styles.content}>
          <Text variant='bodyStrong' numberOfLines={2}>{getReportTitle(report)}</Text>
          <Text variant='caption' color='textSecondary'>{formatDateTime(report.recordedAt)}</Text>
          <View style={styles.status}>{children}</View>
        </View>
      </PressableScale>
      {action}
    </CardSegment>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingRight: spacing.md },
  button: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingLeft: 10, paddingVertical: 10 },
  content: { flex: 1 },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    paddingTop: spacing.xs
  }
})
