import { createAccount, getButton, getHeading, openApp, openTab, PRIYA } from '../support/app.js'
import { expect, test } from '../support/fixtures.js'
import { recordReport } from '../support/recordReport.js'
import { getReportRow, refuseUploads } from '../support/reports.js'
import { saveScreenshot } from '../support/screenshots.js'

async function recordFailedReport (page, server, errorCode) {
  await refuseUploads(page, server, errorCode)
  await openApp(page, server, await createAccount(server, { recipients: [PRIYA] }))
  await recordReport(page, { mode: 'hq', jobName: 'Orchard Rd – wall crack' })
  await expect(getHeading(page, 'Couldn’t send')).toBeVisible()
}

test('a missing video', async ({ page, server }) => {
  await recordFailedReport(page, server)
  await page.unrouteAll()
  await page.evaluate(() => caches.delete('sitereel-videos'))
  await page.reload()
  await getButton(page, 'Retry').click()
  await expect(page.getByText('The video is missing')).toBeVisible()
  await saveScreenshot(page, 'sending-video-missing')

  await getButton(page, 'Open draft').click()
  await expect(getHeading(page, 'Draft')).toBeVisible()
  await saveScreenshot(page, 'draft-video-missing')

  await getButton(page, 'Back').click()
  await openTab(page, 'Reports')
  await expect(getReportRow(page, 'Orchard Rd')).toBeVisible()
  await saveScreenshot(page, 'reports-video-missing')
})

test('a report that needs a subscription, and the warnings about it', async ({ page, server }) => {
  await recordFailedReport(page, server, 'entitlement_expired')
  await saveScreenshot(page, 'sending-needs-subscription')

  await getButton(page, 'Keep for later').click()
  await openTab(page, 'Account')
  await getButton(page, 'Sign out').click()
  await expect(getButton(page, 'Stay signed in')).toBeInViewport({ ratio: 1 })
  await saveScreenshot(page, 'account-sign-out-unsent')

  await getButton(page, 'Stay signed in').click()
  await openTab(page, 'Recipients')
  await saveScreenshot(page, 'recipients-upload-banner')

  await page.getByRole('button', { name: PRIYA.email }).click()
  await getButton(page, 'Delete recipient').click()
  await expect(getButton(page, 'Keep recipient')).toBeInViewport({ ratio: 1 })
  await saveScreenshot(page, 'recipient-delete-unsent')
})
