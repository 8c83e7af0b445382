import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_TTL_MINUTES } from '@sitereel/contract'
import { useMutation } from '@tanstack/react-query'
import { useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button, FieldError, Header, Screen, ScreenIntro, Shake, Spinner, Text } from '../../components/ui/index.js'
import { useAuth } from '../../hooks/useAuth.js'
import { spacing } from '../../theme/index.js'
import { getErrorText } from '../../utils/errorMessages.js'
import { playErrorHaptic } from '../../utils/haptics.js'
import { navigateBack } from '../../utils/navigateBack.js'
import { CodeInput } from './components/CodeInput.js'
import { ResendButton } from './components/ResendButton.js'

function VerificationStatus ({ isPending, error }) {
  if (error) return <FieldError message={getErrorText(error.code)} />

  return (
    <View aria-live='polite' style={styles.status}>
      {isPending && <Spinner />}
      <Text variant='subhead' color='textSecondary' style={styles.statusText}>
        {isPending ? 'Checking your code…' : `It works for ${SIGN_IN_CODE_TTL_MINUTES} minutes. Check spam too.`}
      </Text>
    </View>
  )
}

export function SignInCodeScreen () {
  const { email } = useLocalSearchParams()
  const { api, signIn } = useAuth()
  const [code, setCode] = useState('')
  const { mutate: verifyCode, reset: clearError, isPending, error } = useMutation({
    mutationFn: async (code) => signIn(await api.auth.verifyCode({ email, code })),
    onError: playErrorHaptic
  })
  const isInvalid = error?.code === 'invalid_code'

  function updateCode (nextCode) {
    if (isPending) return
    setCode(nextCode)
    if (nextCode.length === SIGN_IN_CODE_LENGTH) verifyCode(nextCode)
    else clearError()
  }

  const footer = (
    <>
      {error && !isInvalid
        ? <Button label='Try again' icon='refresh' onPress={() => verifyCode(code)} />
        : <ResendButton email={email} onResent={() => updateCode('')} />}
      <Button label='Use a different email' variant='plain' isCompact onPress={navigateBack} />
    </>
  )

  return (
    <Screen header={<Header />} footer={footer}>
      <ScreenIntro title='Enter your code'>
        We sent six digits to <Text variant='bodyStrong'>{email}</Text>
      </ScreenIntro>
      <Shake trigger={isInvalid} style={styles.codeInput}>
        <CodeInput code={code} isInvalid={isInvalid} isVerifying={isPending} onChange={updateCode} />
      </Shake>
      <VerificationStatus isPending={isPending} error={error} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  codeInput: { marginTop: spacing.md, marginBottom: spacing.xs },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  statusText: { flex: 1 }
})
