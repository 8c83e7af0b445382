import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { createUniqueEmail } from '../../test-support/accounts.js'
import { createDeployment, createScenario, waitForDelivery } from '../../test-support/deployment.js'
import { generateThreeSegmentVideo, hashBytes, uploadSegments } from '../../test-support/reports.js'
import { createTestBucket, S3_SKIP_REASON } from '../../test-support/testBucket.js'

const video = await generateThreeSegmentVideo()
const expectedDelivery = { sha256: hashBytes(video), emailCount: 1 }

// Both start at once on an empty database, so their migrations race too.
const startTwoServers = (deployment, variables) =>
  Promise.all([deployment.startServer(variables), deployment.startServer(variables)])

const deployment = await createDeployment()
after(() => deployment.close())
const diskServers = await startTwoServers(deployment)

async function sendReportThroughBoth (servers) {
  const scenario = await createScenario(servers[0], video)
  const clients = servers.map((server) => server.createClient(scenario.token))
  for (const index of [0, 1, 2]) await uploadSegments(clients[index % 2], scenario.report, video, [index])
  await Promise.all(clients.map((client) => client.post(`${scenario.path}/complete`)))
  return waitForDelivery(servers[1], scenario)
}

test('two servers on one directory serve one upload, with one alert', async () => {
  assert.deepEqual(await sendReportThroughBoth(diskServers), expectedDelivery)
})

test('two servers on one S3 bucket serve one upload, with one alert', { skip: S3_SKIP_REASON }, async (t) => {
  const s3Deployment = await createDeployment()
  t.after(() => s3Deployment.close())
  const bucket = await createTestBucket()
  t.after(() => bucket.close())
  const servers = await startTwoServers(s3Deployment, { ...bucket.awsVariables, STORAGE_URL: bucket.storageUrl })

  assert.deepEqual(await sendReportThroughBoth(servers), expectedDelivery)
})

test('two servers share their rate limits', async () => {
  const email = createUniqueEmail()
  const statusCodes = []

  for (const server of [...diskServers, ...diskServers, ...diskServers]) {
    statusCodes.push((await server.client.post('/auth/code', { email })).statusCode)
  }

  assert.deepEqual(statusCodes, [202, 202, 202, 202, 202, 429])
})
