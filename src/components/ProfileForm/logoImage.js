import { MAX_LOGO_BYTES } from '@sitereel/contract'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import { launchImageLibraryAsync } from 'expo-image-picker'
import { formatSize } from '../../utils/formatSizes.js'

// The largest logo that the server keeps. A PNG of these dimensions stays under MAX_LOGO_BYTES.
const MAX_DIMENSIONS = { maxWidth: 960, maxHeight: 320 }
const HEIF_MIME_TYPES = ['image/heic', 'image/heif']

export const LOGO_SIZE_LIMIT_TEXT = `${MAX_LOGO_BYTES / 1024 ** 2}\u00a0MB`

/** Returns the asset that the user picks from the photo library, or null on cancellation. */
export async function pickImage () {
  const result = await launchImageLibraryAsync({ mediaTypes: 'images' })
  return result.canceled ? null : result.assets[0]
}

/** Returns the user's message for an oversized `asset`, or null. The limit is for PNG and JPEG, not an iPhone photo. */
export function getLogoSizeError ({ fileSize, mimeType }) {
  const isOversized = fileSize > MAX_LOGO_BYTES && !HEIF_MIME_TYPES.includes(mimeType)
  return isOversized ? `That image is ${formatSize(fileSize)}. Choose one under ${LOGO_SIZE_LIMIT_TEXT}.` : null
}

/** Returns `asset` as a PNG `{ uri, bytes }`. Every image is converted, since a picker can give HEIC a .jpeg name. */
export async function convertToPng (asset) {
  const image = await ImageManipulator.manipulate(asset.uri, MAX_DIMENSIONS).renderAsync()
  const { uri, base64 } = await image.saveAsync({ format: SaveFormat.PNG, base64: true })
  return { uri, bytes: Uint8Array.from(atob(base64), (character) => character.charCodeAt(0)) }
}
