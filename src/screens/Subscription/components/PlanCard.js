import { StyleSheet, View } from 'react-native'
import { Badge, Card, Divider, IconDisc, Spinner, Text } from '../../../components/ui/index.js'
import { spacing } from '../../../theme/index.js'

const FEATURES = [
  { icon: 'infinite-outline', label: 'Unlimited video reports' },
  { icon: 'ribbon', label: 'Your logo on every page' },
  { icon: 'notifications', label: 'Email and text alerts' },
  { icon: 'shield-checkmark', label: 'Sealed and kept for a year' }
]

function PriceRow ({ plan, isActive }) {
  if (!plan) {
    return (
      <View style={styles.priceRow}>
        <Spinner aria-hidden />
        <Text color='textSecondary'>Getting the price…</Text>
      </View>
    )
  }

  return (
    <View style={styles.priceRow}>
      <View style={styles.price}>
        <Text variant='title1'>{plan.priceText}</Text>
        <Text color='textSecondary'>a month, per user</Text>
      </View>
      {isActive && <Badge tone='success' icon='checkmark-circle' label='Active' />}
    </View>
  )
}

export function PlanCard ({ plan, isLoading, isActive }) {
  return (
    <Card style={styles.card}>
      {(plan || isLoading) && (
        <>
          <PriceRow plan={plan} isActive={isActive} />
          <Divider />
        </>
      )}
      {FEATURES.map(({ icon, label }) => (
        <View key={label} style={styles.feature}>
          <IconDisc icon={icon} size={36} />
          <Text style={styles.featureLabel}>{label}</Text>
        </View>
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: 14, padding: spacing.xl },
  priceRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 34 },
  price: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  feature: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  featureLabel: { flex: 1 }
})
