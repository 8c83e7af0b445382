import { createAccount, getButton, getHeading, openApp, openTab, PRIYA, TOM } from '../support/app.js'
import { expect, test } from '../support/fixtures.js'
import { recordReport } from '../support/recordReport.js'
import {
  getReportRow, interceptReportCreation, LONGEST_JOB_NAME, MOST_RECIPIENTS, refuseNextText, refuseUploads
} from '../support/reports.js'
import { saveScreenshot } from '../support/screenshots.js'

const UPLOAD_DURATION_S = 55
const RETRY_DELAYS_MINUTES = [1, 5, 15, 60]

async function emulateUplink (session, uploadThroughput) {
  const conditions = { offline: false, latency: 0, downloadThroughput: -1, uploadThroughput }
  await session.send('Network.emulateNetworkConditions', conditions)
}

test.describe('with jobs on demand', () => {
  test.use({ serverOptions: { runJobs: false } })

  test('uploading, cancelled, processing and published', async ({ page, server, safeAreaInsets }) => {
    // A new session resets the page's insets.
    const session = await page.context().newCDPSession(page)
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets })
    await interceptReportCreation(page, server, async (route) => {
      await emulateUplink(session, route.request().postDataJSON().sizeBytes / UPLOAD_DURATION_S)
      await route.continue()
    })
    await openApp(page, server, await createAccount(server, { recipients: [PRIYA, TOM] }))
    await recordReport(page, { mode: 'hq', jobName: '14 Mill Lane – slipped slates', durationS: 4 })
    await expect(page.getByText(/^About .* left$/)).toBeVisible()
    await saveScreenshot(page, 'sending-uploading')

    await getButton(page, 'Record another').click()
    await openTab(page, 'Reports')
    await saveScreenshot(page, 'reports-uploading')

    await getReportRow(page, '14 Mill Lane').click()
    await getButton(page, 'Cancel sending').click()
    await expect(page.locator('video[controls]')).toHaveJSProperty('readyState', 4)
    await saveScreenshot(page, 'draft-cancelled')

    await page.unrouteAll()
    await emulateUplink(session, -1)
    await getButton(page, 'Send report').click()
    await expect(page.getByText('Video uploaded')).toBeVisible()
    await expect(page.getByText('Sending cancelled')).not.toBeInViewport()
    await saveScreenshot(page, 'sending-processing')

    refuseNextText(server)
    await server.drainJobs()
    await expect(page.getByText('Text failed')).toBeVisible()
    await getButton(page, 'Copy link').click()
    await saveScreenshot(page, 'sending-alert-failed')

    await getButton(page, 'Resend alerts').click()
    await expect(page.getByText('Sending text')).toBeVisible()
    await expect(page.getByText('Sending 1 alert')).not.toBeInViewport()
    await getHeading(page, 'Report sent').scrollIntoViewIfNeeded()
    await saveScreenshot(page, 'sending-published')
  })
})

test('offline, waiting for a retry and failed', async ({ page, server }) => {
  await page.clock.install()
  await interceptReportCreation(page, server, (route) => route.abort())
  await openApp(page, server, await createAccount(server, { recipients: [PRIYA, TOM] }))
  await recordReport(page, { mode: 'hq', jobName: 'Orchard Rd – wall crack' })
  await expect(getHeading(page, 'Saved – will try again')).toBeVisible()
  await saveScreenshot(page, 'sending-retry-scheduled')

  for (const minuteCount of RETRY_DELAYS_MINUTES) {
    await expect(page.getByText(`in ${minuteCount} min`)).toBeVisible()
    await page.clock.fastForward(minuteCount * 60_000)
  }
  await expect(getHeading(page, 'Couldn’t send')).toBeVisible()
  await saveScreenshot(page, 'sending-failed')

  await getButton(page, 'Keep for later').click()
  await getReportRow(page, 'Orchard Rd').click()
  await expect(page.locator('video[controls]')).toHaveJSProperty('readyState', 4)
  await saveScreenshot(page, 'draft-failed')

  await getButton(page, 'Delete draft').click()
  await expect(getButton(page, 'Keep draft')).toBeInViewport({ ratio: 1 })
  await saveScreenshot(page, 'draft-delete')

  await getButton(page, 'Keep draft').click()
  await page.context().setOffline(true)
  await getButton(page, 'Retry').click()
  await expect(getHeading(page, 'Saved – will send when connected')).toBeVisible()
  await saveScreenshot(page, 'sending-offline')

  await getReportRow(page, 'Orchard Rd').click()
  await expect(getHeading(page, 'Draft')).toBeVisible()
  await saveScreenshot(page, 'draft-queued')

  await page.unrouteAll()
  await page.context().setOffline(false)
  await expect(getButton(page, 'View report')).toBeVisible()
  await saveScreenshot(page, 'draft-already-sent')
})

test('a 120-character job name and 50 recipients', async ({ page, server }) => {
  await refuseUploads(page, server)
  await openApp(page, server, await createAccount(server, { recipients: MOST_RECIPIENTS }))
  await recordReport(page, { mode: 'hq', jobName: LONGEST_JOB_NAME })
  await expect(getHeading(page, 'Couldn’t send')).toBeVisible()
  await saveScreenshot(page, 'sending-failed-long-names')

  await getButton(page, 'Keep for later').click()
  await getReportRow(page, LONGEST_JOB_NAME).click()
  await expect(getHeading(page, 'Draft')).toBeVisible()
  await saveScreenshot(page, 'draft-long-names')

  await page.unrouteAll()
  await getButton(page, 'Retry').click()
  await expect(getHeading(page, 'Report sent')).toBeVisible()
  await saveScreenshot(page, 'sending-published-long-names')

  await getButton(page, 'Done').click()
  await getReportRow(page, LONGEST_JOB_NAME).click()
  await page.getByRole('button', { name: /^Delivery/ }).click()
  await expect(getButton(page, 'Send to more people')).toBeInViewport({ ratio: 1 })
  await saveScreenshot(page, 'report-delivery-long-names')
})
