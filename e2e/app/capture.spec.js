import { captureDecodedFrame, getVideo } from '../page/reportPage.js'
import { createAccount, getButton, getHeading, MAYA, openApp, openTab, PRIYA } from '../support/app.js'
import { expect, test } from '../support/fixtures.js'
import { recordReport, startRecording, stopRecording } from '../support/recordReport.js'

// A blank frame compresses to a few kilobytes.
const MIN_PICTURE_PNG_BYTES = 50_000

test.beforeEach(async ({ page, server }) => {
  await openApp(page, server, await createAccount(server, { recipients: [PRIYA] }))
  await expect(getButton(page, 'Remove Priya Shah')).toBeVisible()
})

async function followEmailedLink (page, server) {
  const message = await server.smtp.waitForMessage(PRIYA.email)
  await page.goto(message.text.match(/http\S+\/r\/\w+/)[0])
}

async function recordOfflineReport (page) {
  await page.context().setOffline(true)
  await recordReport(page, { jobName: 'Kiln Court' })
  await expect(page.getByText('Saved – will send when connected')).toBeVisible()
}

test('acceptance check 3: the emailed link of a 20-second High Quality report shows its video, map, sender and date', async ({ page, server }) => {
  const expectedDate = new Date().toLocaleDateString('en-GB', { dateStyle: 'long', timeZone: 'Europe/London' })

  await recordReport(page, { mode: 'hq', jobName: '14 Mill Lane', durationS: 20 })
  await followEmailedLink(page, server)

  expect((await captureDecodedFrame(page)).length).toBeGreaterThan(MIN_PICTURE_PNG_BYTES)
  await expect.poll(() => getVideo(page).evaluate((video) => video.duration)).toBeGreaterThan(15)
  await expect(page.getByRole('img', { name: 'Map with a pin' })).not.toHaveJSProperty('naturalWidth', 0)
  await expect(page.getByRole('main')).toContainText(MAYA.name)
  await expect(page.getByRole('main')).toContainText(MAYA.email)
  await expect(page.getByRole('main')).toContainText(expectedDate)
})

test('acceptance check 4: a Live report uploads before Stop and plays within 30 seconds of it', async ({ page, server }) => {
  await Promise.all([
    page.waitForResponse((response) => response.request().method() === 'PUT' && /\/segments\/\d+$/.test(response.url())),
    startRecording(page, { mode: 'live' })
  ])
  const stopTimeMs = Date.now()

  await stopRecording(page)
  await followEmailedLink(page, server)

  expect((await captureDecodedFrame(page)).length).toBeGreaterThan(MIN_PICTURE_PNG_BYTES)
  expect(Date.now() - stopTimeMs).toBeLessThan(30_000)
})

test('acceptance check 5: a report recorded offline is queued, then published when the network returns', async ({ page, server }) => {
  await recordOfflineReport(page)
  await expect(page.getByText('Queued', { exact: true })).toBeVisible()

  await page.context().setOffline(false)

  await expect(page.getByText('Sent', { exact: true }).first()).toBeVisible()
  await followEmailedLink(page, server)
  await expect(getHeading(page, 'Kiln Court')).toBeVisible()
})

test('acceptance check 6: a queued report survives a restart and is sent', async ({ page, context, server }) => {
  await recordOfflineReport(page)
  // The browser needs its network to load the app, so only the server stays unreachable.
  await context.route(`${server.url}/**`, (route) => route.abort())
  await context.setOffline(false)

  await page.goto('/')

  await openTab(page, 'Reports')
  await expect(page.getByText('Queued', { exact: true })).toBeVisible()
  await context.unrouteAll()
  await page.reload()
  await followEmailedLink(page, server)
  await expect(getHeading(page, 'Kiln Court')).toBeVisible()
})

test('a recording cut off by a reload can be sent, and plays', async ({ page, server }) => {
  await startRecording(page, { durationS: 3 })

  await page.reload()
  await getButton(page, 'Send').click()

  await followEmailedLink(page, server)
  expect((await captureDecodedFrame(page)).length).toBeGreaterThan(MIN_PICTURE_PNG_BYTES)
})

test.describe('without location access', () => {
  test.use({ permissions: ['camera', 'microphone'] })

  test('acceptance check 9: the page says that the location was not provided', async ({ page, server }) => {
    await recordReport(page)

    await followEmailedLink(page, server)

    await expect(page.getByText('Location not provided')).toBeVisible()
  })
})
