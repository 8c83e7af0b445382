import { ApiError } from '@sitereel/contract'
import { CustomSource, Input, MP4, QTFF } from 'mediabunny'

// The Baseline, Main and High profiles of H.264 are 8-bit 4:2:0.
const BROWSER_VIDEO_CODEC_PATTERN = /^avc1\.(42|4d|64)/i
const BROWSER_AUDIO_CODECS = ['aac', 'opus']
const DURATION_TOLERANCE_S = 2

async function isPlayableInBrowsers (input, videoTrack, audioTrack) {
  // Browsers disagree on which of several video tracks to play.
  if ((await input.getVideoTracks()).length > 1) return false
  if (await videoTrack.hasHighDynamicRange()) return false
  if (audioTrack && !BROWSER_AUDIO_CODECS.includes(await audioTrack.getCodec())) return false
  return BROWSER_VIDEO_CODEC_PATTERN.test(await videoTrack.getCodecParameterString())
}

/** The index of a truncated file lists frames that the file lacks, so players would show a wrong duration. */
async function isTruncated (videoTrack, storedDurationS) {
  const indexedDurationS = await videoTrack.getDurationFromMetadata() ?? 0
  return indexedDurationS > storedDurationS + DURATION_TOLERANCE_S
}

async function describeInput (input) {
  const videoTrack = await input.getPrimaryVideoTrack()
  if (!videoTrack) throw new Error('it has no video track')
  const durationS = await videoTrack.computeDurationOrNull()
  if (durationS === null) throw new Error('its video track has no frame')
  const audioTrack = await input.getPrimaryAudioTrack()
  const isPlayable = await isPlayableInBrowsers(input, videoTrack, audioTrack)
  return {
    container: await input.getFormat() === QTFF ? 'mov' : 'mp4',
    durationS,
    width: await videoTrack.getDisplayWidth(),
    height: await videoTrack.getDisplayHeight(),
    isHdr: await videoTrack.hasHighDynamicRange(),
    videoTrackId: videoTrack.id,
    audioTrackId: audioTrack?.id ?? null,
    needsRendition: !isPlayable || await isTruncated(videoTrack, durationS)
  }
}

/**
 * Describes the MP4 or QuickTime file in `source`, which is `{ sizeBytes, createReadStream({ start, end }) }`.
 * Reads its index only. `width` and `height` are the upright size.
 */
export async function probeVideo (source) {
  let readError = null

  async function readRange (start, endExclusive) {
    try {
      return Buffer.concat(await source.createReadStream({ start, end: endExclusive - 1 }).toArray())
    } catch (error) {
      readError = error
      throw error
    }
  }

  const input = new Input({
    formats: [MP4, QTFF],
    source: new CustomSource({
      getSize: () => source.sizeBytes,
      read: readRange,
      // Each read decrypts a whole segment, so neighbouring box headers are read together.
      prefetchProfile: 'fileSystem',
      handleUnhandledError: (error) => { readError = error }
    })
  })
  try {
    return await describeInput(input)
  } catch (error) {
    // The app retries a storage fault, whereas unsupported_video fails the report.
    if (readError) throw readError
    throw new ApiError('unsupported_video', `the file is not an MP4 or QuickTime video: ${error.message}`, { cause: error })
  } finally {
    input.dispose()
  }
}
