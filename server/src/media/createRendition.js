import { Conversion, Input, MP4, Mp4OutputFormat, Output, ReadableStreamSource, StreamTarget } from 'mediabunny'
import { runFfmpeg } from './runFfmpeg.js'
import { createSegmentWriter } from './segmentWriter.js'
import { getVideoFilterChain } from './videoFilters.js'

const RENDITION_PICTURE = { maxLongSide: 1920, maxShortSide: 1080, colorMatrix: 'bt709', colorRange: 'limited' }
const TIMEOUT_MS = 60 * 60 * 1000

const VIDEO_ARGUMENTS = [
  '-c:v', 'libx264', '-preset', 'veryfast', '-crf', '22', '-maxrate', '8M', '-bufsize', '16M', '-pix_fmt', 'yuv420p',
  '-color_primaries', 'bt709', '-color_trc', 'bt709', '-colorspace', 'bt709', '-color_range', 'tv', '-fpsmax', '60',
  // A seek decodes from the previous key frame.
  '-force_key_frames', 'expr:gte(t,n_forced*2)',
  // Fragmented MP4 has no edit list to cancel the delay of B-frames, which would put the picture behind the sound.
  '-bf', '0'
]
const CONTAINER_ARGUMENTS = [
  '-map_metadata', '-1', '-map_chapters', '-1', '-f', 'mp4', '-movflags', 'empty_moov+frag_keyframe+default_base_moof'
]

/**
 * A microphone can fail during a recording. Silence fills those gaps,
 * because the remuxer reads a pipe and cannot search ahead for the next audio packet.
 */
function getAudioArguments ({ audioTrackId, durationS }) {
  if (audioTrackId === null) return []
  return [
    '-map', `1:i:${audioTrackId}`, '-af', `aresample=48000:async=1:first_pts=0,apad=whole_dur=${durationS.toFixed(3)}`,
    '-c:a', 'aac', '-b:a', '128k', '-ac', '2'
  ]
}

/** FFmpeg can write only fragmented MP4 to a pipe, and browsers read all of its fragments before they play. */
async function remuxToOrdinaryMp4 (fragmentedStream, writable) {
  const input = new Input({ formats: [MP4], source: new ReadableStreamSource(ReadableStream.from(fragmentedStream)) })
  const output = new Output({ format: new Mp4OutputFormat({ fastStart: false }), target: new StreamTarget(writable) })
  try {
    const conversion = await Conversion.init({ input, output, copy: { mode: 'forced', shiftTolerance: Infinity } })
    await conversion.execute()
  } finally {
    input.dispose()
  }
}

/**
 * Transcodes `source` to an upright SDR H.264 MP4 of at most 1080p and 60 fps, in constant memory.
 * `segmentOptions` is `{ segmentSizeBytes, writeSegment(index, bytes) }`.
 */
export async function createRendition (source, probe, segmentOptions) {
  await runFfmpeg(source, {
    getArguments: (sourceArguments) => [
      // The audio comes from a second input, because FFmpeg pads a track only once its whole input has ended.
      ...sourceArguments, ...sourceArguments,
      '-map', `0:i:${probe.videoTrackId}`, '-vf', getVideoFilterChain(probe, RENDITION_PICTURE), ...VIDEO_ARGUMENTS,
      ...getAudioArguments(probe),
      ...CONTAINER_ARGUMENTS
    ],
    timeoutMs: TIMEOUT_MS,
    readOutput: (stdout) => remuxToOrdinaryMp4(stdout, createSegmentWriter(segmentOptions))
  })
}
