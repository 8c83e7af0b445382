import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto'

const ALGORITHM = 'aes-256-gcm'
const NONCE_BYTES = 12
const TAG_BYTES = 16

/** Returns the nonce, the ciphertext and the authentication tag, concatenated. */
export function encryptBytes (key, plaintext, associatedText) {
  const nonce = randomBytes(NONCE_BYTES)
  const cipher = createCipheriv(ALGORITHM, key, nonce).setAAD(Buffer.from(associatedText))
  return Buffer.concat([nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()])
}

/** Throws unless `encryptedBytes` is the unaltered output of encryptBytes for `key` and `associatedText`. */
export function decryptBytes (key, encryptedBytes, associatedText) {
  const nonce = encryptedBytes.subarray(0, NONCE_BYTES)
  const decipher = createDecipheriv(ALGORITHM, key, nonce, { authTagLength: TAG_BYTES })
    .setAAD(Buffer.from(associatedText))
    .setAuthTag(encryptedBytes.subarray(-TAG_BYTES))
  const plaintext = decipher.update(encryptedBytes.subarray(NONCE_BYTES, -TAG_BYTES))
  // GCM has no padding, so final() only verifies the tag.
  decipher.final()
  return plaintext
}
