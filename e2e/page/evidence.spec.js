import { readFile } from 'node:fs/promises'
import { pathToFileURL } from 'node:url'
import { changeOneByte, extractArchive } from '../../server/test-support/evidence.js'
import { generateVideo } from '../../server/test-support/media.js'
import { createPublishedReport } from '../../server/test-support/reports.js'
import { getButton, getField } from '../support/app.js'
import { expect, test } from '../support/fixtures.js'
import { openFullReport } from './pageStates.js'
import { checkFile, getComments, openPublishedReport, playVideoUntil, recordRequests } from './reportPage.js'

test('Check a file recognises an original of several chunks, without uploading it', async ({ page, server }) => {
  const { video } = await openPublishedReport(page, server, { video: await generateVideo({ bitrateKbps: 48_000 }) })
  const requests = recordRequests(page)

  await checkFile(page, video)

  await expect(page.getByText('mill-lane.mp4 is the original video.')).toBeVisible()
  expect(requests.filter((request) => request.method() !== 'GET')).toEqual([])
})

test('Check a file rejects a copy with one changed byte', async ({ page, server }) => {
  const { video } = await openPublishedReport(page, server)

  await checkFile(page, changeOneByte(video))

  await expect(page.getByText('This file doesn’t match')).toBeVisible()
})

test('the evidence pack\'s report.html shows the map and comments and plays offline', async ({ page, server }, testInfo) => {
  await openFullReport(page, server)
  const downloadPromise = page.waitForEvent('download')
  await page.getByRole('link', { name: 'Download evidence pack' }).click()
  const archive = await readFile(await (await downloadPromise).path())
  const directory = await extractArchive(archive, testInfo.outputPath())
  await page.context().setOffline(true)

  await page.goto(`${pathToFileURL(directory)}/report.html`)

  await expect(page.getByRole('img', { name: 'Map with a pin' })).not.toHaveJSProperty('naturalWidth', 0)
  await expect(getComments(page)).toHaveCount(3)
  await playVideoUntil(page, 0.1)
})

test('the printed page has the poster, map, hash, comments and a QR code, and no controls', async ({ page, server }) => {
  const report = await openFullReport(page, server)

  await page.emulateMedia({ media: 'print' })

  for (const name of ['A frame of the video', 'Map with a pin', 'QR code']) {
    await expect(page.getByRole('img', { name })).toBeVisible()
  }
  await expect(page.getByText(report.sha256)).toBeVisible()
  await expect(getComments(page)).toHaveCount(3)
  await expect(page.getByRole('button')).toHaveCount(0)
})

test('a report with a few comments prints on one sheet', async ({ page, server }) => {
  await openFullReport(page, server)

  const pdf = await page.pdf({ format: 'Letter' })

  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1)
})

test.describe('outside a secure context', () => {
  // Browsers trust loopback, so this origin is answered from the test server instead.
  const INSECURE_ORIGIN = 'http://sitereel.test'
  let published

  test.beforeEach(async ({ context, page, server }) => {
    await context.route(`${INSECURE_ORIGIN}/**`, async (route) => {
      const { statusCode, headers, rawPayload } = await server.app.inject(route.request().url())
      await route.fulfill({ status: statusCode, headers, body: rawPayload })
    })
    published = await createPublishedReport(server)
    await page.goto(published.report.shareUrl.replace(server.url, INSECURE_ORIGIN))
    expect(await page.evaluate(() => isSecureContext)).toBe(false)
  })

  test('Check a file works', async ({ page }) => {
    await checkFile(page, published.video)

    await expect(page.getByText('This file matches')).toBeVisible()
  })

  test('the hash can be copied', async ({ page }) => {
    await getButton(page, 'Copy SHA-256 hash').click()
    await getField(page, 'Comment').press('ControlOrMeta+V')

    await expect(getField(page, 'Comment')).toHaveValue(published.report.sha256)
  })
})
