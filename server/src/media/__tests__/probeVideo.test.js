import assert from 'node:assert/strict'
import { test } from 'node:test'
import { generateVideo } from '../../../test-support/media.js'
import { createBufferSource, createFailingSource } from '../../../test-support/mediaInspection.js'
import { PLAYABLE_DURATION_S, TRUNCATED_VIDEOS } from '../../../test-support/mediaTruncation.js'
import { probeVideo } from '../probeVideo.js'

const INDEX_FIRST = { outputArguments: ['-movflags', 'faststart'] }

const probeBytes = (bytes) => probeVideo(createBufferSource(bytes))

test('probeVideo describes an H.264 recording', async () => {
  const video = await generateVideo({ durationS: 2 })

  const probe = await probeBytes(video)

  assert.deepEqual(probe, {
    container: 'mp4',
    durationS: 2,
    width: 160,
    height: 90,
    isHdr: false,
    videoTrackId: 1,
    audioTrackId: 2,
    needsRendition: false
  })
})

test('probeVideo recognises a QuickTime file', async () => {
  const probe = await probeBytes(await generateVideo({ container: 'mov' }))

  assert.equal(probe.container, 'mov')
})

test('probeVideo gives the upright size of a rotated video', async () => {
  const { width, height } = await probeBytes(await generateVideo({ width: 90, height: 160, rotation: 90 }))

  assert.deepEqual({ width, height }, { width: 90, height: 160 })
})

for (const [description, options, expected] of [
  ['H.264 in QuickTime', { container: 'mov' }, false],
  ['H.264 without audio', { audioCodec: null }, false],
  ['H.264 with Opus', { audioCodec: 'libopus' }, false],
  ['H.264 with a metadata track', { container: 'mov', outputArguments: ['-timecode', '00:00:00:00'] }, false],
  ['HEVC', { codec: 'hevc' }, true],
  ['10-bit H.264', { outputArguments: ['-pix_fmt', 'yuv420p10le'] }, true],
  ['4:4:4 H.264', { outputArguments: ['-pix_fmt', 'yuv444p'] }, true],
  ['8-bit HDR H.264', { isHdr: true, outputArguments: ['-pix_fmt', 'yuv420p'] }, true],
  ['H.264 with PCM audio', { container: 'mov', audioCodec: 'pcm_s16le' }, true],
  ['two video tracks', { outputArguments: ['-map', '0', '-map', '0'] }, true]
]) {
  test(`needsRendition is ${expected} for ${description}`, async () => {
    const probe = await probeBytes(await generateVideo(options))

    assert.equal(probe.needsRendition, expected)
  })
}

for (const { description, generate } of TRUNCATED_VIDEOS) {
  test(`probeVideo gives the playable duration of ${description}`, async () => {
    const probe = await probeBytes(await generate())

    assert.equal(Math.round(probe.durationS), PLAYABLE_DURATION_S)
  })
}

const truncateAtBox = (video, type) => video.subarray(0, video.indexOf(type) + type.length)

for (const [description, generate] of [
  ['text', () => Buffer.from('#EXTM3U\n#EXTINF:1\nvideo.ts\n')],
  ['a single byte', () => Buffer.from([0])],
  ['zeros', () => Buffer.alloc(100_000)],
  ['an audio file', () => generateVideo({ outputArguments: ['-vn'] })],
  ['a recording without an index', async () => truncateAtBox(await generateVideo(), 'moov')],
  ['an index without samples', async () => truncateAtBox(await generateVideo(INDEX_FIRST), 'mdat')]
]) {
  test(`probeVideo rejects ${description} with unsupported_video`, async () => {
    await assert.rejects(probeBytes(await generate()), { code: 'unsupported_video' })
  })
}

test('probeVideo rethrows a storage fault instead of unsupported_video', async () => {
  const error = new Error('the store is down')
  const source = createFailingSource(await generateVideo(), { failureOffset: 1000, error })

  await assert.rejects(probeVideo(source), error)
})

test('probeVideo reads less than a tenth of a large file', async (context) => {
  const source = createBufferSource(await generateVideo({ bitrateKbps: 24_000 }))
  const { mock } = context.mock.method(source, 'createReadStream')

  await probeVideo(source)

  const readBytes = mock.calls.reduce((sum, { arguments: [{ start, end }] }) => sum + end - start + 1, 0)
  assert.ok(readBytes < source.sizeBytes / 10, `read ${readBytes} of ${source.sizeBytes} bytes`)
})
