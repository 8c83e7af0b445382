import { expect } from '@playwright/test'
import { milliseconds } from 'date-fns/milliseconds'
import sharp from 'sharp'
import { generateSceneVideo, getArtworkPath } from '../../dev/seed/sceneVideo.js'
import { generateVideo } from '../../server/test-support/media.js'
import { corruptStoredObject, createReportWithClockOffset, postComment } from '../../server/test-support/pages.js'
import { createPublishedReport, createReport } from '../../server/test-support/reports.js'
import { createAccount } from '../support/app.js'
import { checkFile, openPublishedReport, submitComment } from './reportPage.js'

const METADATA = { jobName: '14 Mill Lane – slipped slates', timeZone: 'Europe/London' }
const LOCATION = { lat: 53.80412, lng: -1.55231, accuracyM: 5 }

const COMMENTS = [
  { authorName: 'Tom Reeve', body: 'Is the batten under those slates still sound, or does it need replacing too?', videoTimeS: 2 },
  { authorName: 'Priya Shah', body: 'Flashing looks fine here. This is enough for me to open the claim.', videoTimeS: 4 },
  { authorName: 'Site Office', body: 'Repair booked for Thursday at 8:00.' }
]

export const UNUSUAL_COMMENTS = [
  { authorName: 'ليلى حداد', body: 'هل العارضة سليمة؟ شكرًا!', videoTimeS: 1 },
  { authorName: '山田 太郎', body: '木曜日に伺います。\nСпасибо 👍' },
  { authorName: '<b>Tom</b>', body: '<img src=x onerror=alert(1)> &amp; **bold** </textarea>' },
  { authorName: 'W'.repeat(80), body: `https://example.com/${'long'.repeat(30)}` }
]

const waitForText = (page, text) => expect(page.getByText(text)).toBeVisible()

export async function openFullReport (page, server) {
  const { client } = await createAccount(server)
  const logo = await sharp(getArtworkPath('logo')).resize(208).png().toBuffer()
  await client.put('/me/logo', logo, { headers: { 'content-type': 'image/png' } })
  const video = await generateSceneVideo('roof')
  const { report } = await createPublishedReport(server, { client, video, ...METADATA, ...LOCATION })
  for (const comment of COMMENTS) await postComment(server, report, comment)
  await page.goto(report.shareUrl)
  return report
}

/** For each state of the page, a function that opens it. */
export const OPENER_BY_PAGE_STATE = {
  report: openFullReport,

  'no-location-logo-or-comments': async (page, server) => {
    const { client } = await createAccount(server, { profile: { phone: null } })
    await openPublishedReport(page, server, { client, video: await generateSceneVideo('boiler') })
  },

  'portrait-with-warnings': async (page, server) => {
    const { client } = await createAccount(server)
    const video = await generateVideo({ width: 360, height: 640, rotation: 90 })
    const fields = { client, video, ...METADATA, ...LOCATION, isLocationMocked: true }
    await page.goto((await createReportWithClockOffset(server, -7200, fields)).shareUrl)
  },

  'long-text': async (page, server) => {
    const { client } = await createAccount(server, {
      profile: {
        name: 'Maximiliana Oluwaseun Featherstonehaugh-Okafor',
        email: 'maximiliana.featherstonehaugh-okafor@alder-finch-and-daughters.example.com',
        companyName: 'Alder, Finch & Daughters Heritage Roofing and Leadwork Contractors (Northern) Limited'
      }
    })
    const jobName = 'Flat 14b, The Old Corn Exchange, Mill Lane – slipped slates, cracked flashing and water damage above the north stairwell'
    const fields = { client, jobName, timeZone: 'Asia/Kathmandu', lat: -33.9, lng: -170.1 }
    const { report } = await createPublishedReport(server, fields)
    for (const comment of UNUSUAL_COMMENTS) await postComment(server, report, comment)
    await page.goto(report.shareUrl)
  },

  'file-checking': async (page, server) => {
    const { video } = await openPublishedReport(page, server)
    await page.route('**/hashWorker.js', (route) => route.fulfill({ contentType: 'text/javascript', body: '' }))
    await checkFile(page, video)
    await waitForText(page, 'Checking mill-lane.mp4…')
  },

  'file-match-and-invalid-comment': async (page, server) => {
    const { video } = await openPublishedReport(page, server)
    await checkFile(page, video)
    await waitForText(page, 'This file matches')
    await submitComment(page, { authorName: '' })
    await waitForText(page, 'Enter your name.')
  },

  'file-mismatch-and-offline-comment': async (page, server) => {
    await openPublishedReport(page, server)
    await checkFile(page, Buffer.from('another file'))
    await waitForText(page, 'This file doesn’t match')
    await page.route('**/comments', (route) => route.abort())
    await submitComment(page)
    await waitForText(page, 'Comment not posted')
  },

  'playback-and-file-errors': async (page, server) => {
    await page.route(/\/(video|hashWorker\.js)$/, (route) => route.abort())
    const { video } = await openPublishedReport(page, server)
    await waitForText(page, 'The video can’t be played')
    await checkFile(page, video)
    await waitForText(page, 'We couldn’t check mill-lane.mp4')
  },

  'on-its-way': async (page, server) => {
    const { client } = await createAccount(server)
    await page.goto((await createReport(client)).shareUrl)
  },

  expired: async (page, server) => {
    const { report } = await createPublishedReport(server)
    server.clock.advance(milliseconds({ days: 366 }))
    await page.goto(report.shareUrl)
  },

  'not-found': (page, server) => page.goto(`${server.url}/r/unknown`),

  'server-error': async (page, server) => {
    const { report } = await createPublishedReport(server)
    await corruptStoredObject(server, report, { kind: 'original', index: 0 })
    await page.goto(`${report.shareUrl}/original`)
  },

  'comment-server-error': async (page, server) => {
    // axe itself needs JavaScript, so only the page's script is blocked.
    await page.route('**/report.js', (route) => route.abort())
    await openPublishedReport(page, server)
    await server.database.schema.alterTable('comments').renameTo('unavailableComments').execute()
    await submitComment(page)
    await waitForText(page, 'Comment not posted')
  }
}
