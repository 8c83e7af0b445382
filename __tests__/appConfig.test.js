import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { test } from 'node:test'

function introspectConfig (apiUrl) {
  const env = { ...process.env, API_URL: apiUrl, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' }
  return JSON.parse(execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], { env, stdio: 'pipe' }))
}

const config = introspectConfig('https://reports.example.com/')
const { ios: { infoPlist }, android: { manifest: { manifest } } } = config._internal.modResults
// expo-dev-client adds the local network key, and removes it from release builds.
const usageKeys = Object.keys(infoPlist).filter((key) => key.includes('Usage') && !key.includes('LocalNetwork'))

test('the server address comes from API_URL', () => {
  assert.equal(config.extra.apiUrl, 'https://reports.example.com')
})

test('a server address without HTTPS is refused', () => {
  assert.throws(() => introspectConfig('http://reports.example.com'), /API_URL must be the server's https/)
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
