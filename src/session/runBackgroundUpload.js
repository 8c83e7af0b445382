import { getNetworkStateAsync } from 'expo-network'
import { createApi } from '../api/index.js'
import { createUploadEngine } from '../upload/index.js'
import { logError } from '../utils/logError.js'
import { openAppDatabase } from './appDatabase.js'
import { isConnected, isForeground } from './deviceState.js'

// Android ends a worker after about 10 minutes.
const MAX_DURATION_MS = 8 * 60 * 1000

/** Sends the signed-in user's due reports, without any mounted component. */
export async function runBackgroundUpload ({ apiUrl, tokenStore, videoFiles }) {
  const credentials = await tokenStore.getCredentials()
  if (!credentials) return

  const networkState = await getNetworkStateAsync()
  const uploadEngine = createUploadEngine({
    database: await openAppDatabase(),
    userId: credentials.userId,
    api: createApi({ baseUrl: apiUrl, token: credentials.token }),
    videoFiles,
    isOnline: () => isConnected(networkState),
    isForeground,
    onError: logError
  })
  await uploadEngine.runQueue({ deadlineMs: Date.now() + MAX_DURATION_MS })
}
