import { File, Paths } from './fileSystem.js'

export const fakeImagePicker = {
  /** The asset that the user picks, or null when the user cancels. */
  selectedAsset: null,
  /** As on a phone, the bytes are copied unchanged, whatever the extension of `fileName` says. */
  async selectImage ({ fileName, bytes, width = 600, height = 400, mimeType }) {
    const file = new File(Paths.cache, fileName)
    await file.write(bytes)
    this.selectedAsset = { type: 'image', uri: file.uri, fileName, fileSize: bytes.length, width, height, mimeType }
  },
  reset () {
    this.selectedAsset = null
  }
}

export async function launchImageLibraryAsync () {
  const { selectedAsset } = fakeImagePicker
  return selectedAsset ? { canceled: false, assets: [selectedAsset] } : { canceled: true, assets: null }
}
