import { runInThisContext } from 'node:vm'
import { configure } from '@testing-library/react-native'
// Mocks gesture-handler, reanimated and expo-linking, so it must load before any module of the app.
import 'expo-router/testing-library'

jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn(async () => {}) }))
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'))
jest.mock('react-native/Libraries/AppState/AppState', () => require('../reactNative/appState.js'))
jest.mock('react-native/Libraries/Share/Share', () => ({
  __esModule: true,
  default: { share: jest.fn(async () => ({ action: 'sharedAction' })) }
}))

// A build embeds the app config. jest-expo embeds an empty one.
require('expo-constants').default.expoConfig.extra = {}

// jest-expo replaces fetch with a stub. Node's own reaches the fake server.
globalThis.fetch = runInThisContext('fetch')

configure({ asyncUtilTimeout: 15_000 })

beforeEach(() => {
  // HTTP responses and timers update the app between a test's steps, outside act(), as they do on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false
})
