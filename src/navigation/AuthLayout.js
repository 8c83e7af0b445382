import { Stack } from 'expo-router'
import { useStackOptions } from './useStackOptions.js'

export function AuthLayout () {
  return <Stack screenOptions={useStackOptions()} />
}
