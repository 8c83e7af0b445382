import Constants from 'expo-constants'
import { useAtom } from 'jotai'
import { StyleSheet, View } from 'react-native'
import { RetryBanner } from '../../components/RetryBanner/index.js'
import { Card, LegalLinks, Screen, ScreenTitle, SectionLabel, SegmentedControl } from '../../components/ui/index.js'
import { appearanceAtom } from '../../state.js'
import { spacing } from '../../theme/index.js'
import { CloseAccountRow } from './components/CloseAccountRow.js'
import { ProfileCard } from './components/ProfileCard.js'
import { SignOutRow } from './components/SignOutRow.js'
import { SubscriptionCard } from './components/SubscriptionCard.js'

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System', icon: 'phone-portrait-outline' },
  { value: 'light', label: 'Light', icon: 'sunny-outline' },
  { value: 'dark', label: 'Dark', icon: 'moon-outline' }
]

export function AccountScreen () {
  const [appearance, setAppearance] = useAtom(appearanceAtom)

  return (
    <Screen isTab header={<ScreenTitle title='Account' />}>
      <RetryBanner message='Showing your saved profile.' />
      <View>
        <ProfileCard />
        <SectionLabel>Subscription</SectionLabel>
        <SubscriptionCard />
        <SectionLabel>Appearance</SectionLabel>
        <SegmentedControl label='Appearance' options={APPEARANCE_OPTIONS} value={appearance} onChange={setAppearance} />
      </View>
      <Card hasDividers style={styles.actions}>
        <SignOutRow />
        <CloseAccountRow />
      </Card>
      <LegalLinks suffix={`Version ${Constants.expoConfig.version}`} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  actions: { marginVertical: spacing.md }
})
