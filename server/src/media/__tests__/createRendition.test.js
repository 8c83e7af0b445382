import assert from 'node:assert/strict'
import { test } from 'node:test'
import { generateVideo } from '../../../test-support/media.js'
import { createBufferSource, listStreams } from '../../../test-support/mediaInspection.js'
import { PLAYABLE_DURATION_S, TRUNCATED_VIDEOS } from '../../../test-support/mediaTruncation.js'
import { createRendition } from '../createRendition.js'
import { probeVideo } from '../probeVideo.js'

async function transcodeVideo (video, overrides) {
  const source = createBufferSource(video)
  const segments = []
  const writeSegment = (index, bytes) => { segments[index] = bytes }
  await createRendition(source, await probeVideo(source), { segmentSizeBytes: 4096, writeSegment, ...overrides })
  return Buffer.concat(segments)
}

test('a rendition is an ordinary MP4 without fragments', async () => {
  const rendition = await transcodeVideo(await generateVideo({ durationS: 5 }))

  assert.ok(rendition.includes('moov'))
  assert.ok(!rendition.includes('moof'))
})

test('a 4K portrait video is reduced to 1080x1920', async () => {
  const video = await generateVideo({ width: 2160, height: 3840, rotation: 90, durationS: 0.1 })

  const [{ width, height }] = await listStreams(await transcodeVideo(video))

  assert.deepEqual({ width, height }, { width: 1080, height: 1920 })
})

test('odd dimensions are rounded to even ones', async () => {
  const video = await generateVideo({ outputArguments: ['-s', '161x91', '-aspect', '161:91', '-pix_fmt', 'yuv444p'] })

  const [{ width, height }] = await listStreams(await transcodeVideo(video))

  assert.deepEqual({ width, height }, { width: 162, height: 92 })
})

for (const [frameRate, expectedFrameRate] of [[30, '30/1'], [240, '60/1']]) {
  test(`a video at ${frameRate} fps has a rendition at ${expectedFrameRate} fps`, async () => {
    const [videoStream] = await listStreams(await transcodeVideo(await generateVideo({ frameRate })))

    assert.equal(videoStream.r_frame_rate, expectedFrameRate)
  })
}

test('audio that ends early is padded to the end of the video', async () => {
  const video = await generateVideo({ durationS: 4, outputArguments: ['-af', 'atrim=end=1'] })

  const [, audioStream] = await listStreams(await transcodeVideo(video))

  assert.equal(Math.round(audioStream.duration), 4)
})

for (const { description, generate } of TRUNCATED_VIDEOS) {
  test(`${description} is transcoded as far as it plays`, async () => {
    const [videoStream] = await listStreams(await transcodeVideo(await generate()))

    assert.equal(Math.round(videoStream.duration), PLAYABLE_DURATION_S)
  })
}

test('createRendition rejects with the error of a failed segment write', async () => {
  const error = new Error('the store is full')
  const video = await generateVideo({ durationS: 10 })

  await assert.rejects(transcodeVideo(video, { writeSegment: () => Promise.reject(error) }), error)
})
