import { mkdir, open, readdir, readFile, stat, unlink, writeFile } from 'node:fs/promises'
import path from 'node:path'

const SHARD_NAME_LENGTH = 2

function ignoreMissingFile (error) {
  if (error.code !== 'ENOENT') throw error
  return null
}

const deleteFile = (filePath) => unlink(filePath).catch(ignoreMissingFile)

async function syncDirectory (directory) {
  const handle = await open(directory)
  try {
    await handle.sync()
  } finally {
    await handle.close()
  }
}

async function writeNewFile (filePath, bytes) {
  try {
    await writeFile(filePath, bytes, { flag: 'wx', mode: 0o600, flush: true })
  } catch (error) {
    // A partial file would keep a full disk full.
    if (error.code !== 'EEXIST') await deleteFile(filePath)
    throw error
  }
  // A new file survives a power failure only once its directory entry is flushed too.
  await syncDirectory(path.dirname(filePath))
}

/** Stores each object as a file, in a subdirectory named by the first characters of its key. */
export async function createDiskStore (rootDirectory) {
  await mkdir(rootDirectory, { recursive: true })
  const getObjectPath = (objectKey) => path.join(rootDirectory, objectKey.slice(0, SHARD_NAME_LENGTH), objectKey)

  return {
    async putObject (objectKey, bytes) {
      const objectPath = getObjectPath(objectKey)
      const createdDirectory = await mkdir(path.dirname(objectPath), { recursive: true })
      if (createdDirectory) await syncDirectory(rootDirectory)
      await writeNewFile(objectPath, bytes)
    },

    getObject: (objectKey) => readFile(getObjectPath(objectKey)).catch(ignoreMissingFile),

    deleteObject: (objectKey) => deleteFile(getObjectPath(objectKey)),

    async * listObjects () {
      const shardNames = (await readdir(rootDirectory)).filter((name) => name.length === SHARD_NAME_LENGTH)
      for (const shardName of shardNames) {
        for (const objectKey of await readdir(path.join(rootDirectory, shardName))) {
          const stats = await stat(getObjectPath(objectKey)).catch(ignoreMissingFile)
          if (stats) yield { objectKey, modifiedAt: stats.mtime }
        }
      }
    }
  }
}
