import { buffer } from 'node:stream/consumers'
import { runFfmpeg } from './runFfmpeg.js'
import { getVideoFilterChain } from './videoFilters.js'

const JPEG_PICTURE = { maxLongSide: 1280, maxShortSide: 720, colorMatrix: 'bt601', colorRange: 'full' }
const TIMEOUT_MS = 30_000

// A camera's exposure can still be settling in the first frames.
const POSTER_TIME_S = 1.5

/** Returns an upright JPEG of the last key frame before POSTER_TIME_S, so that only one frame is decoded. */
export async function createPoster (source, probe) {
  const seekTimeS = Math.min(POSTER_TIME_S, probe.durationS / 2)
  const poster = await runFfmpeg(source, {
    getArguments: (sourceArguments) => [
      '-threads', '1', '-noaccurate_seek', '-ss', seekTimeS.toFixed(3), ...sourceArguments,
      '-map', `0:i:${probe.videoTrackId}`, '-frames:v', '1', '-fps_mode', 'passthrough',
      '-vf', getVideoFilterChain(probe, JPEG_PICTURE), '-pix_fmt', 'yuvj420p', '-q:v', '4', '-f', 'mjpeg'
    ],
    timeoutMs: TIMEOUT_MS,
    readOutput: buffer
  })
  if (poster.length === 0) throw new Error(`ffmpeg decoded no frame of track ${probe.videoTrackId}`)
  return poster
}
