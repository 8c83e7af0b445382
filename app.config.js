import { readFileSync } from 'node:fs'

const { version } = JSON.parse(readFileSync(new URL('package.json', import.meta.url)))

const APPLICATION_ID = 'com.sitereel.app'
const BRAND_COLOR = '#0F2140'

const PLUGINS = [
  ['expo-router', { sitemap: false }],
  ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor: BRAND_COLOR }],
  ['expo-screen-orientation', { initialOrientation: 'PORTRAIT_UP' }],
  ['expo-camera', {
    cameraPermission: 'Sitereel uses the camera to film your reports.',
    microphonePermission: 'Sitereel uses the microphone to record what you say in a report.',
    barcodeScannerEnabled: false
  }],
  ['expo-location', {
    locationWhenInUsePermission: 'Sitereel adds a map of where you filmed to each report.',
    locationFullAccuracyPermission: false,
    locationAlwaysAndWhenInUsePermission: false,
    locationAlwaysPermission: false,
    motionUsagePermission: false
  }],
  ['expo-image-picker', { photosPermission: 'Sitereel opens your photos so you can choose a logo.' }],
  ['expo-contacts', { contactsPermission: 'Sitereel reads the contact you choose, to add them as a recipient.' }],
  ['expo-secure-store', { faceIDPermission: false }],
  // The app is in English. A mirrored layout would reverse the digits of the sign-in code.
  ['expo-localization', { supportsRTL: false }],
  'expo-background-task'
]

// Libraries and the project template declare these, and the app uses none of them.
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_CONTACTS',
  'android.permission.WRITE_EXTERNAL_STORAGE'
]

function readHttpsUrl (variableName) {
  const url = process.env[variableName]
  if (!url?.startsWith('https://') || !URL.canParse(url)) {
    throw new Error(`${variableName} must be an https:// URL, got ${url}`)
  }
  return url
}

function readOptionalHttpsUrl (variableName) {
  return process.env[variableName] ? readHttpsUrl(variableName) : undefined
}

export default {
  name: 'Sitereel',
  slug: 'sitereel',
  scheme: 'sitereel',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    // Local networking lets a development build reach the dev server.
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } }
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS
  },
  plugins: PLUGINS,
  extra: {
    apiUrl: new URL(readHttpsUrl('API_URL')).origin,
    termsUrl: readOptionalHttpsUrl('TERMS_URL'),
    privacyUrl: readOptionalHttpsUrl('PRIVACY_URL')
  }
}
