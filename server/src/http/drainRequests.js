// Below the 30 s that Kubernetes allows between SIGTERM and SIGKILL. Uploads and players resume elsewhere.
const DRAIN_TIMEOUT_MS = 25_000
const IDLE_CHECK_INTERVAL_MS = 100

/** Stops listening, and resolves when the requests in progress have finished or timed out. */
export async function drainRequests (app) {
  // close() alone would wait for the keep-alive timeout of each connection that is busy now.
  const idleTimer = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS)
  const timeoutTimer = setTimeout(() => app.server.closeAllConnections(), DRAIN_TIMEOUT_MS)
  try {
    await app.close()
  } finally {
    clearInterval(idleTimer)
    clearTimeout(timeoutTimer)
  }
}
