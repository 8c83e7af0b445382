import '@expo/metro-runtime'
import { maybeCompleteAuthSession } from 'expo-web-browser'
import { Platform } from 'react-native'
import { createDeviceAdapters } from '../src/adapters/index.js'
import { registerApp } from '../src/registerApp.js'
import { showWarningToast } from '../src/utils/toast.js'
import { createFakeBilling } from './billing/fakeBilling.js'

const billing = createFakeBilling({ onManage: () => showWarningToast('The sandbox store has no settings page') })

if (Platform.OS === 'web') {
  // The sign-on popup only hands its URL to the window that opened it.
  const isSignOnPopup = maybeCompleteAuthSession().type === 'success'
  // Loaded here only, because the stand-ins use browser globals.
  if (!isSignOnPopup) require('./browser/registerPreview.js').registerPreview(billing)
} else {
  registerApp(createDeviceAdapters({ apiUrl: process.env.EXPO_PUBLIC_API_URL, billing }))
}
