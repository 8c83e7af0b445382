import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto'

const ALGORITHM = 'aes-256-gcm'
const NONCE_BYTES = 12
const TAG_BYTES = 16
const PLAINTEXT_CHUNK_BYTES = 64 * 1024

/** Encrypts incrementally. `finish` returns the nonce, the ciphertext and the authentication tag, as Buffers. */
export function createEncryptor (key, associatedText) {
  const nonce = randomBytes(NONCE_BYTES)
  const cipher = createCipheriv(ALGORITHM, key, nonce).setAAD(Buffer.from(associatedText))
  const ciphertextChunks = []
  return {
    append: (plaintext) => ciphertextChunks.push(cipher.update(plaintext)),
    finish: () => [nonce, ...ciphertextChunks.splice(0), cipher.final(), cipher.getAuthTag()]
  }
}

export function encryptBytes (key, plaintext, associatedText) {
  const encryptor = createEncryptor(key, associatedText)
  encryptor.append(plaintext)
  return Buffer.concat(encryptor.finish())
}

/**
 * Returns the plaintext as separately allocated Buffers, so that a slow reader can release each after use.
 * Throws unless `encryptedBytes` is an encryptor's unaltered output for `key` and `associatedText`.
 */
export function decryptToChunks (key, encryptedBytes, associatedText) {
  const nonce = encryptedBytes.subarray(0, NONCE_BYTES)
  const ciphertext = encryptedBytes.subarray(NONCE_BYTES, -TAG_BYTES)
  const decipher = createDecipheriv(ALGORITHM, key, nonce, { authTagLength: TAG_BYTES })
    .setAAD(Buffer.from(associatedText))
    .setAuthTag(encryptedBytes.subarray(-TAG_BYTES))

  const chunks = []
  for (let offset = 0; offset < ciphertext.length; offset += PLAINTEXT_CHUNK_BYTES) {
    chunks.push(decipher.update(ciphertext.subarray(offset, offset + PLAINTEXT_CHUNK_BYTES)))
  }
  // GCM has no padding, so final() only verifies the tag.
  decipher.final()
  return chunks
}

export function decryptBytes (key, encryptedBytes, associatedText) {
  return Buffer.concat(decryptToChunks(key, encryptedBytes, associatedText))
}
