import { randomUUID } from 'node:crypto'
import { fileURLToPath } from 'node:url'
import { Platform } from 'react-native'
import { createDeferred } from '../../src/utils/deferred.js'
import { createMuxer } from '../muxers.js'
import { File, Paths } from './fileSystem.js'

const FILE_EXTENSION = Platform.OS === 'ios' ? 'mov' : 'mp4'

/** One call of recordAsync. No footage exists until `advance` writes it. */
export function createCameraRecording (options, { muxerBehavior, bitsPerSecond, onProgress }) {
  const { uri } = new File(Paths.cache, 'Camera', `${randomUUID()}.${FILE_EXTENSION}`)
  const muxer = createMuxer(muxerBehavior, fileURLToPath(uri), { bytesPerSecond: bitsPerSecond / 8 })
  const result = createDeferred()
  const recording = { options, promise: result.promise, isActive: true, durationS: 0, video: null, advance, end }

  function advance (seconds) {
    const { durationS, fileSizeBytes } = muxer.advance(seconds)
    recording.durationS = durationS
    if (durationS >= options.maxDuration) end('resolve')
    else onProgress({ duration: durationS, fileSize: fileSizeBytes })
  }

  /** `outcome` is 'resolve', 'reject' or 'hang'. The last two leave the file as it is, without reporting its URI. */
  function end (outcome) {
    if (!recording.isActive) return
    recording.isActive = false
    if (outcome === 'reject') result.resolve(Promise.reject(new Error('An error occurred while recording a video')))
    if (outcome === 'resolve') {
      recording.video = muxer.finish()
      result.resolve({ uri })
    }
  }

  return recording
}
