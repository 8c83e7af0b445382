import assert from 'node:assert/strict'
import { writeFile } from 'node:fs/promises'
import { Readable } from 'node:stream'
import sharp from 'sharp'
import { BOTTOM_COLOR, execFileAsync, TOP_COLOR, withTemporaryPath } from './media.js'

// Allows for lossy coding and tone mapping. HDR that is shown without tone mapping is off by about 30.
const COLOR_TOLERANCE = 12

export function createBufferSource (bytes) {
  return {
    sizeBytes: bytes.length,
    createReadStream: ({ start, end }) => Readable.from(bytes.subarray(start, end + 1))
  }
}

/** A source of `bytes` whose reads fail with `error` from `failureOffset` on. */
export function createFailingSource (bytes, { failureOffset, error }) {
  async function * readRange (start, end) {
    yield bytes.subarray(start, Math.min(end + 1, failureOffset))
    if (end >= failureOffset) throw error
  }
  return { sizeBytes: bytes.length, createReadStream: ({ start, end }) => Readable.from(readRange(start, end)) }
}

function runOnVideo (video, command, outputArguments) {
  return withTemporaryPath('video', async (videoPath) => {
    await writeFile(videoPath, video)
    const commandArguments = ['-loglevel', 'error', '-i', videoPath, ...outputArguments]
    return (await execFileAsync(command, commandArguments, { encoding: 'buffer' })).stdout
  })
}

/** ffprobe's description of each stream of `video`. */
export async function listStreams (video) {
  return JSON.parse(await runOnVideo(video, 'ffprobe', ['-show_streams', '-of', 'json'])).streams
}

/** The frame at `timeS` as a PNG. */
export function decodeFrame (video, timeS = 0) {
  return runOnVideo(video, 'ffmpeg', ['-ss', String(timeS), '-frames:v', '1', '-c:v', 'png', '-f', 'image2pipe', '-'])
}

/** `x` and `y` are fractions of the image's width and height. */
export async function assertPixelColor (image, { x, y }, expectedColor) {
  const { data, info } = await sharp(image).raw().toBuffer({ resolveWithObject: true })
  const offset = (Math.floor(y * info.height) * info.width + Math.floor(x * info.width)) * info.channels
  const color = [...data.subarray(offset, offset + expectedColor.length)]
  const isClose = color.every((value, channel) => Math.abs(value - expectedColor[channel]) <= COLOR_TOLERANCE)
  assert.ok(isClose, `pixel at ${x}, ${y} is ${color}, expected ${expectedColor}`)
}

/** Asserts that `image` shows the picture of generateVideo upright and in its own colours. */
export async function assertGeneratedPicture (image) {
  for (const x of [0.2, 0.8]) {
    await assertPixelColor(image, { x, y: 0.15 }, TOP_COLOR)
    await assertPixelColor(image, { x, y: 0.85 }, BOTTOM_COLOR)
  }
}
