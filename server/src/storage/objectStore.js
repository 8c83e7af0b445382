import { fileURLToPath } from 'node:url'
import { ApiError } from '@sitereel/contract'
import { createDiskStore } from './diskStore.js'
import { createS3Store } from './s3Store.js'

function throwStoreUnavailable (cause) {
  throw new ApiError('service_unavailable', 'the object store is unavailable', { cause })
}

/**
 * A write-once object store. putObject resolves once the object is durable and rejects an existing key,
 * getObject resolves to null for an absent key, and listObjects yields `{ objectKey, modifiedAt }`.
 */
export async function createObjectStore (storageUrl) {
  const url = new URL(storageUrl)
  const store = url.protocol === 's3:' ? createS3Store(url.hostname) : await createDiskStore(fileURLToPath(url))
  return {
    putObject: (objectKey, bytes) => store.putObject(objectKey, bytes).catch(throwStoreUnavailable),
    getObject: (objectKey) => store.getObject(objectKey).catch(throwStoreUnavailable),
    deleteObject: (objectKey) => store.deleteObject(objectKey).catch(throwStoreUnavailable),
    listObjects: store.listObjects
  }
}
