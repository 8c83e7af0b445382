const settings = { anchor: '(tabs)' }

export { MainLayout as default } from '../../src/navigation/MainLayout.js'
export { settings as unstable_settings }
