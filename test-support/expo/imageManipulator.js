import { randomUUID } from 'node:crypto'
import { File, Paths } from './fileSystem.js'
import { fakeImagePicker } from './imagePicker.js'

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' }

const OUTPUT_SIZE_BYTES = 1024
const SIGNATURE_BY_FORMAT = { jpeg: [0xff, 0xd8, 0xff], png: [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a] }

export const fakeImageManipulator = {
  savedImages: [],
  reset () {
    this.savedImages = []
  }
}

async function saveImage ({ width, height }, { format = SaveFormat.JPEG } = {}) {
  const bytes = new Uint8Array(OUTPUT_SIZE_BYTES)
  bytes.set(SIGNATURE_BY_FORMAT[format])
  const file = new File(Paths.cache, `${randomUUID()}.${format}`)
  await file.write(bytes)
  fakeImageManipulator.savedImages.push({ format, width, height })
  return { uri: file.uri, width, height, base64: Buffer.from(bytes).toString('base64') }
}

export const ImageManipulator = {
  manipulate (uri, { maxWidth, maxHeight }) {
    const { width, height } = fakeImagePicker.selectedAsset
    const scale = Math.min(maxWidth / width, maxHeight / height, 1)
    const size = { width: Math.round(width * scale), height: Math.round(height * scale) }
    return { renderAsync: async () => ({ ...size, saveAsync: (options) => saveImage(size, options) }) }
  }
}
