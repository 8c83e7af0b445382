import { createAccount, getButton, getField, getHeading, openApp, PRIYA, setTrialDaysLeft } from '../support/app.js'
import { expect, test } from '../support/fixtures.js'
import { startRecording } from '../support/recordReport.js'
import { LONGEST_JOB_NAME, MOST_RECIPIENTS } from '../support/reports.js'
import { saveScreenshot } from '../support/screenshots.js'

// The camera's scene then stands still.
test.use({ contextOptions: { reducedMotion: 'reduce' } })

async function openCapture (page, server, recipients = [PRIYA]) {
  await openApp(page, server, await createAccount(server, { recipients }))
}

/** Gives the browser a webcam that cannot be opened, whose permissions are in `permissionState`. */
function addUnusableWebcam (page, permissionState) {
  return page.addInitScript((state) => {
    navigator.mediaDevices.enumerateDevices = async () => [{ kind: 'videoinput' }]
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('the webcam is in use'))
    const locationState = state === 'denied' ? 'granted' : state
    navigator.permissions.query = async ({ name }) => ({ state: name === 'geolocation' ? locationState : state })
  }, permissionState)
}

for (const [permissionState, buttonName, screenshotName] of [
  ['prompt', 'Continue', 'capture-permission-request'],
  ['denied', 'Open settings', 'capture-permission-denied'],
  ['granted', 'Try again', 'capture-camera-unavailable']
]) {
  test(`an unusable camera with permission state ${permissionState}`, async ({ page, server }) => {
    await addUnusableWebcam(page, permissionState)
    await openCapture(page, server)
    await expect(getButton(page, buttonName)).toBeVisible()
    await saveScreenshot(page, screenshotName)
  })
}

test('50 recipients with long names and a 120-character job name', async ({ page, server }) => {
  await openCapture(page, server, MOST_RECIPIENTS)
  await expect(page.getByRole('button', { name: /^Remove / })).toHaveCount(50)
  await getField(page, 'Job name').fill(LONGEST_JOB_NAME)
  await getField(page, 'Job name').blur()
  await saveScreenshot(page, 'capture-long-names')
  await getButton(page, 'Add recipient').click()
  await getButton(page, 'New recipient').click()
  await saveScreenshot(page, 'capture-long-names-picker')
  await getButton(page, 'Done · 50 selected').click()
  await startRecording(page, { durationS: 4 })
  await saveScreenshot(page, 'capture-long-names-recording')
})

test('a full phone', async ({ page, server }) => {
  await page.addInitScript(() => { navigator.storage.estimate = async () => ({ quota: 0, usage: 0 }) })
  await openCapture(page, server)
  await expect(getButton(page, 'Remove Priya Shah')).toBeVisible()
  await getButton(page, 'Record').click()
  await expect(getHeading(page, 'This phone is almost full')).toBeVisible()
  await saveScreenshot(page, 'capture-storage-full')
})

test('an unreachable server', async ({ page, server }) => {
  await openCapture(page, server)
  await expect(getButton(page, 'Remove Priya Shah')).toBeVisible()
  await page.route(`${server.url}/**`, (route) => route.abort())
  await page.reload()
  await expect(getButton(page, 'Retry')).toBeVisible()
  await saveScreenshot(page, 'capture-server-unreachable')
})

test.describe('without location access', () => {
  test.use({ permissions: [] })

  test('the last days of the trial', async ({ page, server }) => {
    const account = await createAccount(server, { recipients: [PRIYA] })
    await setTrialDaysLeft(server, 2)
    await openApp(page, server, account)
    await expect(page.getByText('Free trial')).toBeVisible()
    await saveScreenshot(page, 'capture-trial-ending')
  })
})
