import { createHash } from 'node:crypto'
import { createReadStream, existsSync, statSync } from 'node:fs'
import { mkdir, open, readdir, rename, rm } from 'node:fs/promises'
import { request as sendRequest } from 'node:http'
import { dirname, join } from 'node:path'
import { text } from 'node:stream/consumers'
import { pipeline } from 'node:stream/promises'

/** Reads into one buffer, as the phones' native implementations do. */
export async function hashFile (filePath) {
  const hash = createHash('sha256')
  const buffer = Buffer.allocUnsafe(1024 ** 2)
  const handle = await open(filePath)
  try {
    while (true) {
      const { bytesRead } = await handle.read(buffer)
      if (bytesRead === 0) return hash.digest('hex')
      hash.update(buffer.subarray(0, bytesRead))
    }
  } finally {
    await handle.close()
  }
}

/** The part of the `videoFiles` adapter that the upload engine uses, over the files in `directory`. */
export function createNodeVideoFiles (directory) {
  const resolvePath = (path) => join(directory, path)
  const getSize = async (path) => statSync(resolvePath(path), { throwIfNoEntry: false })?.size ?? null

  return {
    getSize,
    hashBytes: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
    hashFile: (path) => hashFile(resolvePath(path)),
    deleteFile: (path) => rm(resolvePath(path), { force: true }),

    async listCameraFiles () {
      const names = existsSync(resolvePath('Camera')) ? await readdir(resolvePath('Camera')) : []
      return names.map((name) => `Camera/${name}`)
    },

    async readRange (path, offset, length) {
      const handle = await open(resolvePath(path))
      const { buffer, bytesRead } = await handle.read(new Uint8Array(length), 0, length, offset)
        .finally(() => handle.close())
      return bytesRead === length ? buffer : buffer.slice(0, bytesRead)
    },

    async moveFile (sourcePath, destinationPath) {
      await mkdir(dirname(resolvePath(destinationPath)), { recursive: true })
      await rename(resolvePath(sourcePath), resolvePath(destinationPath))
    },

    async uploadFile (path, { url, headers, signal, onProgress }) {
      const options = { method: 'PUT', headers: { ...headers, 'Content-Length': await getSize(path) }, signal }
      const response = await new Promise((resolve, reject) => {
        const file = createReadStream(resolvePath(path))
        pipeline(file, sendRequest(url, options, resolve).on('error', reject)).catch(reject)
        file.on('data', () => onProgress(file.bytesRead))
      })
      return { status: response.statusCode, body: await text(response) }
    }
  }
}
