import * as SecureStore from 'expo-secure-store'

const CREDENTIALS_KEY = 'credentials'
// The background task reads the token while the phone is locked, which the default level refuses.
const STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

/** Stores `{ userId, token }` as one value, so that a token is never paired with another user's rows. */
export const tokenStore = {
  getCredentials: async () => JSON.parse(await SecureStore.getItemAsync(CREDENTIALS_KEY, STORE_OPTIONS)),
  setCredentials: (credentials) =>
    SecureStore.setItemAsync(CREDENTIALS_KEY, JSON.stringify(credentials), STORE_OPTIONS),
  deleteCredentials: () => SecureStore.deleteItemAsync(CREDENTIALS_KEY, STORE_OPTIONS)
}
