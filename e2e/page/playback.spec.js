import sharp from 'sharp'
import { generateVideo } from '../../server/test-support/media.js'
import { assertGeneratedPicture } from '../../server/test-support/mediaInspection.js'
import { expect, test } from '../support/fixtures.js'
import { captureDecodedFrame, getVideo, openPublishedReport } from './reportPage.js'

const LANDSCAPE = { width: 320, height: 180 }
const PORTRAIT = { width: 180, height: 320 }

const VIDEO_OPTIONS_BY_DESCRIPTION = {
  'H.264': LANDSCAPE,
  'H.264 without audio': { ...LANDSCAPE, audioCodec: null },
  'upside-down H.264': { ...LANDSCAPE, rotation: 180 },
  'portrait H.264 in QuickTime': { ...PORTRAIT, rotation: 90, container: 'mov' },
  HEVC: { ...LANDSCAPE, codec: 'hevc' },
  'portrait 10-bit HDR HEVC': { ...PORTRAIT, codec: 'hevc', isHdr: true, rotation: 270 }
}

for (const [description, options] of Object.entries(VIDEO_OPTIONS_BY_DESCRIPTION)) {
  test(`${description} plays upright and in natural colour`, async ({ page, server }) => {
    await openPublishedReport(page, server, { video: await generateVideo(options) })

    const frame = await captureDecodedFrame(page)

    expect(await sharp(frame).metadata()).toMatchObject({ width: options.width, height: options.height })
    await assertGeneratedPicture(frame)
  })
}

test('a portrait video and the title fit on a phone\'s first screen', async ({ page, server }) => {
  await openPublishedReport(page, server, { video: await generateVideo(PORTRAIT) })

  await expect(getVideo(page)).toBeInViewport({ ratio: 1 })
  await expect(page.getByRole('heading', { level: 1 })).toBeInViewport()
})

test('the whole video is on the first screen of a phone in landscape', async ({ page, server }) => {
  await page.setViewportSize({ width: 844, height: 340 })

  await openPublishedReport(page, server, { jobName: '14 Mill Lane' })

  await expect(getVideo(page)).toBeInViewport({ ratio: 1 })
})
