export const isSending = ({ state }) => state === 'uploading' || state === 'processing'

export const hasLocalVideo = ({ localFileUri, lastError }) => localFileUri !== null && lastError !== 'file_missing'

/** Refines `item.state` with the reason for a wait: 'offline', or 'backoff' until the next attempt. */
export function getQueueStatus (item, isOnline) {
  if (item.state !== 'queued' && item.state !== 'uploading') return item.state
  if (!isOnline) return 'offline'
  return item.state === 'queued' && item.lastError && item.nextTryAt ? 'backoff' : item.state
}

/** Formats 'once' or '5 times'. An attempt that the queue did not count is still one to the user. */
export function formatAttemptCount ({ attempts }) {
  return attempts > 1 ? `${attempts} times` : 'once'
}
