import { createRequire } from 'node:module'

const require = createRequire(import.meta.url)

const FAKE_EXPO_MODULES = [
  'background-task', 'camera', 'clipboard', 'contacts', 'crypto', 'file-system', 'haptics', 'image-manipulator',
  'image-picker', 'keep-awake', 'localization', 'location', 'network', 'screen-orientation', 'secure-store',
  'sharing', 'sqlite', 'task-manager', 'video', 'web-browser'
]

// Name prefixes of the packages that are published as ES modules, JSX or Flow.
const TRANSFORMED_PACKAGES = ['@?react-native', '@?expo', 'standard-navigation', 'jotai', 'p-map']

const convertToCamelCase = (name) => name.replace(/-(\w)/g, (match, letter) => letter.toUpperCase())

const fakePathsByPattern = Object.fromEntries(
  FAKE_EXPO_MODULES.map((name) => [`^expo-${name}$`, `<rootDir>/test-support/expo/${convertToCamelCase(name)}.js`])
)

function createProject (platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    // These directories import no React or Expo module, and their tests run under node:test.
    testPathIgnorePatterns: ['<rootDir>/src/(api|database|upload)/'],
    resolver: 'react-native-reanimated/jest/resolver',
    moduleNameMapper: {
      ...fakePathsByPattern,
      '^react-native-webview$': '<rootDir>/test-support/reactNative/webView.js',
      // The Node build of axios makes real requests to the fake server.
      '^axios$': require.resolve('axios')
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/'
    ],
    setupFilesAfterEnv: ['libraryMocks', 'hermes', 'consoleGuard', 'resetFakes']
      .map((name) => `<rootDir>/test-support/setup/${name}.js`),
    clearMocks: true,
    restoreMocks: true
  }
}

export default { projects: ['ios', 'android'].map(createProject), testTimeout: 60_000 }
