import { test } from '@playwright/test'

// A spinner or the camera never settles, so the last frame is then taken as it is.
const SETTLE_TIMEOUT_MS = 2500

/** Saves `screenshots/WIDTH-SCHEME/NAME.png` once two frames in a row are the same. */
export async function saveScreenshot (page, name, options) {
  const path = `${test.info().project.name.replace('-', '/')}/${name}.png`
  const deadlineMs = Date.now() + SETTLE_TIMEOUT_MS
  let previousFrame = Buffer.alloc(0)
  while (Date.now() < deadlineMs) {
    const frame = await page.screenshot({ path, ...options })
    if (frame.equals(previousFrame)) return
    previousFrame = frame
  }
}
