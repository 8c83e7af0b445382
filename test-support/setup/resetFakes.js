import { fakeBackgroundTask } from '../expo/backgroundTask.js'
import { fakeCamera } from '../expo/camera.js'
import { fakeClipboard } from '../expo/clipboard.js'
import { fakeContacts } from '../expo/contacts.js'
import { fakeFileSystem } from '../expo/fileSystem.js'
import { fakeHaptics } from '../expo/haptics.js'
import { fakeImageManipulator } from '../expo/imageManipulator.js'
import { fakeImagePicker } from '../expo/imagePicker.js'
import { fakeKeepAwake } from '../expo/keepAwake.js'
import { fakeLocalization } from '../expo/localization.js'
import { fakeLocation } from '../expo/location.js'
import { fakeNetwork } from '../expo/network.js'
import { fakeScreenOrientation } from '../expo/screenOrientation.js'
import { fakeSecureStore } from '../expo/secureStore.js'
import { fakeSharing } from '../expo/sharing.js'
import { fakeSqlite } from '../expo/sqlite.js'
import { fakeWebBrowser } from '../expo/webBrowser.js'
import { fakeAppState } from '../reactNative/appState.js'

const FAKES = [
  fakeAppState, fakeBackgroundTask, fakeCamera, fakeClipboard, fakeContacts, fakeFileSystem, fakeHaptics,
  fakeImageManipulator, fakeImagePicker, fakeKeepAwake, fakeLocalization, fakeLocation, fakeNetwork,
  fakeScreenOrientation, fakeSecureStore, fakeSharing, fakeSqlite, fakeWebBrowser
]

async function resetFakes () {
  await Promise.all(FAKES.map((fake) => fake.reset()))
}

beforeEach(resetFakes)
// Releases the timers and files of the last test.
afterAll(resetFakes)
