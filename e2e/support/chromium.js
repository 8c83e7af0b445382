import { execFileSync } from 'node:child_process'

// Playwright's own Chromium build has no H.264 codec, so the tests use the system's.
function findChromium () {
  try {
    return execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim()
  } catch (cause) {
    throw new Error('chromium is not on PATH: install it, or set CHROMIUM_PATH to Chromium or Chrome', { cause })
  }
}

export const chromiumLaunchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
  // With an emulated scale factor, an iframe in a separate process receives clicks aimed outside its bounds.
  args: ['--disable-gpu', '--disable-site-isolation-trials']
}
