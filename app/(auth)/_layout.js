export { AuthLayout as default } from '../../src/navigation/AuthLayout.js'

// eslint-disable-next-line camelcase -- expo-router reads this name.
export const unstable_settings = { anchor: 'sign-in' }
