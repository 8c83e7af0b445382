import assert from 'node:assert/strict'
import { randomBytes, randomUUID } from 'node:crypto'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { Readable } from 'node:stream'
import { after, before, describe, test } from 'node:test'
import { pathToFileURL } from 'node:url'
import pMap from 'p-map'
import { createTestBucket, S3_SKIP_REASON } from '../../../test-support/testBucket.js'
import { createObjectStore } from '../objectStore.js'

const S3_PAGE_SIZE = 1000

async function createTestDirectory () {
  const directory = await mkdtemp(path.join(tmpdir(), 'sitereel store-'))
  return { storageUrl: pathToFileURL(directory).href, close: () => rm(directory, { recursive: true }) }
}

for (const { name, createStorage, skip } of [
  { name: 'the disk store', createStorage: createTestDirectory },
  { name: 'the S3 store', createStorage: createTestBucket, skip: S3_SKIP_REASON }
]) {
  describe(name, { skip }, () => {
    let storage, store
    before(async () => {
      storage = await createStorage()
      store = await createObjectStore(storage.storageUrl)
    })
    after(() => storage.close())

    async function putNewObject (bytes = Buffer.from('first')) {
      const objectKey = randomUUID()
      await store.putObject(objectKey, bytes)
      return objectKey
    }

    const listObjects = () => Readable.from(store.listObjects()).toArray()

    test('returns the bytes that were stored', async () => {
      const bytes = randomBytes(1024 * 1024 + 28)

      const objectKey = await putNewObject(bytes)

      assert.ok(bytes.equals(await store.getObject(objectKey)))
    })

    test('stores an array of Buffers as their concatenation', async () => {
      const objectKey = await putNewObject([Buffer.from('one '), Buffer.alloc(0), Buffer.from('object')])

      assert.equal(String(await store.getObject(objectKey)), 'one object')
    })

    test('returns null for an absent key', async () => {
      assert.equal(await store.getObject(randomUUID()), null)
    })

    test('never overwrites an object', async () => {
      const objectKey = await putNewObject(Buffer.from('first'))

      await assert.rejects(store.putObject(objectKey, Buffer.from('second')))

      assert.equal(String(await store.getObject(objectKey)), 'first')
    })

    test('deletes an object', async () => {
      const objectKey = await putNewObject()

      await store.deleteObject(objectKey)

      assert.equal(await store.getObject(objectKey), null)
    })

    test('ignores the deletion of an absent key', async () => {
      await assert.doesNotReject(store.deleteObject(randomUUID()))
    })

    test('lists an object with the time when it was stored', async () => {
      const objectKey = await putNewObject()

      const { modifiedAt } = (await listObjects()).find((object) => object.objectKey === objectKey)

      assert.ok(Math.abs(Date.now() - modifiedAt.getTime()) < 60_000)
    })

    test('lists more objects than one S3 response holds', async () => {
      const newKeys = await pMap(Array.from({ length: S3_PAGE_SIZE + 1 }), () => putNewObject(), { concurrency: 16 })

      const listedKeys = new Set((await listObjects()).map(({ objectKey }) => objectKey))

      assert.deepEqual(newKeys.filter((objectKey) => !listedKeys.has(objectKey)), [])
    })
  })
}

describe('an S3 store whose bucket is gone', { skip: S3_SKIP_REASON }, () => {
  let bucket, store
  before(async () => {
    bucket = await createTestBucket()
    store = await createObjectStore(bucket.storageUrl)
    await bucket.close()
  })

  test('is unavailable, rather than missing each object', async () => {
    await assert.rejects(store.getObject(randomUUID()), { code: 'service_unavailable' })
  })

  test('cannot be opened', async () => {
    await assert.rejects(createObjectStore(bucket.storageUrl), { name: 'NoSuchBucket' })
  })
})
