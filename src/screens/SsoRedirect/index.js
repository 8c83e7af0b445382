import { useQuery } from '@tanstack/react-query'
import { useLocalSearchParams } from 'expo-router'
import { StyleSheet, View } from 'react-native'
import { Button, EmptyState, Header, Screen, Spinner, Text } from '../../components/ui/index.js'
import { useAuth } from '../../hooks/useAuth.js'
import { exchangeSsoCode } from '../../session/singleSignOn.js'
import { spacing } from '../../theme/index.js'
import { getErrorMessage } from '../../utils/errorMessages.js'
import { navigateBack } from '../../utils/navigateBack.js'

// The API's answers to a spent code, and to a redirect for which this phone holds no code verifier.
const STALE_REDIRECT_CODES = ['invalid_code', 'validation_failed']

function SsoFailure ({ errorCode }) {
  const isCancelled = errorCode === 'sso_cancelled'

  return (
    <EmptyState
      icon={isCancelled ? 'business' : 'alert-circle'}
      tone={isCancelled ? 'neutral' : 'danger'}
      {...getErrorMessage(STALE_REDIRECT_CODES.includes(errorCode) ? 'sso_expired' : errorCode)}
    >
      <Button label='Try again' icon='refresh' onPress={navigateBack} />
    </EmptyState>
  )
}

function SsoCodeExchange ({ code }) {
  const auth = useAuth()
  // Android delivers a redirect both as the browser's result and as a deep link. A query runs once per code.
  const { error } = useQuery({
    queryKey: ['ssoExchange', code],
    queryFn: () => exchangeSsoCode(auth, code),
    staleTime: 'static',
    retryOnMount: false
  })
  if (error) return <SsoFailure errorCode={error.code} />

  return (
    <View style={styles.progress}>
      <Spinner size='large' color='accentText' />
      <Text role='heading' variant='title2' align='center'>Signing you in…</Text>
    </View>
  )
}

/** The target of the server's redirect, which carries either `code` or `error`. */
export function SsoRedirectScreen () {
  const { code, error } = useLocalSearchParams()

  return (
    <Screen header={<Header />}>
      {code ? <SsoCodeExchange code={code} /> : <SsoFailure errorCode={error} />}
    </Screen>
  )
}

const styles = StyleSheet.create({
  progress: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg }
})
