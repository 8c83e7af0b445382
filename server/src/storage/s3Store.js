import { NoSuchKey, paginateListObjectsV2, S3 } from '@aws-sdk/client-s3'

const CONNECTION_TIMEOUT_MS = 5000
const SOCKET_TIMEOUT_MS = 15_000

/** The SDK reads the endpoint, region and credentials from the standard AWS_* variables. */
export async function createS3Store (bucket) {
  const client = new S3({
    // Self-hosted S3 servers rarely have a DNS name per bucket.
    forcePathStyle: true,
    requestHandler: { connectionTimeout: CONNECTION_TIMEOUT_MS, socketTimeout: SOCKET_TIMEOUT_MS }
  })
  // Fails at startup on a wrong bucket, region or credential. Unlike HeadBucket, its error states the reason.
  await client.listObjectsV2({ Bucket: bucket, MaxKeys: 1 })

  return {
    async putObject (objectKey, chunks) {
      await client.putObject({ Bucket: bucket, Key: objectKey, Body: Buffer.concat(chunks), IfNoneMatch: '*' })
    },

    async getObject (objectKey) {
      try {
        const response = await client.getObject({ Bucket: bucket, Key: objectKey })
        return Buffer.concat(await response.Body.toArray())
      } catch (error) {
        if (error instanceof NoSuchKey) return null
        throw error
      }
    },

    async deleteObject (objectKey) {
      await client.deleteObject({ Bucket: bucket, Key: objectKey })
    },

    async * listObjects () {
      for await (const { Contents = [] } of paginateListObjectsV2({ client }, { Bucket: bucket })) {
        yield * Contents.map((object) => ({ objectKey: object.Key, modifiedAt: object.LastModified }))
      }
    }
  }
}
