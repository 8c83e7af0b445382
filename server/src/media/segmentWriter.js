/**
 * A WritableStream that cuts an MP4 muxer's `{ position, data }` writes into segments for
 * `writeSegment(index, bytes)`. Segments are write-once, and the muxer finishes by rewriting
 * the `mdat` size near the start of the file, so segment 0 is written last.
 */
export function createSegmentWriter ({ segmentSizeBytes, writeSegment }) {
  const firstSegment = Buffer.alloc(segmentSizeBytes)
  let currentSegment = firstSegment
  let currentIndex = 0
  let sizeBytes = 0

  async function getSegment (index) {
    if (index === 0) return firstSegment
    if (index === currentIndex) return currentSegment
    if (index !== currentIndex + 1) throw new Error(`write to segment ${index} while segment ${currentIndex} is open`)
    if (currentIndex > 0) await writeSegment(currentIndex, currentSegment)
    currentIndex = index
    currentSegment = Buffer.alloc(segmentSizeBytes)
    return currentSegment
  }

  return new WritableStream({
    async write ({ position, data }) {
      let dataOffset = 0
      while (dataOffset < data.length) {
        const fileOffset = position + dataOffset
        const segment = await getSegment(Math.floor(fileOffset / segmentSizeBytes))
        const segmentOffset = fileOffset % segmentSizeBytes
        const slice = data.subarray(dataOffset, dataOffset + segmentSizeBytes - segmentOffset)
        segment.set(slice, segmentOffset)
        dataOffset += slice.length
      }
      sizeBytes = Math.max(sizeBytes, position + data.length)
    },
    async close () {
      await writeSegment(currentIndex, currentSegment.subarray(0, sizeBytes - currentIndex * segmentSizeBytes))
      if (currentIndex > 0) await writeSegment(0, firstSegment)
    }
  })
}
