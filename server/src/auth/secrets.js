import { createHash, randomBytes } from 'node:crypto'

export function generateSecret () {
  return randomBytes(32).toString('base64url')
}

/** A 256-bit secret cannot be found by brute force, so its hash needs no key or salt. */
export function hashSecret (secret) {
  return createHash('sha256').update(secret).digest()
}
