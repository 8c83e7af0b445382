import { execFile } from 'node:child_process'
import { mkdtemp, readFile, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { promisify } from 'node:util'
import sharp from 'sharp'

const DURATION_S = 6
const PAN_FILTER = `loop=-1:1,fps=25,crop=960:540:x=(iw-ow)*t/${DURATION_S},format=yuv420p`

export const getArtworkPath = (name) => path.join(import.meta.dirname, '../artwork', `${name}.svg`)

/** Encodes an H.264 video that pans across the drawn scene `sceneName`. */
export async function generateSceneVideo (sceneName) {
  const directory = await mkdtemp(path.join(tmpdir(), 'sitereel-seed-'))
  const imagePath = path.join(directory, 'scene.png')
  const videoPath = path.join(directory, 'scene.mp4')
  try {
    await sharp(getArtworkPath(sceneName)).resize(1120, 540).toFile(imagePath)
    await promisify(execFile)('ffmpeg', [
      '-i', imagePath, '-vf', PAN_FILTER, '-t', String(DURATION_S), '-c:v', 'libx264', '-preset', 'ultrafast', videoPath
    ])
    return await readFile(videoPath)
  } finally {
    await rm(directory, { recursive: true })
  }
}
