import { Platform } from 'react-native'

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1

const itemsByKey = new Map()
let isLocked = false

export async function getItemAsync (key) {
  const item = itemsByKey.get(key)
  if (!item) return null
  if (Platform.OS === 'ios' && isLocked && item.keychainAccessible !== AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY) {
    throw new Error('User interaction is not allowed.')
  }
  return item.value
}

export async function setItemAsync (key, value, { keychainAccessible } = {}) {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`key '${key}' has a character that SecureStore refuses`)
  if (typeof value !== 'string') throw new Error(`value of key '${key}' must be a string`)
  itemsByKey.set(key, { value, keychainAccessible })
}

export async function deleteItemAsync (key) {
  itemsByKey.delete(key)
}

export const fakeSecureStore = {
  setLocked (value) {
    isLocked = value
  },
  reset () {
    itemsByKey.clear()
    isLocked = false
  }
}
