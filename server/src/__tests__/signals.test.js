import assert from 'node:assert/strict'
import { once } from 'node:events'
import { createServer } from 'node:net'
import { after, afterEach, test } from 'node:test'
import { waitUntil } from '../../../test-support/waitUntil.js'
import {
  createDeployment, createScenario, uploadAndBlockPublishing, waitForDelivery
} from '../../test-support/deployment.js'
import { startFileUpload } from '../../test-support/faults.js'
import { generateThreeSegmentVideo, hashBytes, uploadSegments } from '../../test-support/reports.js'

const video = await generateThreeSegmentVideo()
const expectedDelivery = { sha256: hashBytes(video), emailCount: 1 }

const deployment = await createDeployment()
afterEach(() => deployment.killServers())
after(() => deployment.close())

async function startDraining (server) {
  const exitCode = server.stop('SIGTERM')
  await waitUntil(() => server.getOutput().includes('draining requests and jobs'))
  return { exitCode }
}

test('SIGKILL during an upload loses no stored segment', async () => {
  const server = await deployment.startServer()
  const scenario = await createScenario(server, video)
  await startFileUpload(scenario.client, scenario.report, video)

  await server.stop('SIGKILL')
  const nextServer = await deployment.startServer()
  const client = nextServer.createClient(scenario.token)
  await uploadSegments(client, scenario.report, video, [1, 2])
  await client.post(`${scenario.path}/complete`)

  assert.deepEqual(await waitForDelivery(nextServer, scenario), expectedDelivery)
})

test('after SIGKILL during publishing, the next server publishes once', async (t) => {
  const server = await deployment.startServer()
  const scenario = await createScenario(server, video)
  const publishing = await uploadAndBlockPublishing(t, deployment, scenario, video)

  await server.stop('SIGKILL')
  await publishing.release()

  assert.deepEqual(await waitForDelivery(await deployment.startServer(), scenario), expectedDelivery)
})

test('after SIGKILL during alerting, the next server sends the alert', async (t) => {
  const unresponsiveSmtp = createServer().listen(0, '127.0.0.1')
  t.after(() => unresponsiveSmtp.close())
  await once(unresponsiveSmtp, 'listening')
  const scenario = await createScenario(await deployment.startServer(), video)
  await deployment.killServers()
  const server = await deployment.startServer({ SMTP_URL: `smtp://127.0.0.1:${unresponsiveSmtp.address().port}` })
  const client = server.createClient(scenario.token)
  await Promise.all([once(unresponsiveSmtp, 'connection'), client.put(`${scenario.path}/file`, video)])

  await server.stop('SIGKILL')

  assert.deepEqual(await waitForDelivery(await deployment.startServer(), scenario), expectedDelivery)
})

test('SIGTERM lets a running job finish', async (t) => {
  const server = await deployment.startServer()
  const scenario = await createScenario(server, video)
  const publishing = await uploadAndBlockPublishing(t, deployment, scenario, video)

  const { exitCode } = await startDraining(server)
  await publishing.release()

  assert.equal(await exitCode, 0)
  assert.match(server.getOutput(), /Completed task \d+ \(publishReport/)
})

test('SIGTERM lets an upload in progress finish', async () => {
  const server = await deployment.startServer()
  const scenario = await createScenario(server, video)
  const upload = await startFileUpload(scenario.client, scenario.report, video)

  const { exitCode } = await startDraining(server)
  const response = await upload.finish()

  assert.equal(response.statusCode, 200)
  assert.equal(await exitCode, 0)
})
