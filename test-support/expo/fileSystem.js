import { createHash } from 'node:crypto'
import { once } from 'node:events'
import fs from 'node:fs'
import http from 'node:http'
import os from 'node:os'
import path from 'node:path'
import { text } from 'node:stream/consumers'
import { fileURLToPath, pathToFileURL } from 'node:url'

const DEFAULT_FREE_BYTES = 20 * 1000 ** 3

let containerPath = null
let freeBytes = DEFAULT_FREE_BYTES

export const FileMode = { ReadOnly: 'r' }

class Entry {
  constructor (parent, ...names) {
    this.path = path.join(fileURLToPath(parent.uri ?? parent), ...names)
  }

  get uri () { return pathToFileURL(this.path).href }
  get name () { return path.basename(this.path) }
  get exists () { return fs.existsSync(this.path) }
  get parentDirectory () { return new Directory(this, '..') }

  delete () { fs.rmSync(this.path, { recursive: true }) }
}

export class Directory extends Entry {
  create ({ intermediates = false, idempotent = false } = {}) {
    if (!this.exists) fs.mkdirSync(this.path, { recursive: intermediates })
    else if (!idempotent) throw new Error(`directory ${this.uri} already exists`)
  }

  list () { return fs.readdirSync(this.path).map((name) => new File(this, name)) }
}

export class File extends Entry {
  get size () { return this.exists ? fs.statSync(this.path).size : 0 }

  async bytes () { return new Uint8Array(fs.readFileSync(this.path)) }

  async write (bytes) { fs.writeFileSync(this.path, bytes) }

  async digest (algorithm) { return createHash(algorithm).update(fs.readFileSync(this.path)).digest('hex') }

  async move (destination) {
    if (destination.exists) throw new Error(`destination ${destination.uri} already exists`)
    fs.renameSync(this.path, destination.path)
    this.path = destination.path
  }

  open (mode) {
    const descriptor = fs.openSync(this.path, mode)
    return {
      offset: 0,
      async readBytes (length) {
        const bytes = new Uint8Array(length)
        const byteCount = fs.readSync(descriptor, bytes, 0, length, this.offset)
        this.offset += byteCount
        return bytes.slice(0, byteCount)
      },
      close: () => fs.closeSync(descriptor)
    }
  }

  /** Resolves for every HTTP status, as the native upload task does. */
  async upload (url, { httpMethod = 'POST', headers, signal, onProgress }) {
    const totalBytes = fs.statSync(this.path).size
    const request = http.request(url, {
      method: httpMethod,
      headers: { ...headers, 'Content-Length': totalBytes },
      agent: false,
      signal
    })
    const fileStream = fs.createReadStream(this.path)
    fileStream.on('data', () => onProgress({ bytesSent: fileStream.bytesRead, totalBytes }))
    fileStream.on('error', (error) => request.destroy(error))
    request.on('error', () => fileStream.destroy())
    fileStream.pipe(request)

    const [response] = await once(request, 'response')
    return { status: response.statusCode, headers: response.headers, body: await text(response) }
  }
}

function getContainerDirectory (name) {
  containerPath ??= fs.mkdtempSync(path.join(os.tmpdir(), 'sitereel-container-'))
  const directory = new Directory(pathToFileURL(containerPath).href, name)
  directory.create({ idempotent: true })
  return directory
}

export const Paths = {
  get cache () { return getContainerDirectory('Caches') },
  get document () { return getContainerDirectory('Documents') },
  get availableDiskSpace () { return freeBytes }
}

export const fakeFileSystem = {
  setFreeBytes (byteCount) { freeBytes = byteCount },

  /** Changes the path of the app's container, as an app update does on iOS. */
  moveContainer () {
    const newPath = `${containerPath}-updated`
    fs.renameSync(containerPath, newPath)
    containerPath = newPath
  },

  reset () {
    if (containerPath) fs.rmSync(containerPath, { recursive: true })
    containerPath = null
    freeBytes = DEFAULT_FREE_BYTES
  }
}
