import { StyleSheet, View } from 'react-native'
import { TrialProgressBar } from '../../../components/TrialProgressBar/index.js'
import { BrandMark, Text } from '../../../components/ui/index.js'
import { radii, spacing, useStyles } from '../../../theme/index.js'
import { formatLongDate } from '../../../utils/formatDates.js'
import { formatTrialDaysLeft } from '../../../utils/subscriptionStatus.js'

function describeStatus ({ state, hasSubscribed, trialDaysLeft, trialEndsAt, renewsAt }, planName) {
  if (state === 'trial') {
    const detail = `Your trial ends on ${formatLongDate(trialEndsAt)}.`
    return { label: 'Free trial', title: formatTrialDaysLeft(trialDaysLeft), detail }
  }
  if (state === 'active') {
    return { label: planName, title: 'You’re all set', detail: `Your plan renews on ${formatLongDate(renewsAt)}.` }
  }
  const detail = 'Subscribe to record again. Queued reports will still send, and sent reports stay online.'
  return hasSubscribed
    ? { label: planName, title: 'Your plan\nhas ended', detail }
    : { label: 'Free trial', title: 'Your trial\nhas ended', detail }
}

export function StatusPanel ({ status, planName }) {
  const styles = useStyles(createStyles)
  const { label, title, detail } = describeStatus(status, planName)

  return (
    <View style={styles.panel}>
      <View style={styles.overscrollFill} />
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          <Text variant='label' color='onBrandMuted'>{label}</Text>
          <Text role='heading' variant='display' color='onBrand'>{title}</Text>
        </View>
        <BrandMark size={60} />
      </View>
      {status.state === 'trial' && <TrialProgressBar trialDaysLeft={status.trialDaysLeft} height={8} />}
      <Text variant='subhead' color='onBrandMuted'>{detail}</Text>
    </View>
  )
}

const createStyles = ({ colors }) => StyleSheet.create({
  panel: {
    gap: spacing.md,
    marginHorizontal: -spacing.gutter,
    padding: spacing.xxl,
    paddingTop: spacing.md,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    backgroundColor: colors.brand
  },
  // Joins the panel to the header while iOS bounces the scroll view.
  overscrollFill: { position: 'absolute', top: -600, height: 600, left: 0, right: 0, backgroundColor: colors.brand },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1, gap: spacing.xs }
})
