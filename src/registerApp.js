import { registerRootComponent } from 'expo'
import { preventAutoHideAsync } from 'expo-splash-screen'
import { App } from './App.js'
import { runBackgroundUpload } from './session/runBackgroundUpload.js'

/** Called by an entry file. A background launch mounts no component, so the task is defined here. */
export function registerApp (adapters) {
  preventAutoHideAsync()
  adapters.backgroundTask.defineTask(() => runBackgroundUpload(adapters))
  registerRootComponent(() => <App adapters={adapters} />)
}
