import { useQuery } from '@tanstack/react-query'
import { StyleSheet, View } from 'react-native'
import { Header, LegalLinks, Notice, Screen, Text } from '../../components/ui/index.js'
import { useAdapters } from '../../contexts/AdaptersContext.js'
import { useUser } from '../../hooks/useUser.js'
import { spacing } from '../../theme/index.js'
import { getSubscriptionStatus } from '../../utils/subscriptionStatus.js'
import { PlanCard } from './components/PlanCard.js'
import { StatusPanel } from './components/StatusPanel.js'
import { StoreButtons } from './components/StoreButtons.js'

export function SubscriptionScreen () {
  const { billing } = useAdapters()
  const status = getSubscriptionStatus(useUser().entitlement)
  const planQuery = useQuery({ queryKey: ['plan'], queryFn: () => billing.getPlan(), enabled: billing !== null })
  const plan = planQuery.data
  const isActive = status.state === 'active'
  const isStoreUnavailable = !plan && !planQuery.isLoading

  return (
    <Screen
      header={<Header title='Subscription' variant='brand' leading={status.state === 'expired' ? 'close' : 'back'} />}
      headerColor='brand'
      footer={<StoreButtons isActive={isActive} isDisabled={!plan} />}
      contentStyle={styles.content}
    >
      <StatusPanel status={status} planName={plan?.name ?? 'Subscription'} />
      {isStoreUnavailable && (
        <Notice
          tone='warning'
          icon='storefront-outline'
          title='The store is unavailable'
          message={billing ? 'Check your connection.' : 'Ask your administrator to extend your access.'}
          action={billing && { label: 'Retry', onPress: () => planQuery.refetch() }}
        />
      )}
      <PlanCard plan={plan} isLoading={planQuery.isLoading} isActive={isActive} />
      {plan && (
        <View style={styles.terms}>
          <Text variant='caption' color='textSecondary' align='center'>
            Billed by your app store and renews monthly.
          </Text>
          <LegalLinks prefix='Cancel any time.' />
        </View>
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  terms: { marginTop: 'auto' }
})
