import { createApi } from '../api/index.js'
import { createCacheStore } from '../database/index.js'
import {
  isOnlineAtom, isServerReachableAtom, queueItemsAtom, recipientsAtom, uploadProgressAtom, userAtom
} from '../state.js'
import { createUploadEngine } from '../upload/index.js'
import { logError } from '../utils/logError.js'
import { cachePublishedReport } from '../utils/reportCache.js'
import { showErrorToast } from '../utils/toast.js'
import { isForeground } from './deviceState.js'
import { persistQueries } from './queryClient.js'

export const USER_CACHE_KEY = 'user'

/** Connects one user's API client, cache and upload engine to the atoms that screens read. */
export function createSession ({ adapters, database, store, queryClient }, { userId, token, onUnauthorized }) {
  let isStopped = false
  let stopPersistingQueries
  let userChangeCount = 0

  // A response that arrives after sign-out must not show to the next user.
  function setAtom (atom, value) {
    if (!isStopped) store.set(atom, value)
  }

  const cache = createCacheStore(database, userId)
  const api = createApi({
    baseUrl: adapters.apiUrl,
    token,
    onUnauthorized,
    onReachabilityChange: (isReachable) => setAtom(isServerReachableAtom, isReachable)
  })
  const uploadEngine = createUploadEngine({
    database,
    userId,
    api,
    videoFiles: adapters.videoFiles,
    isOnline: () => store.get(isOnlineAtom),
    isForeground,
    onQueueChange: (items) => setAtom(queueItemsAtom, items),
    onRecipientsChange: (recipients) => setAtom(recipientsAtom, recipients),
    onProgress: (reportId, progress) => setAtom(uploadProgressAtom, (all) => ({ ...all, [reportId]: progress })),
    onPublished: handlePublished,
    onAlreadySent: handleAlreadySent,
    onError: logError
  })

  function handlePublished (report) {
    if (!isStopped) cachePublishedReport(queryClient, report)
  }

  // A report that was cancelled offline had already been published.
  function handleAlreadySent () {
    showErrorToast({ code: 'report_immutable' })
    queryClient.invalidateQueries()
  }

  async function storeUser (user) {
    if (isStopped) return
    store.set(userAtom, user)
    await cache.setValue(USER_CACHE_KEY, user)
  }

  /** Takes the server's response to a change of the profile or the entitlement. */
  function saveUser (user) {
    userChangeCount += 1
    return storeUser(user)
  }

  /** Never rejects: without an answer the cached user stands, and the retry banner says so. */
  async function refreshUser () {
    const initialChangeCount = userChangeCount
    try {
      const user = await api.account.getUser()
      // Closing the store's purchase dialog starts a refresh, whose response can be older than that to the receipt.
      if (userChangeCount === initialChangeCount) await storeUser(user)
    } catch (error) {
      logError(error)
    }
  }

  /** Retries now everything that waits for the server. Never rejects. */
  async function syncSession () {
    uploadEngine.runQueue({ isEarly: true })
    await Promise.all([refreshUser(), uploadEngine.syncRecipients(), queryClient.invalidateQueries()])
  }

  async function start (user) {
    await storeUser(user)
    stopPersistingQueries = await persistQueries(queryClient, cache)
    await uploadEngine.start()
  }

  async function stop () {
    isStopped = true
    stopPersistingQueries()
    queryClient.clear()
    await uploadEngine.stop()
  }

  return { userId, api, uploadEngine, saveUser, refreshUser, syncSession, start, stop }
}
