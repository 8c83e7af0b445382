import { fileURLToPath } from 'node:url'
import { ApiError } from '@sitereel/contract'
import { createDiskStore } from './diskStore.js'

async function createStoreForUrl (url) {
  if (url.protocol === 'file:') return createDiskStore(fileURLToPath(url))
  // Imported on demand, so that a server on disk spends no startup time or memory on the AWS SDK.
  const { createS3Store } = await import('./s3Store.js')
  return createS3Store(url.hostname)
}

function throwStoreUnavailable (cause) {
  throw new ApiError('service_unavailable', 'the object store is unavailable', { cause })
}

/**
 * A write-once object store. putObject takes a Buffer or an array of Buffers, resolves once the object is
 * durable, and rejects an existing key. getObject resolves to null for an absent key, and listObjects
 * yields `{ objectKey, modifiedAt }`.
 */
export async function createObjectStore (storageUrl) {
  const store = await createStoreForUrl(new URL(storageUrl))
  return {
    putObject: (objectKey, bytes) => store.putObject(objectKey, [bytes].flat()).catch(throwStoreUnavailable),
    getObject: (objectKey) => store.getObject(objectKey).catch(throwStoreUnavailable),
    deleteObject: (objectKey) => store.deleteObject(objectKey).catch(throwStoreUnavailable),
    listObjects: store.listObjects
  }
}
