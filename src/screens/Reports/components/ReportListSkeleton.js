import { StyleSheet, View } from 'react-native'
import { THUMBNAIL_SIZE } from '../../../components/reports/Thumbnail.js'
import { Card } from '../../../components/ui/index.js'
import { radii, spacing, useStyles } from '../../../theme/index.js'

const TITLE_WIDTHS = ['78%', '64%', '72%', '56%', '84%', '68%']

export function ReportListSkeleton () {
  const styles = useStyles(createStyles)
  return (
    <Card hasDividers accessible role='progressbar' aria-label='Loading reports' style={styles.card}>
      {TITLE_WIDTHS.map((width) => (
        <View key={width} style={styles.row}>
          <View style={[styles.shape, styles.thumbnail]} />
          <View style={styles.lines}>
            <View style={[styles.shape, styles.title, { width }]} />
            <View style={[styles.shape, styles.date]} />
            <View style={[styles.shape, styles.badge]} />
          </View>
        </View>
      ))}
    </Card>
  )
}

const createStyles = ({ colors }) => StyleSheet.create({
  card: { marginVertical: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 10 },
  lines: { flex: 1, gap: spacing.sm },
  shape: { borderRadius: radii.thumbnail, backgroundColor: colors.surfaceMuted },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE },
  title: { height: 14 },
  date: { width: 96, height: 10 },
  badge: { width: 64, height: 20 }
})
