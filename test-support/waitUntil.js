import { performance } from 'node:perf_hooks'
import { setTimeout as delay } from 'node:timers/promises'

const POLL_INTERVAL_MS = 5

/** Resolves to the first truthy result of `condition`. It runs on real time, also under fake timers. */
export async function waitUntil (condition, { timeoutMs = 30_000 } = {}) {
  const deadlineMs = performance.now() + timeoutMs
  while (performance.now() < deadlineMs) {
    const result = await condition()
    if (result) return result
    await delay(POLL_INTERVAL_MS)
  }
  throw new Error(`condition was not met within ${timeoutMs} ms: ${condition}`)
}
