import { expect } from '@playwright/test'

/** Resolves to the route of the next request for `url` once `sendRequest` has made it, without answering it. */
export async function holdRequest (page, url, sendRequest) {
  let heldRoute = null
  await page.route(url, (route) => {
    // The preview's web view also probes its URL with a HEAD request.
    if (heldRoute || route.request().method() === 'HEAD') return route.fallback()
    heldRoute = route
  })
  await sendRequest()
  await expect.poll(() => heldRoute !== null).toBe(true)
  return heldRoute
}
