import { test } from '@playwright/test'

// A spinner or the camera never settles, so the last frame is then taken as it is.
const MAX_FRAME_COUNT = 6

/** Saves `screenshots/WIDTH-SCHEME/NAME.png` once two frames in a row are the same. */
export async function saveScreenshot (page, name, options) {
  const path = `${test.info().project.name.replace('-', '/')}/${name}.png`
  let previousFrame = Buffer.alloc(0)
  for (let frameCount = 0; frameCount < MAX_FRAME_COUNT; frameCount++) {
    const frame = await page.screenshot({ path, ...options })
    if (frame.equals(previousFrame)) return
    previousFrame = frame
  }
}
