import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network'
import { AppState } from 'react-native'
import { isOnlineAtom } from '../state.js'
import { logError } from '../utils/logError.js'

// `isInternetReachable` is only a hint, and an undefined `isConnected` means unknown.
export const isConnected = (networkState) => networkState.isConnected !== false

export const isForeground = () => AppState.currentState === 'active'

export async function refreshNetworkState (store) {
  store.set(isOnlineAtom, isConnected(await getNetworkStateAsync()))
}

/** Keeps isOnlineAtom current, and calls `onResume` when the app opens or the network returns. */
export function subscribeToDeviceState (store, onResume) {
  const networkSubscription = addNetworkStateListener((networkState) => {
    // Android emits on every capability change, so only a change from offline counts.
    const wasOnline = store.get(isOnlineAtom)
    store.set(isOnlineAtom, isConnected(networkState))
    if (!wasOnline && isConnected(networkState)) onResume()
  })
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    // Network events can be missed in the background.
    if (appState === 'active') refreshNetworkState(store).then(onResume, logError)
  })

  return () => {
    networkSubscription.remove()
    appStateSubscription.remove()
  }
}
