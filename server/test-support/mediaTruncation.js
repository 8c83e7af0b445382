import { generateVideo } from './media.js'

const BOX_SIZE_BYTES = 4
const PREALLOCATED_BYTES = 500_000

/** Every truncated video below plays for this long. */
export const PLAYABLE_DURATION_S = 3

const findBoxOffset = (video, type) => video.lastIndexOf(type) - BOX_SIZE_BYTES

/** Sample data that the muxer wrote after its last index. */
function getUnindexedSamples (video) {
  const offset = findBoxOffset(video, 'mdat') + 8
  return video.subarray(offset, offset + 3000)
}

/** iOS writes movie fragments, and leaves the size of the open `mdat` at 0. */
async function generateIosVideo () {
  const video = await generateVideo({
    durationS: PLAYABLE_DURATION_S + 1, container: 'mov', outputArguments: ['-movflags', 'frag_keyframe']
  })
  const completeFragments = video.subarray(0, findBoxOffset(video, 'moof'))
  return Buffer.concat([completeFragments, Buffer.from('\0\0\0\x08wide\0\0\0\0mdat'), getUnindexedSamples(video)])
}

/** In its first minutes, Android rewrites an index at the start of the file once a second. */
async function generateEarlyAndroidVideo () {
  const video = await generateVideo({ durationS: PLAYABLE_DURATION_S, outputArguments: ['-movflags', 'faststart'] })
  return Buffer.concat([video, getUnindexedSamples(video)])
}

/** Later, Android extends `mdat` ahead of the samples and writes the index after that gap. */
async function generateLateAndroidVideo () {
  const video = await generateVideo({ durationS: PLAYABLE_DURATION_S })
  const [mdatOffset, moovOffset] = [findBoxOffset(video, 'mdat'), findBoxOffset(video, 'moov')]
  const gap = Buffer.concat([getUnindexedSamples(video)], PREALLOCATED_BYTES)
  video.writeUInt32BE(moovOffset - mdatOffset + gap.length, mdatOffset)
  return Buffer.concat([video.subarray(0, moovOffset), gap, video.subarray(moovOffset)])
}

/** After a power loss, the index can list samples that never reached the storage. */
async function generateVideoWithLostTail () {
  const video = await generateVideo({
    durationS: 2 * PLAYABLE_DURATION_S, bitrateKbps: 500, outputArguments: ['-movflags', 'faststart']
  })
  return video.subarray(0, Math.floor(video.length / 2))
}

/** The shapes of file that an interrupted recording leaves. */
export const TRUNCATED_VIDEOS = [
  { description: 'an iOS recording killed inside a fragment', generate: generateIosVideo },
  { description: 'an Android recording killed with its index at the start', generate: generateEarlyAndroidVideo },
  { description: 'an Android recording killed with its index after a gap', generate: generateLateAndroidVideo },
  { description: 'a recording whose index lists lost samples', generate: generateVideoWithLostTail }
]
