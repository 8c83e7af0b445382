import { StyleSheet } from 'react-native'
import { ProfileFields } from '../../components/ProfileForm/ProfileFields.js'
import { useProfileForm } from '../../components/ProfileForm/useProfileForm.js'
import { Button, DiscardChangesSheet, Header, Screen, Text } from '../../components/ui/index.js'
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js'
import { spacing } from '../../theme/index.js'
import { showSuccessToast } from '../../utils/toast.js'

export function ProfileScreen () {
  const form = useProfileForm({ onSaved: handleSaved })
  const { leaveScreen, discardSheetProps } = useDiscardGuard(form.hasChanges)

  function handleSaved () {
    showSuccessToast('Profile saved')
    leaveScreen()
  }

  return (
    <Screen
      header={<Header title='Profile and branding' />}
      footer={<Button label='Save profile' isLoading={form.isSaving} onPress={form.handleSave} />}
      contentStyle={styles.content}
    >
      <Text color='textSecondary'>Recipients see this on new reports. Sent reports don’t change.</Text>
      <ProfileFields form={form} />
      <DiscardChangesSheet {...discardSheetProps} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.sm }
})
