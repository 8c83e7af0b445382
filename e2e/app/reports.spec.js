import { advanceTime } from '../../server/test-support/advanceTime.js'
import { getComments, submitComment } from '../page/reportPage.js'
import { createAccount, getHeading, openApp, openTab, PRIYA } from '../support/app.js'
import { expect, test } from '../support/fixtures.js'
import { getReportRow, openReportRow, publishReport } from '../support/reports.js'

async function openReports (page, server, jobNames) {
  const account = await createAccount(server, { recipients: [PRIYA] })
  const reports = await Promise.all(jobNames.map((jobName) => publishReport(server, account, { jobName })))
  await openApp(page, server, account)
  await openTab(page, 'Reports')
  await expect(getReportRow(page, jobNames[0])).toBeVisible()
  return reports
}

test('acceptance check 8: a comment shows on the page, and the count rises in the app', async ({ page, server }) => {
  const [report] = await openReports(page, server, ['Mill Lane'])
  await expect(page.getByLabel('0 comments')).toBeVisible()
  await openTab(page, 'Account')
  const recipientPage = await page.context().newPage()
  await recipientPage.goto(report.shareUrl)

  await submitComment(recipientPage, { authorName: 'Priya Shah', body: 'Flashing looks fine.' })

  await expect(getComments(recipientPage)).toHaveText([/Flashing looks fine\./])
  await openTab(page, 'Reports')
  await expect(page.getByLabel('1 comment')).toBeVisible()
})

test('searching by job name narrows the list', async ({ page, server }) => {
  await openReports(page, server, ['Mill Lane', 'Elm House'])

  await Promise.all([page.waitForResponse(/search=elm/), page.getByRole('searchbox').fill('elm')])

  await expect(getReportRow(page, 'Elm House')).toBeVisible()
  await expect(getReportRow(page, 'Mill Lane')).toBeHidden()
})

test('after a restart without the server, the saved list shows', async ({ page, server }) => {
  await openReports(page, server, ['Mill Lane'])
  await page.route(`${server.url}/**`, (route) => route.abort())

  await page.reload()

  await expect(page.getByText('Showing saved reports.')).toBeVisible()
  await expect(getReportRow(page, 'Mill Lane')).toBeVisible()
})

test('a report from over a year ago opens as expired', async ({ page, server }) => {
  const account = await createAccount(server, { recipients: [PRIYA] })
  await publishReport(server, account)
  await advanceTime(server, { days: 366 })
  await openApp(page, server, account)

  await openReportRow(page, 'Video report')

  await expect(getHeading(page, 'This report has expired.')).toBeVisible()
})
