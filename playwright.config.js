import { availableParallelism } from 'node:os'
import { defineConfig } from '@playwright/test'
import { chromiumLaunchOptions } from './e2e/support/chromium.js'

const LARGE_PHONE = { viewport: { width: 390, height: 844 }, safeAreaInsets: { top: 47, bottom: 34 } }
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20, bottom: 0 } }

function createScreenshotProject (phone, colorScheme) {
  return {
    name: `screenshots-${phone.viewport.width}-${colorScheme}`,
    testDir: 'e2e/screenshots',
    use: { ...phone, colorScheme, deviceScaleFactor: 2 }
  }
}

export default defineConfig({
  globalSetup: './e2e/support/servePreview.js',
  forbidOnly: true,
  fullyParallel: true,
  // Each worker runs a browser and a server, and PostgreSQL allows 100 connections by default.
  workers: Math.min(4, Math.ceil(availableParallelism() / 2)),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    launchOptions: chromiumLaunchOptions,
    actionTimeout: 30_000,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    permissions: ['camera', 'microphone', 'geolocation', 'clipboard-read', 'clipboard-write'],
    geolocation: { latitude: 53.80412, longitude: -1.55231, accuracy: 5 },
    screenshot: 'only-on-failure'
  },
  projects: [
    { name: 'browser', testDir: 'e2e', testIgnore: 'screenshots/**', use: LARGE_PHONE },
    ...[LARGE_PHONE, SMALL_PHONE].flatMap((phone) => [
      createScreenshotProject(phone, 'light'),
      createScreenshotProject(phone, 'dark')
    ])
  ]
})
