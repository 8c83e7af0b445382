import { router } from 'expo-router'
import { StyleSheet, View } from 'react-native'
import { TrialProgressBar } from '../../../components/TrialProgressBar/index.js'
import { BrandMark, Icon, PressableScale, Text } from '../../../components/ui/index.js'
import { useUser } from '../../../hooks/useUser.js'
import { radii, spacing, useStyles } from '../../../theme/index.js'
import { formatLongDate } from '../../../utils/formatDates.js'
import { formatTrialDaysLeft, getSubscriptionStatus } from '../../../utils/subscriptionStatus.js'

const openSubscription = () => router.navigate('/subscription')

function describeStatus ({ state, hasSubscribed, trialDaysLeft, trialEndsAt, renewsAt }) {
  if (state === 'trial') {
    return { title: `Free trial · ${formatTrialDaysLeft(trialDaysLeft)}`, detail: `Ends ${formatLongDate(trialEndsAt)}` }
  }
  if (state === 'active') return { title: 'Subscription active', detail: `Renews ${formatLongDate(renewsAt)}` }
  return { title: hasSubscribed ? 'Subscription ended' : 'Free trial ended', detail: 'Subscribe to record again' }
}

export function SubscriptionCard () {
  const styles = useStyles(createStyles)
  const status = getSubscriptionStatus(useUser().entitlement)
  const { title, detail } = describeStatus(status)

  return (
    <PressableScale aria-label={`${title}. ${detail}`} style={styles.card} onPress={openSubscription}>
      <View style={styles.row}>
        <BrandMark size={36} />
        <View style={styles.text}>
          <Text variant='bodyStrong' color='onBrand'>{title}</Text>
          <Text variant='subhead' color='onBrandMuted'>{detail}</Text>
        </View>
        <Icon name='chevron-forward' size={18} color='onBrandMuted' />
      </View>
      {status.state === 'trial' && <TrialProgressBar trialDaysLeft={status.trialDaysLeft} height={6} />}
    </PressableScale>
  )
}

const createStyles = ({ colors }) => StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.brand },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 }
})
