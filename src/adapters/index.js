import { backgroundTask } from './backgroundTask.js'
import { camera } from './camera.js'
import { contactPicker } from './contactPicker.js'
import { nativeAppearance } from './nativeAppearance.js'
import { screenOrientation } from './screenOrientation.js'
import { screenReader } from './screenReader.js'
import { tokenStore } from './tokenStore.js'
import { videoFiles } from './videoFiles.js'
import { WebView } from './WebView.js'

const deviceModules = {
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

/** `billing` implements getPlan, purchase, restore and manage, or is null without a store. */
export function createDeviceAdapters ({ apiUrl, billing }) {
  return { apiUrl, billing, ...deviceModules }
}
