const CREDENTIALS_KEY = 'sitereel.credentials'

export const tokenStore = {
  getCredentials: async () => JSON.parse(localStorage.getItem(CREDENTIALS_KEY)),
  setCredentials: async (credentials) => localStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials)),
  deleteCredentials: async () => localStorage.removeItem(CREDENTIALS_KEY)
}
