import { access, constants, mkdir, open, readdir, readFile, stat, unlink } from 'node:fs/promises'
import path from 'node:path'
import pLimit from 'p-limit'

const SHARD_NAME_LENGTH = 2
// Each read holds a buffer of the whole object while it waits for the thread pool. A lower limit stalls viewers.
const MAX_CONCURRENT_READS = 8

function ignoreMissingFile (error) {
  if (error.code !== 'ENOENT') throw error
  return null
}

const deleteFile = (filePath) => unlink(filePath).catch(ignoreMissingFile)

async function syncDirectory (directory) {
  const handle = await open(directory)
  await handle.sync().finally(() => handle.close())
}

async function writeChunks (handle, chunks) {
  const sizeBytes = chunks.reduce((sum, chunk) => sum + chunk.length, 0)
  const { bytesWritten } = await handle.writev(chunks)
  // When the disk fills up during the call, writev returns a short count and no error.
  if (bytesWritten < sizeBytes) throw new Error(`the disk accepted only ${bytesWritten} of ${sizeBytes} bytes`)
}

async function writeNewFile (filePath, chunks) {
  const handle = await open(filePath, 'wx', 0o600)
  try {
    await writeChunks(handle, chunks)
    await handle.sync()
  } catch (error) {
    // A partial file would keep a full disk full.
    await deleteFile(filePath)
    throw error
  } finally {
    await handle.close()
  }
  // A new file survives a power failure only once its directory entry is flushed too.
  await syncDirectory(path.dirname(filePath))
}

/** Stores each object as a file, in a subdirectory named by the first characters of its key. */
export async function createDiskStore (rootDirectory) {
  await mkdir(rootDirectory, { recursive: true })
  await access(rootDirectory, constants.W_OK)
  const getObjectPath = (objectKey) => path.join(rootDirectory, objectKey.slice(0, SHARD_NAME_LENGTH), objectKey)
  const limitRead = pLimit(MAX_CONCURRENT_READS)

  return {
    async putObject (objectKey, chunks) {
      const objectPath = getObjectPath(objectKey)
      const createdDirectory = await mkdir(path.dirname(objectPath), { recursive: true })
      if (createdDirectory) await syncDirectory(rootDirectory)
      await writeNewFile(objectPath, chunks)
    },

    getObject: (objectKey) => limitRead(readFile, getObjectPath(objectKey)).catch(ignoreMissingFile),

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
