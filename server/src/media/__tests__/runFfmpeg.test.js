import assert from 'node:assert/strict'
import { PassThrough } from 'node:stream'
import { buffer } from 'node:stream/consumers'
import { test } from 'node:test'
import { generateVideo } from '../../../test-support/media.js'
import { createBufferSource, createFailingSource } from '../../../test-support/mediaInspection.js'
import { runFfmpeg } from '../runFfmpeg.js'

const COPY_OPTIONS = {
  getArguments: (sourceArguments) => [...sourceArguments, '-c', 'copy', '-f', 'nut'],
  timeoutMs: 60_000,
  readOutput: buffer
}

test('a read that fails halfway rejects instead of giving a short output', async () => {
  const video = await generateVideo({ durationS: 4, outputArguments: ['-movflags', 'faststart'] })
  const error = new Error('the object is altered')
  const source = createFailingSource(video, { failureOffset: Math.floor(video.length / 2), error })

  await assert.rejects(runFfmpeg(source, COPY_OPTIONS), error)
})

test('FFmpeg is killed after timeoutMs', async () => {
  const stalledSource = { sizeBytes: 1000, createReadStream: () => new PassThrough() }

  await assert.rejects(runFfmpeg(stalledSource, { ...COPY_OPTIONS, timeoutMs: 200 }), /timed out after 200 ms/)
})

test('FFmpeg reads no container other than MP4 and QuickTime', async () => {
  const matroskaVideo = await generateVideo({ outputArguments: ['-f', 'matroska'] })

  await assert.rejects(runFfmpeg(createBufferSource(matroskaVideo), COPY_OPTIONS), /moov atom not found/)
})
