import { expect } from '@playwright/test'
import { createPublishedReport } from '../../server/test-support/reports.js'
import { getButton, getField } from '../support/app.js'

export const getVideo = (page) => page.locator('video')
export const getComments = (page) => page.getByRole('region', { name: 'Comments' }).getByRole('listitem')
export const getCurrentTimeS = (page) => getVideo(page).evaluate((video) => video.currentTime)

/** Publishes a report and opens its page. Resolves to `{ client, report, video }`. */
export async function openPublishedReport (page, server, options) {
  const published = await createPublishedReport(server, options)
  await page.goto(published.report.shareUrl)
  return published
}

export async function submitComment (page, { authorName = 'Tom Reeve', body = 'Is the batten sound?' } = {}) {
  await getField(page, 'Your name').fill(authorName)
  await getField(page, 'Comment').fill(body)
  await getButton(page, 'Post comment').click()
}

export async function checkFile (page, buffer, name = 'mill-lane.mp4') {
  const fileChooserPromise = page.waitForEvent('filechooser')
  await getButton(page, 'Check a file').click()
  await (await fileChooserPromise).setFiles({ name, mimeType: 'video/mp4', buffer })
}

export function seekVideo (page, timeS) {
  return getVideo(page).evaluate((video, timeS) => new Promise((resolve) => {
    video.addEventListener('seeked', () => resolve(), { once: true })
    video.currentTime = timeS
  }), timeS)
}

export async function playVideoUntil (page, timeS) {
  await getVideo(page).evaluate((video) => video.play())
  await expect.poll(() => getCurrentTimeS(page), { intervals: [100] }).toBeGreaterThanOrEqual(timeS)
}

/** Plays until a frame is presented, and resolves to it as a PNG. An unsupported codec plays sound but no frame. */
export async function captureDecodedFrame (page) {
  const dataUrl = await getVideo(page).evaluate(async (video) => {
    await Promise.all([new Promise((resolve) => video.requestVideoFrameCallback(resolve)), video.play()])
    const canvas = Object.assign(document.createElement('canvas'), { width: video.videoWidth, height: video.videoHeight })
    canvas.getContext('2d').drawImage(video, 0, 0)
    return canvas.toDataURL()
  })
  return Buffer.from(dataUrl.split(',')[1], 'base64')
}

/** Returns an array that receives each request that `page` makes from now on. */
export function recordRequests (page) {
  const requests = []
  page.on('request', (request) => requests.push(request))
  return requests
}
