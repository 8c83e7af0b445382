import { randomUUID } from 'node:crypto'
import { createAccount, getButton, getHeading, openApp, openTab, PRIYA } from '../support/app.js'
import { expect, test } from '../support/fixtures.js'
import { getReportRow, openReportRow, publishReport } from '../support/reports.js'
import { saveScreenshot } from '../support/screenshots.js'

async function openAppWithReport (page, server, fields) {
  const account = await createAccount(server, { recipients: [PRIYA] })
  const report = await publishReport(server, account, { jobName: 'Elm House – tank leak', ...fields })
  await openApp(page, server, account)
  return report
}

test('a next page that fails to load', async ({ page, server }) => {
  const report = await openAppWithReport(page, server)
  const reports = Array.from({ length: 8 }, () => ({ ...report, id: randomUUID() }))
  await page.route(`${server.url}/reports?*`, (route) => route.fulfill({ json: { reports, nextCursor: 'page-2' } }))
  await page.route(/cursor=page-2/, (route) => route.abort())
  await openTab(page, 'Reports')
  await getReportRow(page, 'Elm House').nth(reports.length - 1).scrollIntoViewIfNeeded()
  await getButton(page, 'Try again').scrollIntoViewIfNeeded()
  await saveScreenshot(page, 'reports-paging-failed')
})

test('a report page that fails to load', async ({ page, server }) => {
  await openAppWithReport(page, server)
  await page.route(/viewer=sender/, (route) => route.abort())
  await openReportRow(page, 'Elm House')
  await expect(getHeading(page, 'The page didn’t load')).toBeVisible()
  await saveScreenshot(page, 'report-load-failed')
})

test('a report whose recipient was deleted', async ({ page, server }) => {
  const report = await openAppWithReport(page, server, { recipientIds: [randomUUID()] })
  await openReportRow(page, 'Elm House')
  await page.getByRole('button', { name: /^Delivery/ }).click()
  await expect(getButton(page, 'Send to more people')).toBeInViewport({ ratio: 1 })
  await saveScreenshot(page, 'report-delivery-no-alerts')

  await page.goto(`/sending/${report.id}`)
  await expect(page.getByText('No one was alerted')).toBeVisible()
  await saveScreenshot(page, 'sending-no-alerts')
})

test('an unknown report', async ({ page, server }) => {
  await openApp(page, server, await createAccount(server))
  await page.goto(`/report/${randomUUID()}`)
  await expect(getHeading(page, 'Report not found')).toBeVisible()
  await saveScreenshot(page, 'report-not-found')
})
