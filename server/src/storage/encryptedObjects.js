import { randomUUID } from 'node:crypto'
import { ApiError } from '@sitereel/contract'
import { decryptBytes, encryptBytes } from './encryption.js'

export class CorruptObjectError extends ApiError {
  constructor (message, options) {
    super('service_unavailable', message, options)
    this.name = 'CorruptObjectError'
  }
}

/** Resolves to the new object's key once the object is durable. */
export async function writeEncryptedObject (objectStore, dataKey, bytes) {
  const objectKey = randomUUID()
  // With objectKey as associated data, one object's bytes do not decrypt under another's key.
  await objectStore.putObject(objectKey, encryptBytes(dataKey, bytes, objectKey))
  return objectKey
}

/** Resolves to authenticated plaintext, or throws CorruptObjectError. */
export async function readEncryptedObject (objectStore, dataKey, objectKey) {
  const encryptedBytes = await objectStore.getObject(objectKey)
  if (encryptedBytes === null) throw new CorruptObjectError(`object ${objectKey} is missing`)
  try {
    return decryptBytes(dataKey, encryptedBytes, objectKey)
  } catch (error) {
    throw new CorruptObjectError(`object ${objectKey} is altered`, { cause: error })
  }
}
