import { generateVideo } from '../../server/test-support/media.js'
import { createPublishedReport, getReport } from '../../server/test-support/reports.js'
import { expect, test } from '../support/fixtures.js'
import {
  getComments, getVideo, openPublishedReport, playVideoUntil, recordRequests, seekVideo, submitComment
} from './reportPage.js'

const getFirstViewedAt = async ({ client, report }) => (await getReport(client, report.id)).firstViewedAt
const generateLongVideo = () => generateVideo({ durationS: 90, frameRate: 2, audioCodec: null })

test('3 seconds of playback count as a view', async ({ page, server }) => {
  const published = await openPublishedReport(page, server, { video: await generateLongVideo() })

  await playVideoUntil(page, 3)
  await getVideo(page).evaluate((video) => video.pause())

  await expect.poll(() => getFirstViewedAt(published)).not.toBeNull()
})

test('the end of a shorter video counts as a view', async ({ page, server }) => {
  const published = await openPublishedReport(page, server)

  await playVideoUntil(page, 1)

  await expect.poll(() => getFirstViewedAt(published)).not.toBeNull()
})

test('opening the page and seeking to the end is not a view', async ({ page, server }) => {
  const requests = recordRequests(page)
  await openPublishedReport(page, server, { video: await generateLongVideo() })

  await seekVideo(page, 90)
  await page.reload()

  expect(requests.filter((request) => request.method() === 'POST')).toEqual([])
})

test('the sender\'s view does not count, even after posting a comment', async ({ page, server }) => {
  const published = await createPublishedReport(server)
  await page.goto(`${published.report.shareUrl}?viewer=sender`)
  await submitComment(page)
  await expect(getComments(page)).toHaveCount(1)

  await Promise.all([page.waitForResponse(/\/views/), playVideoUntil(page, 1)])

  expect(await getFirstViewedAt(published)).toBeNull()
})

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false })

  test('posting a comment returns the sender to the sender\'s view', async ({ page, server }) => {
    const { report } = await createPublishedReport(server)
    await page.goto(`${report.shareUrl}?viewer=sender`)

    await submitComment(page)

    await expect(page).toHaveURL(`${report.shareUrl}?viewer=sender#comments`)
  })
})
