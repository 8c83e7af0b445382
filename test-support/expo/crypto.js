import { createHash } from 'node:crypto'

export { randomUUID } from 'node:crypto'

export const CryptoDigestAlgorithm = { SHA256: 'SHA-256' }
export const CryptoEncoding = { HEX: 'hex', BASE64: 'base64' }

export async function digest (algorithm, bytes) {
  return new Uint8Array(createHash(algorithm).update(bytes).digest()).buffer
}

export async function digestStringAsync (algorithm, text, { encoding = CryptoEncoding.HEX } = {}) {
  return createHash(algorithm).update(text).digest(encoding)
}
