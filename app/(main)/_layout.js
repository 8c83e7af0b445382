export { MainLayout as default } from '../../src/navigation/MainLayout.js'

// eslint-disable-next-line camelcase -- expo-router reads this name.
export const unstable_settings = { anchor: '(tabs)' }
