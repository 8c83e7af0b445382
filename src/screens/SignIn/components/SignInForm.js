import { zodResolver } from '@hookform/resolvers/zod'
import { requestCodeSchema } from '@sitereel/contract'
import { router } from 'expo-router'
import { useForm } from 'react-hook-form'
import { Button, FormEmailField } from '../../../components/ui/index.js'
import { useAuth } from '../../../hooks/useAuth.js'
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow.js'
import { getErrorText } from '../../../utils/errorMessages.js'

export function SignInForm () {
  const { api } = useAuth()
  const isNarrowWindow = useIsNarrowWindow()
  const { control, formState, getValues, handleSubmit, setError } = useForm({
    resolver: zodResolver(requestCodeSchema),
    defaultValues: { email: '' }
  })

  const requestCode = handleSubmit(async ({ email }) => {
    try {
      await api.auth.requestCode({ email })
      router.navigate({ pathname: '/code', params: { email } })
    } catch (error) {
      if (error.code === 'sso_required') openSingleSignOn({ email, reason: error.code })
      else setError('email', { message: getErrorText(error.code) })
    }
  })

  return (
    <>
      <FormEmailField
        control={control}
        name='email'
        label='Email'
        icon='mail-outline'
        placeholder='you@company.com'
        autoComplete='email'
        enterKeyHint='send'
        // A second request would invalidate the first code.
        onSubmitEditing={formState.isSubmitting ? undefined : requestCode}
      />
      <Button label='Email me a code' isLoading={formState.isSubmitting} onPress={requestCode} />
      <Button
        label='Use company single sign-on'
        icon={!isNarrowWindow && 'business-outline'}
        variant='secondary'
        onPress={() => openSingleSignOn(getValues())}
      />
    </>
  )
}

function openSingleSignOn (params) {
  router.navigate({ pathname: '/company-sign-on', params })
}
