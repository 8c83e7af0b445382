import { randomUUID } from 'node:crypto'
import { S3 } from '@aws-sdk/client-s3'
import pMap from 'p-map'
import { createS3Store } from '../src/storage/s3Store.js'

export const S3_SKIP_REASON = !process.env.TEST_S3_ENDPOINT && 'TEST_S3_ENDPOINT is not set'

// Fixed credentials keep a developer's own AWS account out of the tests.
const AWS_VARIABLES = {
  AWS_ENDPOINT_URL_S3: process.env.TEST_S3_ENDPOINT,
  AWS_REGION: 'us-east-1',
  AWS_ACCESS_KEY_ID: 'sitereel',
  AWS_SECRET_ACCESS_KEY: 'sitereel-test'
}

/** Creates a bucket at TEST_S3_ENDPOINT, and points this process's AWS SDK there. */
export async function createTestBucket () {
  Object.assign(process.env, AWS_VARIABLES)
  const bucket = `sitereel-test-${randomUUID()}`
  const client = new S3({ forcePathStyle: true })
  await client.createBucket({ Bucket: bucket })

  return {
    storageUrl: `s3://${bucket}`,
    awsVariables: AWS_VARIABLES,
    async close () {
      const store = await createS3Store(bucket)
      await pMap(store.listObjects(), ({ objectKey }) => store.deleteObject(objectKey), { concurrency: 16 })
      await client.deleteBucket({ Bucket: bucket })
    }
  }
}
