import { zodResolver } from '@hookform/resolvers/zod'
import { startSsoSchema } from '@sitereel/contract'
import { router, useLocalSearchParams } from 'expo-router'
import { useForm } from 'react-hook-form'
import { StyleSheet } from 'react-native'
import { Button, FormEmailField, Header, IconDisc, Notice, Screen, ScreenIntro } from '../../components/ui/index.js'
import { useAuth } from '../../hooks/useAuth.js'
import { authorizeInBrowser } from '../../session/singleSignOn.js'
import { spacing, useIsShortWindow } from '../../theme/index.js'
import { getErrorText } from '../../utils/errorMessages.js'
import { navigateBack } from '../../utils/navigateBack.js'

const resolver = zodResolver(startSsoSchema.pick({ email: true }))

export function SingleSignOnScreen () {
  const auth = useAuth()
  const isShortWindow = useIsShortWindow()
  const { email: initialEmail = '', reason } = useLocalSearchParams()
  const { control, formState, handleSubmit, setError } = useForm({ resolver, defaultValues: { email: initialEmail } })
  const isRequired = reason === 'sso_required'

  const startSignOn = handleSubmit(async ({ email }) => {
    try {
      const params = await authorizeInBrowser(auth, email)
      if (params) router.navigate({ pathname: '/sso', params })
    } catch (error) {
      setError('email', { message: getErrorText(error.code) })
    }
  })

  const footer = (
    <>
      <Button label='Continue' isLoading={formState.isSubmitting} onPress={startSignOn} />
      <Button
        label={isRequired ? 'Use a different email' : 'Email me a code instead'}
        variant='plain'
        isCompact
        onPress={navigateBack}
      />
    </>
  )

  return (
    <Screen header={<Header />} footer={footer}>
      {!isShortWindow && <IconDisc icon='business' size={72} style={styles.disc} />}
      <ScreenIntro title='Company sign-on'>
        {isRequired
          ? 'Your company signs you in on its own page, so you don’t need a code.'
          : 'Enter your work email and we’ll open your company’s sign-in page.'}
      </ScreenIntro>
      <FormEmailField
        control={control}
        name='email'
        label='Work email'
        placeholder='you@company.com'
        autoComplete='email'
        autoFocus={initialEmail === ''}
        enterKeyHint='go'
        onSubmitEditing={formState.isSubmitting ? undefined : startSignOn}
        style={styles.field}
      />
      <Notice
        tone='info'
        icon='lock-closed'
        title='Your password stays with your company'
        message='Sitereel only receives your name and email.'
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  disc: { marginTop: spacing.md },
  field: { marginVertical: spacing.md }
})
