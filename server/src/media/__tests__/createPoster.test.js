import assert from 'node:assert/strict'
import { test } from 'node:test'
import sharp from 'sharp'
import { generateVideo } from '../../../test-support/media.js'
import { assertGeneratedPicture, createBufferSource } from '../../../test-support/mediaInspection.js'
import { createPoster } from '../createPoster.js'
import { probeVideo } from '../probeVideo.js'

async function generatePoster (videoOptions) {
  const source = createBufferSource(await generateVideo(videoOptions))
  return createPoster(source, await probeVideo(source))
}

test('the poster of a portrait 1080p video is a 720x1280 JPEG', async () => {
  const poster = await generatePoster({ width: 1080, height: 1920, rotation: 90, durationS: 0.2 })

  const { format, width, height } = await sharp(poster).metadata()
  assert.deepEqual({ format, width, height }, { format: 'jpeg', width: 720, height: 1280 })
})

test('the poster of a small video is not enlarged', async () => {
  const poster = await generatePoster({ width: 160, height: 90 })

  assert.equal((await sharp(poster).metadata()).width, 160)
})

test('a video of a single frame has a poster', async () => {
  const poster = await generatePoster({ durationS: 0.1, frameRate: 10 })

  await assertGeneratedPicture(poster)
})
