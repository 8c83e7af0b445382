import { readFile, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { execFileAsync } from './media.js'

/** Unzips the bytes of `archive` below `directory`, and resolves to the directory of its files. */
export async function extractArchive (archive, directory) {
  await writeFile(path.join(directory, 'evidence.zip'), archive)
  await execFileAsync('unzip', ['-q', 'evidence.zip', '-d', 'evidence'], { cwd: directory })
  return path.join(directory, 'evidence')
}

export function changeOneByte (bytes) {
  const changedBytes = Buffer.from(bytes)
  changedBytes[Math.floor(bytes.length / 2)] ^= 1
  return changedBytes
}

export async function changeOneByteOfFile (filePath) {
  await writeFile(filePath, changeOneByte(await readFile(filePath)))
}
