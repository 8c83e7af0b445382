/** Yields the bytes of a request body in Buffers of `segmentSizeBytes`, then the rest if the body is unbroken. */
export async function * readSegments (bodyStream, segmentSizeBytes) {
  let segment = Buffer.allocUnsafe(segmentSizeBytes)
  let filledBytes = 0
  try {
    for await (const chunk of bodyStream.iterator({ destroyOnReturn: false })) {
      for (let offset = 0; offset < chunk.length;) {
        const copiedBytes = chunk.copy(segment, filledBytes, offset)
        offset += copiedBytes
        filledBytes += copiedBytes
        if (filledBytes < segmentSizeBytes) continue
        yield segment
        segment = Buffer.allocUnsafe(segmentSizeBytes)
        filledBytes = 0
      }
    }
    if (filledBytes > 0) yield segment.subarray(0, filledBytes)
  } finally {
    // Discards the rest after an error: many clients read the response only once they have sent the whole body.
    bodyStream.resume()
  }
}
