import '@expo/metro-runtime'
import { Platform } from 'react-native'
import { createDeviceAdapters } from '../src/adapters/index.js'
import { registerApp } from '../src/registerApp.js'
import { showWarningToast } from '../src/utils/toast.js'
import { createFakeBilling } from './billing/fakeBilling.js'

const billing = createFakeBilling({ onManage: () => showWarningToast('The sandbox store has no settings page') })

if (Platform.OS === 'web') {
  // Loaded here only, because the stand-ins use browser globals.
  require('./browser/registerPreview.js').registerPreview(billing)
} else {
  registerApp(createDeviceAdapters({ apiUrl: process.env.EXPO_PUBLIC_API_URL, billing }))
}
