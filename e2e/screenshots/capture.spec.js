import { createAccount, getButton, getField, getHeading, openApp, PRIYA, TOM } from '../support/app.js'
import { expect, test } from '../support/fixtures.js'
import { getRecordedDurationS, recordReport, startRecording } from '../support/recordReport.js'
import { saveScreenshot } from '../support/screenshots.js'

// The camera's scene then stands still.
test.use({ contextOptions: { reducedMotion: 'reduce' } })

const RECIPIENTS = [
  PRIYA,
  TOM,
  { name: 'Dan Whitlock', email: null, phone: '+447700900771' },
  { name: 'Helen Marsh', email: 'helen.marsh@example.com', phone: '+447700900265' },
  { name: 'Luis Ortega', email: 'luis@example.com' }
]

/** Moves the clock that the browser camera measures its recording with. */
function skipRecordingTime (page, seconds) {
  return page.evaluate((offsetMs) => {
    const getTimeMs = performance.now.bind(performance)
    performance.now = () => getTimeMs() + offsetMs
  }, seconds * 1000)
}

async function showNoRecipientCallout (page) {
  await getButton(page, 'Remove Priya Shah').click()
  await getButton(page, 'Remove Tom Reeve').click()
  await getButton(page, 'Record').click()
  await expect(page.getByText('Add a recipient first')).toBeVisible()
}

async function openPicker (page) {
  await getButton(page, 'Add recipient').click()
  await getButton(page, 'Done · 2 selected').hover()
}

async function closePicker (page) {
  await getButton(page, 'Close').click()
  await expect(page.getByRole('searchbox')).toBeHidden()
}

test.beforeEach(async ({ page, server }) => {
  await openApp(page, server, await createAccount(server, { recipients: RECIPIENTS }))
  await expect(getButton(page, 'Remove Tom Reeve')).toBeVisible()
})

test('choosing recipients', async ({ page }) => {
  await saveScreenshot(page, 'capture-ready')
  await openPicker(page)
  await saveScreenshot(page, 'capture-picker')
  await page.getByRole('searchbox').fill('Harbour')
  await saveScreenshot(page, 'capture-picker-no-results')
  await closePicker(page)
  await showNoRecipientCallout(page)
  await saveScreenshot(page, 'capture-no-recipient')
})

test('recording in Live', async ({ page }) => {
  await startRecording(page, { jobName: '14 Mill Lane – slipped slates', durationS: 4 })
  await getButton(page, 'Discard').click()
  await getButton(page, 'Keep recording').hover()
  await saveScreenshot(page, 'capture-discard')
  await getButton(page, 'Keep recording').click()
  await expect(getHeading(page, 'Discard this recording?')).toBeHidden()
  await skipRecordingTime(page, 120)
  await expect(page.getByRole('timer')).toContainText('02:')
  await saveScreenshot(page, 'capture-recording-live')
  await page.context().setOffline(true)
  await expect(page.getByText('REC', { exact: true })).toBeVisible()
  await saveScreenshot(page, 'capture-recording-offline')
})

test('recording in High Quality', async ({ page }) => {
  await startRecording(page, { mode: 'hq', jobName: 'Unit 7 stock count' })
  await saveScreenshot(page, 'capture-recording-high-quality')
  await page.getByRole('switch', { name: 'Torch' }).click()
  await skipRecordingTime(page, 570 - await getRecordedDurationS(page))
  await expect(page.getByText('Stops and sends in')).toBeVisible()
  await saveScreenshot(page, 'capture-last-30-seconds')
})

test('an interrupted recording', async ({ page }) => {
  await startRecording(page, { jobName: '14 Mill Lane – slipped slates', durationS: 3 })
  await page.reload()
  await expect(page.getByLabel('Job name')).toBeVisible()
  await getButton(page, 'Send').hover()
  await saveScreenshot(page, 'capture-interrupted')
})

test('offline', async ({ page }) => {
  await getField(page, 'Job name').fill('Kiln Court')
  await getButton(page, 'Flip camera').click()
  await page.context().setOffline(true)
  await expect(page.getByText('No signal.')).toBeVisible()
  await saveScreenshot(page, 'capture-offline')
})

test('a recent job that is still uploading', async ({ page }) => {
  await page.route('**/complete', () => {})
  await recordReport(page, { jobName: '14 Mill Lane', durationS: 3 })
  await page.goBack()
  await expect(getButton(page, 'Recent job: 14 Mill Lane')).toBeVisible()
  await saveScreenshot(page, 'capture-uploading')
})

test('landscape', async ({ page, viewport, safeAreaInsets }) => {
  const hasNotch = safeAreaInsets.bottom > 0
  const sideInset = hasNotch ? safeAreaInsets.top : 0
  const insets = { top: 0, left: sideInset, right: sideInset, bottom: hasNotch ? 21 : 0 }
  const session = await page.context().newCDPSession(page)
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets })
  await page.setViewportSize({ width: viewport.height, height: viewport.width })
  await page.reload()

  await expect(getButton(page, 'Remove Tom Reeve')).toBeVisible()
  await saveScreenshot(page, 'capture-landscape-ready')
  await openPicker(page)
  await saveScreenshot(page, 'capture-landscape-picker')
  await closePicker(page)
  await showNoRecipientCallout(page)
  await saveScreenshot(page, 'capture-landscape-no-recipient')
  await page.reload()
  await startRecording(page, { jobName: '14 Mill Lane – slipped slates', durationS: 3 })
  await saveScreenshot(page, 'capture-landscape-recording')
  await getButton(page, 'Discard').click()
  await getButton(page, 'Keep recording').hover()
  await saveScreenshot(page, 'capture-landscape-discard')
})
