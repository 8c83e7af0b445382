import Constants from 'expo-constants'
import { createDeviceAdapters } from './src/adapters/index.js'
import { registerApp } from './src/registerApp.js'

// Without a Billing implementation, Subscription says that the store is unavailable.
registerApp(createDeviceAdapters({ apiUrl: Constants.expoConfig.extra.apiUrl, billing: null }))
