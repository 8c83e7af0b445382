import { router } from 'expo-router'

/** A screen that a deep link opened has no history, so it falls back to the initial route. */
export function navigateBack () {
  if (router.canGoBack()) router.back()
  else router.replace('/')
}
