// A file is a series of chunks in Cache Storage, so it can grow without being rewritten and survives a reload.

const ALL_CHUNKS = { ignoreSearch: true }
const loadedBlobsByPath = new Map()

const openCache = () => caches.open('sitereel-videos')
const joinChunks = (chunks) => new Blob(chunks, { type: 'video/mp4' })

export async function listPaths () {
  const cache = await openCache()
  const requests = await cache.keys()
  return [...new Set(requests.map(({ url }) => new URL(url).pathname.slice(1)))]
}

/** Resolves to null when `path` does not exist. */
export async function readBlob (path) {
  if (!loadedBlobsByPath.has(path)) {
    const cache = await openCache()
    const responses = await cache.matchAll(`/${path}`, ALL_CHUNKS)
    if (responses.length === 0) return null
    loadedBlobsByPath.set(path, joinChunks(await Promise.all(responses.map((response) => response.blob()))))
  }
  return loadedBlobsByPath.get(path)
}

export async function appendChunk (path, chunk) {
  const blob = await readBlob(path) ?? new Blob()
  const cache = await openCache()
  await cache.put(`/${path}?offset=${blob.size}`, new Response(chunk))
  loadedBlobsByPath.set(path, joinChunks([blob, chunk]))
}

export async function deleteBlob (path) {
  const cache = await openCache()
  await cache.delete(`/${path}`, ALL_CHUNKS)
  loadedBlobsByPath.delete(path)
}
