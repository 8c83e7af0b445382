import { stat } from 'node:fs/promises'
import { createAccount, getButton, getHeading, openApp, PRIYA } from '../support/app.js'
import { expect, test } from '../support/fixtures.js'
import { recordReport } from '../support/recordReport.js'
import { getReportRow, refuseUploads } from '../support/reports.js'

test.beforeEach(async ({ page, server }) => {
  await refuseUploads(page, server)
  await openApp(page, server, await createAccount(server, { recipients: [PRIYA] }))
  await recordReport(page, { mode: 'hq', jobName: 'Mill Lane' })
  await getButton(page, 'Keep for later').click()
  await getReportRow(page, 'Mill Lane').click()
})

test('Save video exports the recording of a failed draft', async ({ page }) => {
  const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, 'Save video').click()])

  expect((await stat(await download.path())).size).toBeGreaterThan(0)
})

test('deleting the only draft returns to the empty list', async ({ page }) => {
  await getButton(page, 'Delete draft').click()

  await getButton(page.getByRole('dialog'), 'Delete draft').click()

  await expect(getHeading(page, 'No reports yet – tap record on Capture.')).toBeVisible()
})
