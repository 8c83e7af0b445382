import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { cp } from 'node:fs/promises'
import { after, test } from 'node:test'
import { waitUntil } from '../../../test-support/waitUntil.js'
import {
  createDeployment, createScenario, dropServerConnections, uploadAndBlockPublishing, waitForDelivery
} from '../../test-support/deployment.js'
import { generateThreeSegmentVideo, hashBytes, uploadSegments } from '../../test-support/reports.js'
import { runAdminQuery } from '../../test-support/testEnvironment.js'

const video = await generateThreeSegmentVideo()
const expectedDelivery = { sha256: hashBytes(video), emailCount: 1 }

const deployment = await createDeployment()
after(() => deployment.close())
const server = await deployment.startServer()

async function runDuringOutage (callback) {
  await runAdminQuery(`alter database ${deployment.databaseName} allow_connections false`)
  await dropServerConnections(deployment)
  try {
    return await callback()
  } finally {
    await runAdminQuery(`alter database ${deployment.databaseName} allow_connections true`)
  }
}

/** Backs up the database and then the objects, and starts a new server on a restored copy. */
async function restoreBackup (t) {
  const newDeployment = await createDeployment()
  t.after(() => newDeployment.close())
  const dump = execFileSync('pg_dump', ['--format=custom', deployment.variables.DATABASE_URL])
  await cp(deployment.storageDirectory, newDeployment.storageDirectory, { recursive: true })
  execFileSync('pg_restore', ['--exit-on-error', '--dbname', newDeployment.variables.DATABASE_URL], { input: dump })
  return newDeployment.startServer({ MASTER_KEY: deployment.variables.MASTER_KEY })
}

test('GET /health is 503 while the database is down', async () => {
  const response = await runDuringOutage(() => server.client.get('/health'))

  assert.deepEqual([response.statusCode, response.body.code], [503, 'service_unavailable'])
})

test('an upload gets 503 while the database is down, and then resumes', async () => {
  const scenario = await createScenario(server, video)
  const postComplete = () => scenario.client.post(`${scenario.path}/complete`)
  await uploadSegments(scenario.client, scenario.report, video)

  const response = await runDuringOutage(postComplete)
  await postComplete()

  assert.equal(response.statusCode, 503)
  assert.deepEqual(await waitForDelivery(server, scenario), expectedDelivery)
})

test('a publish job whose connections are dropped runs again', async (t) => {
  const scenario = await createScenario(server, video)
  const publishing = await uploadAndBlockPublishing(t, deployment, scenario, video)

  await dropServerConnections(deployment)
  await publishing.release()

  assert.deepEqual(await waitForDelivery(server, scenario), expectedDelivery)
})

test('a job worker that a database outage has stopped restarts, and publishes the report', async (t) => {
  const scenario = await createScenario(server, video)
  const publishing = await uploadAndBlockPublishing(t, deployment, scenario, video)
  const outputOffset = server.getOutput().length

  await runDuringOutage(() => waitUntil(() => server.getOutput().includes('restarting the job worker', outputOffset)))
  await publishing.release()

  assert.deepEqual(await waitForDelivery(server, scenario), expectedDelivery)
})

test('a restored backup serves a published report without alerting again', async (t) => {
  const scenario = await createScenario(server, video)
  await scenario.client.put(`${scenario.path}/file`, video)
  await waitForDelivery(server, scenario)

  const newServer = await restoreBackup(t)

  assert.deepEqual(await waitForDelivery(newServer, scenario), { ...expectedDelivery, emailCount: 0 })
})

test('a backup that was taken during publishing publishes the report when restored', async (t) => {
  const scenario = await createScenario(server, video)
  await uploadAndBlockPublishing(t, deployment, scenario, video)

  const newServer = await restoreBackup(t)

  assert.deepEqual(await waitForDelivery(newServer, scenario), expectedDelivery)
})
