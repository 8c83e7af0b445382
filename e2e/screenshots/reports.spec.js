import { subHours } from 'date-fns'
import { generateSceneVideo } from '../../dev/seed/sceneVideo.js'
import { advanceTime } from '../../server/test-support/advanceTime.js'
import { postComment } from '../../server/test-support/pages.js'
import { createAccount, getButton, getHeading, openApp, openTab, PRIYA, TOM } from '../support/app.js'
import { expect, test } from '../support/fixtures.js'
import { holdRequest } from '../support/holdRequest.js'
import { recordReport } from '../support/recordReport.js'
import {
  getReportRow, interceptReportCreation, LONGEST_JOB_NAME, openReportRow, publishReport, refuseNextText, refuseUploads
} from '../support/reports.js'
import { saveScreenshot } from '../support/screenshots.js'

async function publishScene (server, account, { sceneName, ageHours, jobName }) {
  const recordedAt = subHours(new Date(), ageHours).toISOString()
  return publishReport(server, account, { jobName, recordedAt, video: await generateSceneVideo(sceneName) })
}

async function publishViewedReport (server, account) {
  const jobName = '14 Mill Lane – slipped slates'
  const report = await publishScene(server, account, { sceneName: 'roof', ageHours: 24, jobName })
  await server.client.post(`${report.shareUrl}/views`)
  await postComment(server, report)
}

test('loading, unreachable and empty', async ({ page, server }) => {
  await openApp(page, server, await createAccount(server))
  const route = await holdRequest(page, `${server.url}/reports?*`, () => openTab(page, 'Reports'))
  await saveScreenshot(page, 'reports-loading')

  await route.abort()
  await expect(getButton(page, 'Try again')).toBeVisible()
  await saveScreenshot(page, 'reports-load-failed')

  await getButton(page, 'Try again').click()
  await expect(getButton(page, 'Go to Capture')).toBeVisible()
  await saveScreenshot(page, 'reports-empty')
})

test('list, search and saved list', async ({ page, server }) => {
  const account = await createAccount(server, { recipients: [PRIYA] })
  await publishViewedReport(server, account)
  await publishScene(server, account, { sceneName: 'warehouse', ageHours: 99, jobName: LONGEST_JOB_NAME })
  await expect.poll(() => server.smtp.getMessagesTo(PRIYA.email)).toHaveLength(2)
  server.smtp.setFailure(550, PRIYA.email)
  await publishScene(server, account, { sceneName: 'boiler', ageHours: 54, jobName: 'Elm House – tank leak' })
  await openApp(page, server, account)
  await refuseUploads(page, server)
  await recordReport(page, { mode: 'hq', jobName: 'Orchard Rd – wall crack' })
  await expect(getHeading(page, 'Couldn’t send')).toBeVisible()
  await getButton(page, 'Close').click()
  await interceptReportCreation(page, server, (route) => route.abort())
  await recordReport(page, { mode: 'hq', jobName: 'Kiln Court – boiler flue' })
  await getButton(page, 'Go to Reports').click()
  await expect(getReportRow(page, 'Elm House')).toBeVisible()
  await saveScreenshot(page, 'reports-list')

  await page.getByRole('searchbox').fill('Harbour')
  await expect(getButton(page, 'Clear search')).toBeVisible()
  await saveScreenshot(page, 'reports-no-results')

  await page.route(`${server.url}/reports?*`, (route) => route.abort())
  await getButton(page, 'Clear search').click()
  await expect(page.getByText('Showing saved reports.')).toBeVisible()
  await saveScreenshot(page, 'reports-unreachable')
})

test('report detail and its sheets', async ({ page, server }) => {
  const account = await createAccount(server, { recipients: [PRIYA, TOM] })
  refuseNextText(server)
  await publishViewedReport(server, account)
  await openApp(page, server, account)
  const route = await holdRequest(page, /viewer=sender/, () => openReportRow(page, '14 Mill Lane'))
  await expect(page.getByText('1 failed')).toBeVisible()
  await saveScreenshot(page, 'report-loading')

  await route.continue()
  await expect(page.getByLabel('Loading the report page')).toBeHidden()
  await saveScreenshot(page, 'report-detail')

  await page.getByRole('button', { name: /^Delivery/ }).click()
  await expect(getButton(page, 'Send to more people')).toBeInViewport({ ratio: 1 })
  await saveScreenshot(page, 'report-delivery')

  await getButton(page.getByRole('dialog'), 'Resend alerts').click()
  await expect(getButton(page, 'Not now')).toBeInViewport({ ratio: 1 })
  await saveScreenshot(page, 'report-resend')

  await getButton(page, 'Not now').click()
  await getButton(page, 'Back').click()
  await page.context().setOffline(true)
  await getReportRow(page, '14 Mill Lane').click()
  await expect(getHeading(page, 'You’re offline')).toBeVisible()
  await saveScreenshot(page, 'report-offline')
})

test('expired', async ({ page, server }) => {
  const account = await createAccount(server, { recipients: [PRIYA] })
  await publishReport(server, account)
  await advanceTime(server, { days: 366 })
  await openApp(page, server, account)
  await openTab(page, 'Reports')
  await expect(getReportRow(page, 'Video report')).toBeVisible()
  await saveScreenshot(page, 'reports-expired')

  await getReportRow(page, 'Video report').click()
  await expect(getHeading(page, 'This report has expired.')).toBeVisible()
  await saveScreenshot(page, 'report-expired')
})
