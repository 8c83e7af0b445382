import { execFile } from 'node:child_process'
import { mkdtemp, readFile, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { promisify } from 'node:util'

export const execFileAsync = promisify(execFile)

/** The RGB colours of the top and bottom halves of a generated video when it is upright. */
export const TOP_COLOR = [70, 130, 180]
export const BOTTOM_COLOR = [170, 80, 50]

const ENCODER_ARGUMENTS_BY_CODEC = {
  h264: ['-c:v', 'libx264', '-preset', 'ultrafast'],
  hevc: ['-c:v', 'libx265', '-preset', 'ultrafast', '-tag:v', 'hvc1', '-x265-params', 'log-level=error']
}
const INVERSE_FILTER_BY_ROTATION = { 0: 'null', 90: 'transpose=cclock', 180: 'hflip,vflip', 270: 'transpose=clock' }
const SDR_FORMAT = { primaries: 'bt709', transfer: 'bt709', matrix: 'bt709', pixelFormat: 'yuv420p' }
const HDR_FORMAT = { primaries: 'bt2020', transfer: 'arib-std-b67', matrix: 'bt2020nc', pixelFormat: 'yuv420p10le' }

export async function withTemporaryPath (fileName, usePath) {
  const directory = await mkdtemp(path.join(tmpdir(), 'sitereel-media-'))
  try {
    return await usePath(path.join(directory, fileName))
  } finally {
    await rm(directory, { recursive: true })
  }
}

function getPictureFilter ({ width, height, frameRate, rotation }, { primaries, transfer, matrix, pixelFormat }) {
  const getColorSource = (color, size) => `color=0x${Buffer.from(color).toString('hex')}:${size}:${frameRate},format=gbrp`
  return [
    `${getColorSource(TOP_COLOR, `${width}x${height}`)}[top]`,
    `${getColorSource(BOTTOM_COLOR, `${width}x${height}`)}[bottom]`,
    `${getColorSource([255, 255, 255], '16x16')}[marker]`,
    '[top][bottom]overlay=y=H/2:format=gbrp[background]',
    `[background][marker]overlay=x='mod(t*W/2,W)':y=(H-h)/2:format=gbrp,${INVERSE_FILTER_BY_ROTATION[rotation]},` +
      `zscale=pin=bt709:tin=bt709:p=${primaries}:t=${transfer}:m=${matrix}:r=tv:npl=203,format=${pixelFormat}`
  ].join(';')
}

/** Filler data reaches the bitrate without the cost of encoding a complex picture. */
function getBitrateArguments (bitrateKbps) {
  const bitrate = `${bitrateKbps}k`
  return ['-b:v', bitrate, '-maxrate', bitrate, '-bufsize', `${bitrateKbps / 10}k`, '-x264-params', 'filler=1']
}

/** Writes the first track's display matrix, for which FFmpeg 5 and FFmpeg 7 share no option. */
function writeRotation (video, rotation) {
  const matrixOffset = video.indexOf('tkhd') + 44
  const radians = rotation * Math.PI / 180
  const [cosine, sine] = [Math.cos(radians), Math.sin(radians)].map((value) => Math.round(value) * 0x10000)
  for (const [index, value] of [cosine, sine, 0, -sine, cosine].entries()) {
    video.writeInt32BE(value, matrixOffset + index * 4)
  }
}

/**
 * Encodes a marker that moves over two coloured halves. `width` and `height` are the upright size.
 * With `rotation` (clockwise degrees), frames are stored rotated and the metadata restores them, as on a phone.
 */
export async function generateVideo ({
  durationS = 1, width = 160, height = 90, frameRate = 10, bitrateKbps, codec = 'h264', isHdr = false,
  audioCodec = 'aac', rotation = 0, container = 'mp4', outputArguments = []
} = {}) {
  const colorFormat = isHdr ? HDR_FORMAT : SDR_FORMAT
  const video = await withTemporaryPath(`video.${container}`, async (outputPath) => {
    await execFileAsync('ffmpeg', [
      '-loglevel', 'error',
      '-f', 'lavfi', '-i', getPictureFilter({ width, height, frameRate, rotation }, colorFormat),
      '-f', 'lavfi', '-i', 'sine=frequency=440:sample_rate=48000',
      '-t', String(durationS), '-g', String(frameRate), ...ENCODER_ARGUMENTS_BY_CODEC[codec],
      '-color_primaries', colorFormat.primaries, '-color_trc', colorFormat.transfer, '-colorspace', colorFormat.matrix,
      ...(bitrateKbps ? getBitrateArguments(bitrateKbps) : []),
      ...(audioCodec ? ['-c:a', audioCodec] : ['-an']),
      ...outputArguments, outputPath
    ])
    return readFile(outputPath)
  })
  if (rotation !== 0) writeRotation(video, rotation)
  return video
}
