import { isProfileComplete } from '@sitereel/contract'
import { Stack } from 'expo-router'
import { useSession } from '../hooks/useSession.js'
import { useUser } from '../hooks/useUser.js'
import { SCREEN_OPTIONS } from './screenOptions.js'

/** Exactly one guard is true, and the redirects form a cycle, so every other route leads to that one. */
export function RootStack () {
  const isSignedIn = useSession() !== null
  const user = useUser()

  return (
    <Stack screenOptions={SCREEN_OPTIONS}>
      <Stack.Protected guard={isSignedIn && isProfileComplete(user)} redirectTo='onboarding'>
        <Stack.Screen name='(main)' />
      </Stack.Protected>
      <Stack.Protected guard={isSignedIn && !isProfileComplete(user)} redirectTo='(auth)'>
        <Stack.Screen name='onboarding' />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn} redirectTo='(main)'>
        <Stack.Screen name='(auth)' />
      </Stack.Protected>
    </Stack>
  )
}
