import { createApi } from '../api/index.js'
import { createCacheStore, deleteUserRows } from '../database/index.js'
import { isRecordingAtom, sessionAtom } from '../state.js'
import { logError } from '../utils/logError.js'
import { showErrorToast } from '../utils/toast.js'
import { createSession, USER_CACHE_KEY } from './createSession.js'

function waitForRecordingEnd (store) {
  return new Promise((resolve) => {
    if (!store.get(isRecordingAtom)) return resolve()
    const unsubscribe = store.sub(isRecordingAtom, () => {
      unsubscribe()
      resolve()
    })
  })
}

/** Starts and ends sessions. The navigator follows sessionAtom, so no caller redirects. */
export function createAuth (dependencies) {
  const { adapters: { apiUrl, tokenStore }, database, settings, store } = dependencies
  const getSession = () => store.get(sessionAtom)

  async function startSession (credentials, user) {
    const session = createSession(dependencies, {
      ...credentials,
      onUnauthorized: () => handleUnauthorized(session).catch(logError)
    })
    await session.start(user)
    store.set(sessionAtom, session)
    return session
  }

  // The user's rows and videos stay, so that unsent reports send at their next sign-in.
  async function endSession (session) {
    store.set(sessionAtom, null)
    await Promise.all([session.stop(), tokenStore.deleteCredentials()])
  }

  async function handleUnauthorized (session) {
    await waitForRecordingEnd(store)
    if (getSession() !== session) return
    await endSession(session)
    showErrorToast({ code: 'unauthorized' })
  }

  async function restoreSession () {
    const credentials = await tokenStore.getCredentials()
    if (!credentials) return

    const user = await createCacheStore(database, credentials.userId).getValue(USER_CACHE_KEY)
    // The iOS keychain survives a reinstall, and the database does not.
    if (!user) return tokenStore.deleteCredentials()

    const session = await startSession(credentials, user)
    session.refreshUser()
  }

  async function signIn ({ token, user }) {
    const credentials = { userId: user.id, token }
    await tokenStore.setCredentials(credentials)
    await startSession(credentials, user)
  }

  async function signOut () {
    const session = getSession()
    await endSession(session)
    // Signing out works offline too. The token, now on no device, then expires unused.
    session.api.auth.signOut().catch(logError)
  }

  async function closeAccount () {
    const session = getSession()
    await session.api.account.closeAccount()
    await endSession(session)
    await session.uploadEngine.deleteLocalData()
    await deleteUserRows(database, session.userId)
  }

  return {
    api: createApi({ baseUrl: apiUrl }),
    settings,
    restoreSession,
    signIn,
    signOut,
    closeAccount,
    saveUser: (user) => getSession().saveUser(user),
    refreshUser: () => getSession().refreshUser()
  }
}
