import { Platform } from 'react-native'

const listeners = new Set()
let isConnected = true

function getNetworkState () {
  return { type: isConnected ? 'WIFI' : 'NONE', isConnected, isInternetReachable: isConnected }
}

function notifyListeners () {
  for (const listener of [...listeners]) listener(getNetworkState())
}

export async function getNetworkStateAsync () {
  return getNetworkState()
}

export function addNetworkStateListener (listener) {
  listeners.add(listener)
  return { remove: () => listeners.delete(listener) }
}

export const fakeNetwork = {
  setConnected (value) {
    isConnected = value
    notifyListeners()
    // Android emits on every capability change, so listeners get repeats.
    if (Platform.OS === 'android') notifyListeners()
  },
  reset () {
    isConnected = true
  }
}
