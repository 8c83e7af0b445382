import { ApiError, MAX_LOGO_PIXELS } from '@sitereel/contract'
import sharp from 'sharp'

const MAX_OUTPUT_SIZE = { width: 960, height: 320 }

// Uploaded bytes reach no decoder other than PNG and JPEG, so an SVG or TIFF file is never parsed.
const FILE_SIGNATURES = [Buffer.from('89504e470d0a1a0a', 'hex'), Buffer.from('ffd8ff', 'hex')]

function throwUnsupportedImage (cause) {
  throw new ApiError('unsupported_image', 'the logo must be a complete PNG or JPEG image', { cause })
}

/** Re-encodes a PNG or JPEG as an upright sRGB PNG, with its transparency and without its metadata. */
export async function normalizeLogo (bytes) {
  if (!FILE_SIGNATURES.some((signature) => signature.equals(bytes.subarray(0, signature.length)))) {
    throwUnsupportedImage()
  }
  const image = sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: false })
  const { width, height } = await image.metadata().catch(throwUnsupportedImage)
  if (width * height > MAX_LOGO_PIXELS) {
    throw new ApiError('payload_too_large', `the logo has ${width}x${height} pixels, maximum is ${MAX_LOGO_PIXELS}`)
  }
  const pngBytes = await image
    .resize({ ...MAX_OUTPUT_SIZE, fit: 'inside', withoutEnlargement: true })
    .png()
    .toBuffer()
    .catch(throwUnsupportedImage)
  return { bytes: pngBytes, contentType: 'image/png' }
}
