/* global importScripts, FileReaderSync, hashwasm */

// crypto.subtle needs a secure context and the whole file in memory.
importScripts('./sha256.js')

const CHUNK_SIZE_BYTES = 4 * 1024 * 1024

async function hashFile (file) {
  const hasher = await hashwasm.createSHA256()
  const reader = new FileReaderSync()
  for (let offset = 0; offset < file.size; offset += CHUNK_SIZE_BYTES) {
    hasher.update(new Uint8Array(reader.readAsArrayBuffer(file.slice(offset, offset + CHUNK_SIZE_BYTES))))
  }
  return hasher.digest('hex')
}

// reportError fires the Worker's `error` event in the page, which a rejected promise does not.
addEventListener('message', ({ data: file }) => hashFile(file).then((sha256) => postMessage(sha256), reportError))
