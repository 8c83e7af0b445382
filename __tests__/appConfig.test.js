import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { test } from 'node:test'

const VALID_VARIABLES = {
  API_URL: 'https://reports.example.com/',
  TERMS_URL: 'https://example.com/terms',
  PRIVACY_URL: ''
}

function introspectConfig (variables) {
  const env = { ...process.env, ...variables, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' }
  return JSON.parse(execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], { env, stdio: 'pipe' }))
}

const config = introspectConfig(VALID_VARIABLES)
const { ios: { infoPlist }, android: { manifest: { manifest } } } = config._internal.modResults
// expo-dev-client adds the local network key, and removes it from release builds.
const usageKeys = Object.keys(infoPlist).filter((key) => key.includes('Usage') && !key.includes('LocalNetwork'))

test('the server address comes from API_URL', () => {
  assert.equal(config.extra.apiUrl, 'https://reports.example.com')
})

test('a server address without HTTPS is refused', () => {
  const variables = { ...VALID_VARIABLES, API_URL: 'http://reports.example.com' }

  assert.throws(() => introspectConfig(variables), /API_URL must be an https/)
})

test('only the legal URLs that are set reach the app', () => {
  assert.equal(config.extra.termsUrl, VALID_VARIABLES.TERMS_URL)
  assert.equal(config.extra.privacyUrl, undefined)
})

test('a legal URL without a scheme is refused', () => {
  const variables = { ...VALID_VARIABLES, TERMS_URL: 'example.com/terms' }

  assert.throws(() => introspectConfig(variables), /TERMS_URL must be an https/)
})

test('the layout is not mirrored on a phone with a right-to-left language', () => {
  assert.equal(infoPlist.ExpoLocalization_supportsRTL, false)
  assert.equal(manifest.application[0].$['android:supportsRtl'], 'false')
})

test('iOS declares only the permissions that the app uses', () => {
  assert.deepEqual(usageKeys.toSorted(), [
    'NSCameraUsageDescription',
    'NSContactsUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSPhotoLibraryUsageDescription'
  ])
})

test('no iOS permission keeps the default text of its plugin', () => {
  assert.deepEqual(usageKeys.filter((key) => !infoPlist[key].startsWith('Sitereel ')), [])
})

test('Android declares only the permissions that the app uses', () => {
  const permissionNames = manifest['uses-permission']
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''))

  assert.deepEqual(permissionNames.toSorted(), [
    'ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'CAMERA', 'INTERNET', 'READ_CONTACTS', 'RECORD_AUDIO', 'VIBRATE'
  ])
})
