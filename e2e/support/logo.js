import sharp from 'sharp'
import { getArtworkPath } from '../../dev/seed/sceneVideo.js'

export const OVERSIZED_IMAGE = Buffer.alloc(4_823_450)

export const renderSampleLogo = () => sharp(getArtworkPath('logo')).resize(640).png().toBuffer()

/** Picks `buffer`, by default the sample company's logo, in the profile form. */
export async function pickLogo (page, buffer) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: /^(Add|Change) logo$/ }).click()
  ])
  await fileChooser.setFiles({
    name: 'logo.png',
    mimeType: 'image/png',
    buffer: buffer ?? await renderSampleLogo()
  })
}
