import { loadAsync } from 'expo-font'
import { createSettingsStore } from '../database/index.js'
import { sessionAtom } from '../state.js'
import { fontAssets } from '../theme/index.js'
import { logError } from '../utils/logError.js'
import { openAppDatabase } from './appDatabase.js'
import { persistAppearance } from './appearance.js'
import { createAuth } from './createAuth.js'
import { refreshNetworkState, subscribeToDeviceState } from './deviceState.js'
import { createQueryClient } from './queryClient.js'

/** Loads all that the first screen needs. It never waits for the network. */
export async function startApp (adapters, store) {
  const [database] = await Promise.all([openAppDatabase(), loadAsync(fontAssets), refreshNetworkState(store)])
  const settings = createSettingsStore(database)
  const queryClient = createQueryClient()
  const auth = createAuth({ adapters, database, settings, store, queryClient })

  await Promise.all([persistAppearance(store, settings), auth.restoreSession()])
  adapters.backgroundTask.registerTask().catch(logError)
  const unsubscribe = subscribeToDeviceState(store, () => store.get(sessionAtom)?.syncSession())

  async function stop () {
    unsubscribe()
    await store.get(sessionAtom)?.stop()
  }

  return { auth, queryClient, stop }
}
