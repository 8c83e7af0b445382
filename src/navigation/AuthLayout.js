import { Stack } from 'expo-router'
import { SCREEN_OPTIONS } from './screenOptions.js'

export function AuthLayout () {
  return <Stack screenOptions={SCREEN_OPTIONS} />
}
