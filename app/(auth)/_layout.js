const settings = { anchor: 'sign-in' }

export { AuthLayout as default } from '../../src/navigation/AuthLayout.js'
export { settings as unstable_settings }
