import { readFile } from 'node:fs/promises'
import path from 'node:path'
import sharp from 'sharp'
import { execFileAsync, withTemporaryPath } from '../../server/test-support/media.js'

const DURATION_S = 6
const PAN_FILTER = `loop=-1:1,fps=25,crop=960:540:x=(iw-ow)*t/${DURATION_S},format=yuv420p`

export const getArtworkPath = (name) => path.join(import.meta.dirname, '../artwork', `${name}.svg`)

/** Encodes an H.264 video that pans across the drawn scene `sceneName`. */
export function generateSceneVideo (sceneName) {
  return withTemporaryPath('scene.mp4', async (videoPath) => {
    const imagePath = path.join(path.dirname(videoPath), 'scene.png')
    await sharp(getArtworkPath(sceneName)).resize(1120, 540).toFile(imagePath)
    await execFileAsync('ffmpeg', [
      '-i', imagePath, '-vf', PAN_FILTER, '-t', String(DURATION_S), '-c:v', 'libx264', '-preset', 'ultrafast', videoPath
    ])
    return readFile(videoPath)
  })
}
