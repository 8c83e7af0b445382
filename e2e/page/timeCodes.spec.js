import { generateVideo } from '../../server/test-support/media.js'
import { postComment } from '../../server/test-support/pages.js'
import { getButton, getField } from '../support/app.js'
import { expect, test } from '../support/fixtures.js'
import {
  getComments, getCurrentTimeS, getVideo, openPublishedReport, playVideoUntil, seekVideo, submitComment
} from './reportPage.js'

let report

test.beforeEach(async ({ page, server }) => {
  const video = await generateVideo({ durationS: 90, frameRate: 2, audioCodec: null })
  report = (await openPublishedReport(page, server, { video })).report
})

const getTimeCodeLink = (page) => getComments(page).getByRole('link')

async function clickPostedTimeCode (page, server, videoTimeS) {
  await postComment(server, report, { videoTimeS })
  await page.reload()
  await getTimeCodeLink(page).click()
}

test('posting a comment does not interrupt the video', async ({ page }) => {
  await playVideoUntil(page, 0.1)

  await submitComment(page)

  await expect(getComments(page)).toHaveCount(1)
  await expect(getVideo(page)).toHaveJSProperty('paused', false)
})

test('a comment links to the moment at which the video is paused', async ({ page }) => {
  await seekVideo(page, 72.6)

  await submitComment(page)

  await expect(getTimeCodeLink(page)).toHaveText('1:12')
})

test('a comment typed during playback links to the moment at which typing began', async ({ page }) => {
  await seekVideo(page, 42)
  await getField(page, 'Your name').fill('Tom Reeve')
  await getField(page, 'Comment').fill('What is that?')
  await playVideoUntil(page, 43.5)

  await getButton(page, 'Post comment').click()

  await expect(getTimeCodeLink(page)).toHaveText('0:42')
})

test('a comment has no time code when "Link to this moment" is unchecked', async ({ page }) => {
  await seekVideo(page, 42)
  await page.getByRole('checkbox', { name: 'Link to this moment' }).uncheck()

  await submitComment(page)

  await expect(getComments(page)).toHaveCount(1)
  await expect(getTimeCodeLink(page)).toHaveCount(0)
})

test('a time code plays the video from that moment', async ({ page, server }) => {
  await clickPostedTimeCode(page, server, 42)

  await expect.poll(() => getCurrentTimeS(page)).toBeGreaterThan(42)
  expect(await getVideo(page).evaluate((video) => video.played.start(0))).toBeCloseTo(42)
  await expect(getVideo(page)).toBeInViewport()
})

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false })

  test('a time code opens the video at that moment', async ({ page, server }) => {
    await clickPostedTimeCode(page, server, 42)

    await expect(getVideo(page)).toHaveJSProperty('currentTime', 42)
  })
})
