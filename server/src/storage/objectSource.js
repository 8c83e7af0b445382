import { createHash } from 'node:crypto'
import { Readable } from 'node:stream'
import { readObjectChunks } from './encryptedObjects.js'

/** Yields the bytes `start` to `end` of `chunks`. It empties the array, so a viewer holds only unsent chunks. */
function * consumeRange (chunks, start, end) {
  let offset = 0
  while (chunks.length > 0 && offset <= end) {
    const chunk = chunks.shift()
    if (offset + chunk.length > start) yield chunk.subarray(Math.max(start - offset, 0), end - offset + 1)
    offset += chunk.length
  }
}

/**
 * A source: random access to the file that `objects` form in order. A read decrypts only the objects that
 * its range covers, and authenticates each one before it emits any of its bytes. `end` is inclusive.
 */
export function createObjectSource (objectStore, dataKey, objects) {
  const sizeBytes = objects.reduce((sum, object) => sum + object.sizeBytes, 0)
  const contentHash = createHash('sha256').update(objects.map(({ sha256 }) => sha256).join()).digest('base64url')

  async function * readRange (start, end) {
    let offset = 0
    for (const object of objects) {
      if (offset <= end && offset + object.sizeBytes > start) {
        const chunks = await readObjectChunks(objectStore, dataKey, object.objectKey)
        yield * consumeRange(chunks, start - offset, end - offset)
      }
      offset += object.sizeBytes
    }
  }

  return {
    sizeBytes,
    etag: `"${contentHash}"`,
    createReadStream ({ start = 0, end = sizeBytes - 1 } = {}) {
      return Readable.from(readRange(start, end), { objectMode: false })
    }
  }
}
