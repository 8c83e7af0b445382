import { getReportTitle } from '@sitereel/contract'
import { router } from 'expo-router'
import { StyleSheet, View } from 'react-native'
import { useItemProgress } from '../../hooks/useItemProgress.js'
import { sizes, spacing } from '../../theme/index.js'
import { Icon, PressableScale, ProgressBar, Text } from '../ui/index.js'

export function ProgressSummary ({ item, position, itemCount }) {
  const { fraction, percent } = useItemProgress(item)
  const action = itemCount > 1 ? `Sending ${position} of ${itemCount}` : 'Sending'
  const title = `${action} · ${getReportTitle(item)}`

  return (
    <PressableScale
      aria-label={`${title}, ${percent}%`}
      style={styles.row}
      onPress={() => router.navigate(`/sending/${item.reportId}`)}
    >
      <Icon name='cloud-upload' size={24} color='accent' />
      <View style={styles.content}>
        <View style={styles.titleRow}>
          <Text variant='label' color='onBrand' numberOfLines={1} style={styles.title}>{title}</Text>
          <Text variant='label' color='onBrand' isTabular>{percent}%</Text>
        </View>
        <ProgressBar progress={fraction} label='Upload' color='accent' trackColor='onBrandFill' height={5} />
      </View>
    </PressableScale>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm
  },
  content: { flex: 1, gap: 6 },
  titleRow: { flexDirection: 'row', gap: spacing.md },
  title: { flex: 1 }
})
