import { createHash } from 'node:crypto'
import { Readable } from 'node:stream'
import { readEncryptedObject } from './encryptedObjects.js'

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
        const bytes = await readEncryptedObject(objectStore, dataKey, object.objectKey)
        yield bytes.subarray(Math.max(start - offset, 0), end - offset + 1)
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
