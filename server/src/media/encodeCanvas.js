/** Resolves to `canvas` as a JPEG of `quality` (0 to 100), and releases its pixels. */
export async function encodeAndReleaseCanvas (canvas, quality) {
  const jpeg = await canvas.encode('jpeg', quality)
  // Resizing frees the pixel buffer now. Otherwise dozens of them, of up to 4 MB each, await garbage collection.
  canvas.width = 1
  canvas.height = 1
  return jpeg
}
