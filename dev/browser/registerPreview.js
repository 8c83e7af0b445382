import { enableScreens } from 'react-native-screens'
import { registerApp } from '../../src/registerApp.js'
import { backgroundTask } from './backgroundTask.js'
import { camera } from './camera.js'
import { contactPicker } from './contactPicker.js'
import { nativeAppearance } from './nativeAppearance.js'
import { screenOrientation } from './screenOrientation.js'
import { screenReader } from './screenReader.js'
import { tokenStore } from './tokenStore.js'
import { videoFiles } from './videoFiles.js'
import { WebView } from './WebView.js'

const standIns = {
  backgroundTask,
  camera,
  contactPicker,
  nativeAppearance,
  screenOrientation,
  screenReader,
  tokenStore,
  videoFiles,
  WebView
}

export function registerPreview (billing) {
  // Hides the inactive tabs, as on a phone.
  enableScreens()
  // A browser test sets the global, since each test has a server of its own.
  const apiUrl = globalThis.sitereelApiUrl ?? process.env.EXPO_PUBLIC_API_URL
  // Lets a browser test make the store fail.
  globalThis.sitereelBilling = billing
  registerApp({ apiUrl, billing, ...standIns })
}
