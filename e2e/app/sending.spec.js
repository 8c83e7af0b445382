import { getReport } from '../../server/test-support/reports.js'
import { createAccount, getButton, getHeading, openApp, PRIYA } from '../support/app.js'
import { expect, test } from '../support/fixtures.js'
import { recordReport } from '../support/recordReport.js'
import { refuseUploads } from '../support/reports.js'

async function recordNewReport (page, server) {
  const account = await createAccount(server, { recipients: [PRIYA] })
  await openApp(page, server, account)
  return { client: account.client, reportId: await recordReport(page, { mode: 'hq' }) }
}

const stallFileUploads = (page) => page.route('**/reports/*/file', () => {})

test('the link can be copied while the upload runs', async ({ page, server }) => {
  await stallFileUploads(page)
  const { client, reportId } = await recordNewReport(page, server)

  await getButton(page, 'Copy link').click()

  const { shareUrl } = await getReport(client, reportId)
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(shareUrl)
})

test('Cancel sending removes the upload and leaves a draft that plays', async ({ page, server }) => {
  await stallFileUploads(page)
  const { client, reportId } = await recordNewReport(page, server)
  await expect(getButton(page, 'Copy link')).toBeVisible()

  await getButton(page, 'Cancel sending').click()

  await expect(getHeading(page, 'Draft')).toBeVisible()
  await expect.poll(async () => (await client.get(`/reports/${reportId}`)).statusCode).toBe(404)
  await expect.poll(() => page.locator('video[controls]').evaluate((video) => video.videoWidth)).toBeGreaterThan(0)
})

test('Retry publishes a failed report and shows its alert as sent', async ({ page, server }) => {
  await refuseUploads(page, server)
  await recordNewReport(page, server)
  await expect(getHeading(page, 'Couldn’t send')).toBeVisible()
  await page.unrouteAll()

  await getButton(page, 'Retry').click()

  await expect(getHeading(page, 'Report sent')).toBeVisible()
  await expect(page.getByText('Email sent')).toBeVisible()
})
