import assert from 'node:assert/strict'
import { test } from 'node:test'
import sharp from 'sharp'
import { assertPixelColor } from '../../../test-support/mediaInspection.js'
import { normalizeLogo } from '../normalizeLogo.js'

const CENTER = { x: 0.5, y: 0.5 }

function createImage ({ width = 40, height = 20, alpha = 1 } = {}) {
  return sharp({ create: { width, height, channels: 4, background: { r: 190, g: 130, b: 100, alpha } } })
}

test('a logo keeps its transparency', async () => {
  const logo = await normalizeLogo(await createImage({ alpha: 0.5 }).png().toBuffer())

  await assertPixelColor(logo.bytes, CENTER, [190, 130, 100, 128])
})

test('a photo is turned upright by its EXIF orientation', async () => {
  const logo = await normalizeLogo(await createImage().withMetadata({ orientation: 6 }).jpeg().toBuffer())

  const { width, height } = await sharp(logo.bytes).metadata()
  assert.deepEqual({ width, height }, { width: 20, height: 40 })
})

test('a logo loses its metadata', async () => {
  const logo = await normalizeLogo(await createImage().withExif({ IFD0: { Artist: 'Maya' } }).jpeg().toBuffer())

  assert.equal((await sharp(logo.bytes).metadata()).exif, undefined)
})

test('a large logo is reduced in proportion', async () => {
  const logo = await normalizeLogo(await createImage({ width: 2000, height: 1000 }).png().toBuffer())

  const { width, height } = await sharp(logo.bytes).metadata()
  assert.deepEqual({ width, height }, { width: 640, height: 320 })
})

for (const [description, image] of [
  ['a CMYK JPEG', createImage().toColourspace('cmyk').jpeg()],
  ['a 16-bit PNG', createImage().toColourspace('rgb16').png()],
  ['an interlaced palette PNG', createImage().png({ palette: true, progressive: true })]
]) {
  test(`${description} keeps its colour`, async () => {
    const logo = await normalizeLogo(await image.toBuffer())

    await assertPixelColor(logo.bytes, CENTER, [190, 130, 100])
  })
}

for (const [description, bytes] of [
  ['an empty body', Buffer.alloc(0)],
  ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['a GIF', await createImage().gif().toBuffer()],
  ['a truncated PNG', (await createImage({ width: 400, height: 400 }).png().toBuffer()).subarray(0, 200)]
]) {
  test(`${description} is rejected with unsupported_image`, async () => {
    await assert.rejects(normalizeLogo(bytes), { code: 'unsupported_image' })
  })
}

test('a logo over 50 megapixels is rejected before it is decoded', async () => {
  const jpeg = await createImage().jpeg().toBuffer()
  const frameHeaderOffset = jpeg.indexOf(Buffer.from('ffc0', 'hex'))
  jpeg.writeUInt16BE(7000, frameHeaderOffset + 5)
  jpeg.writeUInt16BE(8000, frameHeaderOffset + 7)

  await assert.rejects(normalizeLogo(jpeg), { code: 'payload_too_large', message: /8000x7000 pixels/ })
})
