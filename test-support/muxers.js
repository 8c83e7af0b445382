import { randomBytes } from 'node:crypto'
import { closeSync, constants, mkdirSync, openSync, writeFileSync, writeSync } from 'node:fs'
import { dirname } from 'node:path'

/** The offset of the first sample in an Android recording: `ftyp`, the space reserved for `moov`, the `mdat` header. */
export const HEADER_BYTES = 400_052
const MOOV_BYTES = 20_000
const MIN_EXTENSION_BYTES = 500_000
const BOX_HEADER_BYTES = 8
const FRAGMENT_DURATION_S = 10

// Each behaviour takes `write(bytes, offset)` and returns the function that writes one batch of samples.
// `offset` is the position of `samples` in the finished file.
const SAMPLE_WRITER_FACTORIES = {
  /** Android while `moov` fits its reserved space: every batch rewrites the header. */
  headerRewrite: (write) => ({ samples, offset }) => {
    write(randomBytes(MOOV_BYTES), 0)
    write(samples, offset)
  },

  /** Android later on: zeros extend the file ahead of the samples, `moov` follows them, and the stop truncates. */
  zeroPreExtension (write) {
    let mdatEnd = 0
    return ({ samples, offset }) => {
      const samplesEnd = offset + samples.length
      if (samplesEnd > mdatEnd) {
        mdatEnd = samplesEnd + Math.max(MIN_EXTENSION_BYTES, Math.round(samplesEnd / 5))
        write(randomBytes(MOOV_BYTES), mdatEnd)
        write(randomBytes(BOX_HEADER_BYTES), HEADER_BYTES - BOX_HEADER_BYTES)
      }
      write(samples, offset)
    }
  },

  /** iOS: the box header of each 10 s fragment is blank until the fragment ends. */
  fragmentRewrite (write) {
    let fragment = null
    return ({ samples, offset, startS }) => {
      write(samples, offset)
      if (fragment && startS < fragment.startS + FRAGMENT_DURATION_S) return
      if (fragment) write(fragment.boxHeader, fragment.offset)
      fragment = { startS, offset, boxHeader: samples.subarray(0, BOX_HEADER_BYTES) }
      write(Buffer.alloc(BOX_HEADER_BYTES), offset)
    }
  },

  /** The stop inserts the header at the front, which moves every sample. */
  completeShift: (write) => ({ samples, offset }) => write(samples, offset - HEADER_BYTES),

  /** The file does not exist before the stop. */
  lateFile: () => () => {}
}

export const MUXER_BEHAVIORS = Object.keys(SAMPLE_WRITER_FACTORIES)

function writeAtOffset (filePath, bytes, offset) {
  const descriptor = openSync(filePath, constants.O_WRONLY | constants.O_CREAT)
  writeSync(descriptor, bytes, 0, bytes.length, offset)
  closeSync(descriptor)
}

/**
 * Grows the file at `filePath` as a phone's muxer does. The finished file is `video`, or random bytes without it.
 * `advance(seconds)` returns the camera's progress event, and `finish()` the bytes of the finished file.
 */
export function createMuxer (behavior, filePath, { bytesPerSecond = 250_000, video } = {}) {
  mkdirSync(dirname(filePath), { recursive: true })
  const writeSamples = SAMPLE_WRITER_FACTORIES[behavior]((bytes, offset) => writeAtOffset(filePath, bytes, offset))
  const batches = []
  let durationS = 0
  let sampleBytes = 0

  function advance (seconds) {
    const offset = HEADER_BYTES + sampleBytes
    const length = Math.floor(seconds * bytesPerSecond)
    const samples = video?.subarray(offset, offset + length) ?? randomBytes(length)
    writeSamples({ samples, offset, startS: durationS })
    batches.push(samples)
    durationS += seconds
    sampleBytes += samples.length
    return { durationS, fileSizeBytes: sampleBytes }
  }

  function finish () {
    const bytes = video ?? Buffer.concat([randomBytes(HEADER_BYTES), ...batches, randomBytes(MOOV_BYTES)])
    writeFileSync(filePath, bytes)
    return bytes
  }

  return { advance, finish }
}
