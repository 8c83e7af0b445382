import { randomUUID } from 'node:crypto'
import { ApiError } from '@sitereel/contract'
import { createEncryptor, decryptToChunks } from './encryption.js'

export class CorruptObjectError extends ApiError {
  constructor (message, options) {
    super('service_unavailable', message, options)
    this.name = 'CorruptObjectError'
  }
}

/** Encrypts a new object as it is appended. `finish` stores it, and resolves to its key once it is durable. */
export function createObjectWriter (objectStore, dataKey) {
  const objectKey = randomUUID()
  // With objectKey as associated data, one object's bytes do not decrypt under another's key.
  const encryptor = createEncryptor(dataKey, objectKey)
  return {
    append: encryptor.append,
    async finish () {
      await objectStore.putObject(objectKey, encryptor.finish())
      return objectKey
    }
  }
}

export function writeEncryptedObject (objectStore, dataKey, bytes) {
  const writer = createObjectWriter(objectStore, dataKey)
  writer.append(bytes)
  return writer.finish()
}

/** Resolves to the authenticated plaintext as an array of Buffers, or throws CorruptObjectError. */
export async function readObjectChunks (objectStore, dataKey, objectKey) {
  const encryptedBytes = await objectStore.getObject(objectKey)
  if (encryptedBytes === null) throw new CorruptObjectError(`object ${objectKey} is missing`)
  try {
    return decryptToChunks(dataKey, encryptedBytes, objectKey)
  } catch (error) {
    throw new CorruptObjectError(`object ${objectKey} is altered`, { cause: error })
  }
}

export async function readEncryptedObject (objectStore, dataKey, objectKey) {
  return Buffer.concat(await readObjectChunks(objectStore, dataKey, objectKey))
}
