import { isProfileComplete } from '@sitereel/contract'
import { Stack } from 'expo-router'
import { useSession } from '../hooks/useSession.js'
import { useUser } from '../hooks/useUser.js'
import { useStackOptions } from './useStackOptions.js'

export function RootStack () {
  const isSignedIn = useSession() !== null
  const user = useUser()

  return (
    <Stack screenOptions={useStackOptions()}>
      <Stack.Protected guard={isSignedIn && isProfileComplete(user)}>
        <Stack.Screen name='(main)' />
      </Stack.Protected>
      <Stack.Protected guard={isSignedIn && !isProfileComplete(user)}>
        <Stack.Screen name='onboarding' />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name='(auth)' />
      </Stack.Protected>
    </Stack>
  )
}
