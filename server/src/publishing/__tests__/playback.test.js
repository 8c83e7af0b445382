import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { generateVideo } from '../../../test-support/media.js'
import { assertGeneratedPicture, decodeFrame, listStreams } from '../../../test-support/mediaInspection.js'
import { PLAYABLE_DURATION_S, TRUNCATED_VIDEOS } from '../../../test-support/mediaTruncation.js'
import { createPublishedReport } from '../../../test-support/reports.js'
import { startTestServer } from '../../../test-support/testServer.js'

const BROWSER_VIDEO = 'h264 yuv420p bt709'
const METADATA_TRACK = { container: 'mov', outputArguments: ['-timecode', '00:00:00:00'] }
// FFmpeg would choose the larger track by default.
const LARGER_SECOND_TRACK = {
  outputArguments: ['-map', '0', '-map', '0', '-map', '1', '-filter:v:1', 'negate,scale=320:180']
}

const server = await startTestServer()
after(() => server.close())

async function downloadFile (report, routeName) {
  return (await server.client.get(`${report.shareUrl}/${routeName}`)).body
}

async function describeStreams (video) {
  const streams = await listStreams(video)
  return streams.map((stream) => [stream.codec_name, stream.pix_fmt, stream.color_transfer].filter(Boolean).join(' '))
}

for (const { description, options, expectedStreams = [BROWSER_VIDEO, 'aac'] } of [
  { description: 'HEVC', options: { codec: 'hevc' } },
  { description: '10-bit HDR', options: { codec: 'hevc', isHdr: true } },
  { description: 'a metadata track', options: { codec: 'hevc', ...METADATA_TRACK } },
  { description: 'two video tracks', options: { codec: 'hevc', ...LARGER_SECOND_TRACK } },
  { description: 'PCM audio', options: { container: 'mov', audioCodec: 'pcm_s16le' } },
  { description: 'no audio', options: { codec: 'hevc', audioCodec: null }, expectedStreams: [BROWSER_VIDEO] }
]) {
  test(`a video with ${description} plays as a moving H.264 picture in natural colour`, async () => {
    const { report } = await createPublishedReport(server, { video: await generateVideo(options) })

    const playbackFile = await downloadFile(report, 'video')

    const [firstFrame, laterFrame] = await Promise.all([decodeFrame(playbackFile), decodeFrame(playbackFile, 0.8)])
    assert.deepEqual(await describeStreams(playbackFile), expectedStreams)
    assert.ok(!laterFrame.equals(firstFrame))
    await assertGeneratedPicture(laterFrame)
    await assertGeneratedPicture(await downloadFile(report, 'poster'))
  })
}

for (const codec of ['h264', 'hevc']) {
  for (const rotation of [90, 180, 270]) {
    test(`the video and the poster of ${codec} rotated by ${rotation} degrees are upright`, async () => {
      const video = await generateVideo({ codec, rotation, width: 90, height: 160 })

      const { report } = await createPublishedReport(server, { video })

      await assertGeneratedPicture(await decodeFrame(await downloadFile(report, 'video')))
      await assertGeneratedPicture(await downloadFile(report, 'poster'))
    })
  }
}

for (const { description, generate } of TRUNCATED_VIDEOS) {
  test(`${description} publishes as far as it plays`, async () => {
    const { report } = await createPublishedReport(server, { video: await generate() })

    const playbackFile = await downloadFile(report, 'video')

    const [videoStream] = await listStreams(playbackFile)
    assert.equal(Math.round(videoStream.duration), PLAYABLE_DURATION_S)
    await assertGeneratedPicture(await decodeFrame(playbackFile, PLAYABLE_DURATION_S - 0.5))
    await assertGeneratedPicture(await downloadFile(report, 'poster'))
  })
}
