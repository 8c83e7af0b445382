/** Resolves to the lowercase hex digest. Web Crypto hashes on the thread pool, off the event loop. */
export async function computeSha256 (bytes) {
  return Buffer.from(await crypto.subtle.digest('SHA-256', bytes)).toString('hex')
}
