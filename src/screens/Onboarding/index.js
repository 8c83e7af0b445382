import { StyleSheet } from 'react-native'
import { ProfileFields } from '../../components/ProfileForm/ProfileFields.js'
import { useProfileForm } from '../../components/ProfileForm/useProfileForm.js'
import { Button, Screen, ScreenIntro } from '../../components/ui/index.js'
import { useAuth } from '../../hooks/useAuth.js'
import { spacing } from '../../theme/index.js'
import { showErrorToast } from '../../utils/toast.js'

export function OnboardingScreen () {
  const { signOut } = useAuth()
  const form = useProfileForm()

  return (
    <Screen
      contentStyle={styles.content}
      footer={<Button label='Save and continue' isLoading={form.isSaving} onPress={form.handleSave} />}
    >
      <ScreenIntro title='Set up your profile'>Recipients see this on every report.</ScreenIntro>
      <ProfileFields form={form} />
      <Button label='Use a different account' variant='plain' isCompact onPress={() => signOut().catch(showErrorToast)} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.md }
})
