import assert from 'node:assert/strict'
import { randomBytes } from 'node:crypto'
import { test } from 'node:test'
import { readEncryptedObject, writeEncryptedObject } from '../encryptedObjects.js'

const DATA_KEY = randomBytes(32)
const PLAINTEXT = Buffer.from('a segment of video')
const ALTERED_ERROR = { name: 'CorruptObjectError', message: /is altered$/ }

const objects = new Map()
const store = {
  putObject: async (objectKey, chunks) => objects.set(objectKey, Buffer.concat(chunks)),
  getObject: async (objectKey) => objects.get(objectKey) ?? null
}

const writeObject = () => writeEncryptedObject(store, DATA_KEY, PLAINTEXT)
const readObject = (objectKey) => readEncryptedObject(store, DATA_KEY, objectKey)

test('an object decrypts to its plaintext', async () => {
  assert.deepEqual(await readObject(await writeObject()), PLAINTEXT)
})

test('equal plaintexts get different nonces', async () => {
  const getNonce = (objectKey) => objects.get(objectKey).subarray(0, 12)

  assert.notDeepEqual(getNonce(await writeObject()), getNonce(await writeObject()))
})

test('a change to any byte is detected', async () => {
  const objectKey = await writeObject()
  const bytes = objects.get(objectKey)

  for (const index of bytes.keys()) {
    objects.set(objectKey, Buffer.from(bytes.with(index, bytes[index] ^ 1)))
    await assert.rejects(readObject(objectKey), ALTERED_ERROR)
  }
})

test('an emptied object is detected', async () => {
  const objectKey = await writeObject()
  objects.set(objectKey, Buffer.alloc(0))

  await assert.rejects(readObject(objectKey), ALTERED_ERROR)
})

test('an object that was swapped for another of the same report is detected', async () => {
  const objectKey = await writeObject()
  objects.set(objectKey, objects.get(await writeObject()))

  await assert.rejects(readObject(objectKey), ALTERED_ERROR)
})

test('another data key does not decrypt an object', async () => {
  await assert.rejects(readEncryptedObject(store, randomBytes(32), await writeObject()), ALTERED_ERROR)
})

test('a missing object is an error that names its key', async () => {
  await assert.rejects(readObject('absent'), { name: 'CorruptObjectError', message: 'object absent is missing' })
})
