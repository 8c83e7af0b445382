import { createFakePermission } from './permission.js'

const DEFAULT_FIX = { lat: 53.80412, lng: -1.55231, accuracyM: 5, ageMs: 0, isMocked: false }

const permission = createFakePermission()
const listeners = new Set()
let currentFix = DEFAULT_FIX

function emitPosition (listener) {
  if (currentFix === null) return
  const { lat, lng, accuracyM, ageMs, isMocked } = currentFix
  const coords = { latitude: lat, longitude: lng, accuracy: accuracyM }
  listener({ coords, timestamp: Date.now() - ageMs, mocked: isMocked })
}

export const Accuracy = { High: 4 }
export const getForegroundPermissionsAsync = permission.getResponse
export const requestForegroundPermissionsAsync = permission.requestAccess

/** The first position is the cached one, which can have any age. */
export async function watchPositionAsync (options, listener) {
  const { granted } = await permission.getResponse()
  if (!granted) throw new Error('Not authorized to use location services')
  listeners.add(listener)
  emitPosition(listener)
  return { remove: () => listeners.delete(listener) }
}

export const fakeLocation = {
  permission,

  /** Overrides fields of the default fix. With null, the phone finds no position. */
  setFix (fix) {
    currentFix = fix && { ...DEFAULT_FIX, ...fix }
    listeners.forEach(emitPosition)
  },

  isWatching: () => listeners.size > 0,

  reset () {
    permission.setState()
    listeners.clear()
    currentFix = DEFAULT_FIX
  }
}
