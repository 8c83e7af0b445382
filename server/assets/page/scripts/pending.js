const FAST_POLL_INTERVAL_MS = 200
const SLOW_POLL_INTERVAL_MS = 5000
// Longer than the longest recording. After that the phone is probably offline.
const FAST_POLL_DURATION_MS = 15 * 60 * 1000
const REQUEST_TIMEOUT_MS = 10_000

/** The server sends `Retry-After` with this page until the report is published or deleted. */
async function hasPageChanged () {
  try {
    const signal = AbortSignal.timeout?.(REQUEST_TIMEOUT_MS) // Absent before Safari 16.
    const response = await fetch(location.href, { method: 'HEAD', cache: 'no-store', signal })
    return response.status < 500 && !response.headers.has('retry-after')
  } catch (error) {
    console.error(error)
    return false
  }
}

async function pollPage () {
  if (await hasPageChanged()) return location.reload()
  const intervalMs = performance.now() < FAST_POLL_DURATION_MS ? FAST_POLL_INTERVAL_MS : SLOW_POLL_INTERVAL_MS
  // Animation frames stop in a hidden tab, and polling stops with them.
  setTimeout(() => requestAnimationFrame(pollPage), intervalMs)
}

pollPage()
