import axios from 'axios'
import { appendChunk, deleteBlob, listPaths, readBlob } from './blobStore.js'

const THUMBNAIL_TIME_S = 0.1

async function readExistingBlob (path) {
  const blob = await readBlob(path)
  if (!blob) throw new Error(`video file ${path} does not exist`)
  return blob
}

async function getUri (path) {
  return URL.createObjectURL(await readExistingBlob(path))
}

async function hashBytes (bytes) {
  return new Uint8Array(await crypto.subtle.digest('SHA-256', bytes)).toHex()
}

function loadVideoFrame (uri) {
  return new Promise((resolve, reject) => {
    const video = document.createElement('video')
    video.onseeked = () => resolve(video)
    video.onerror = () => reject(new Error(`cannot decode ${uri}: ${video.error.message}`))
    video.src = uri
    video.currentTime = THUMBNAIL_TIME_S
  })
}

export const videoFiles = {
  getUri,
  hashBytes,
  deleteFile: deleteBlob,

  async listCameraFiles () {
    const paths = await listPaths()
    return paths.filter((path) => path.startsWith('Camera/'))
  },

  async getSize (path) {
    const blob = await readBlob(path)
    return blob?.size ?? null
  },

  async readRange (path, offset, length) {
    const blob = await readExistingBlob(path)
    return new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer())
  },

  async hashFile (path) {
    const blob = await readExistingBlob(path)
    return hashBytes(await blob.arrayBuffer())
  },

  async moveFile (sourcePath, destinationPath) {
    await appendChunk(destinationPath, await readExistingBlob(sourcePath))
    await deleteBlob(sourcePath)
  },

  async getFreeBytes () {
    const { quota, usage } = await navigator.storage.estimate()
    return quota - usage
  },

  async createThumbnail (path) {
    const video = await loadVideoFrame(await getUri(path))
    const canvas = document.createElement('canvas')
    canvas.width = video.videoWidth
    canvas.height = video.videoHeight
    canvas.getContext('2d').drawImage(video, 0, 0)
    URL.revokeObjectURL(video.src)
    return { uri: canvas.toDataURL('image/jpeg') }
  },

  async shareFile (path) {
    const link = document.createElement('a')
    link.href = await getUri(path)
    link.download = path.split('/').at(-1)
    link.click()
  },

  async uploadFile (path, { url, headers, signal, onProgress }) {
    const response = await axios.put(url, await readExistingBlob(path), {
      headers,
      signal,
      responseType: 'text',
      validateStatus: null,
      onUploadProgress: ({ loaded }) => onProgress(loaded)
    })
    return { status: response.status, body: response.data }
  }
}
