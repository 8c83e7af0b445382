import { CryptoDigestAlgorithm, digest } from 'expo-crypto'
import { Directory, File, FileMode, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { createVideoPlayer } from 'expo-video'
import { Platform } from 'react-native'
import { createDeferred } from '../utils/deferred.js'

const CAMERA_DIRECTORY_NAME = 'Camera'
const THUMBNAIL_SIZE = 480
// On iOS, File.digest retains every chunk until it returns, so a larger file risks termination of the app.
const MAX_IOS_DIGEST_BYTES = 200 * 1000 ** 2

/** Converts the URI of a file that expo-camera wrote to a `videoFiles` path. */
export function getCameraPath (uri) {
  return `${CAMERA_DIRECTORY_NAME}/${new File(uri).name}`
}

function getFile (path) {
  const rootDirectory = path.startsWith(`${CAMERA_DIRECTORY_NAME}/`) ? Paths.cache : Paths.document
  return new File(rootDirectory, path)
}

/** On iOS, replaceAsync resolves before the main thread sets the source, and until then there is no thumbnail. */
async function loadSource (player, uri) {
  const sourceChange = createDeferred()
  const subscription = player.addListener('sourceChange', ({ source }) => {
    if (source) sourceChange.resolve()
  })
  try {
    await Promise.all([player.replaceAsync(uri), sourceChange.promise])
  } finally {
    subscription.remove()
  }
}

/**
 * Video files by relative path, because the app's container moves when iOS updates the app.
 * `Camera/NAME` is in the cache directory, and any other path is in the document directory.
 */
export const videoFiles = {
  async listCameraFiles () {
    const directory = new Directory(Paths.cache, CAMERA_DIRECTORY_NAME)
    return directory.exists ? directory.list().map(({ uri }) => getCameraPath(uri)) : []
  },

  async getSize (path) {
    const file = getFile(path)
    return file.exists ? file.size : null
  },

  async readRange (path, offset, length) {
    // File.slice would load the whole video.
    const handle = getFile(path).open(FileMode.ReadOnly)
    try {
      handle.offset = offset
      return await handle.readBytes(length)
    } finally {
      handle.close()
    }
  },

  async hashBytes (bytes) {
    const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes))
    return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('')
  },

  async hashFile (path) {
    const file = getFile(path)
    if (Platform.OS === 'ios' && file.size > MAX_IOS_DIGEST_BYTES) return null
    return file.digest('SHA-256')
  },

  async moveFile (sourcePath, destinationPath) {
    const destination = getFile(destinationPath)
    destination.parentDirectory.create({ intermediates: true, idempotent: true })
    await getFile(sourcePath).move(destination)
  },

  async deleteFile (path) {
    const file = getFile(path)
    if (file.exists) file.delete()
  },

  async getFreeBytes () {
    return Paths.availableDiskSpace
  },

  async getUri (path) {
    return getFile(path).uri
  },

  async createThumbnail (path) {
    const player = createVideoPlayer(null)
    try {
      await loadSource(player, getFile(path).uri)
      const options = { maxWidth: THUMBNAIL_SIZE, maxHeight: THUMBNAIL_SIZE }
      const [thumbnail] = await player.generateThumbnailsAsync([0], options)
      return thumbnail
    } finally {
      player.release()
    }
  },

  async shareFile (path) {
    await shareAsync(getFile(path).uri, { mimeType: 'video/mp4', UTI: 'public.mpeg-4' })
  },

  async uploadFile (path, { url, headers, signal, onProgress }) {
    const { status, body } = await getFile(path).upload(url, {
      httpMethod: 'PUT',
      headers,
      signal,
      onProgress: ({ bytesSent }) => onProgress(bytesSent)
    })
    return { status, body }
  }
}
