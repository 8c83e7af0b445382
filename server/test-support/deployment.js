import pg from 'pg'
import { waitUntil } from '../../test-support/waitUntil.js'
import { createRecipient, signInWithCode } from './accounts.js'
import { createReport, getDigest, getReport, hashBytes } from './reports.js'
import { startServerProcess } from './serverProcess.js'
import { createTestEnvironment, runAdminQuery } from './testEnvironment.js'

/** A test environment for any number of production server processes, which `close` kills. */
export async function createDeployment () {
  const environment = await createTestEnvironment()
  const servers = []
  const killServers = () => Promise.all(servers.map((server) => server.stop('SIGKILL')))

  return {
    ...environment,
    async startServer (variables) {
      const server = await startServerProcess(environment, { PORT: '0', ...variables })
      servers.push(server)
      return server
    },
    killServers,
    async close () {
      await killServers()
      await environment.close()
    }
  }
}

/** Signs a new user in, and creates a Live report of `video` for one new recipient. */
export async function createScenario (server, video) {
  const { token } = (await signInWithCode(server)).body
  const client = server.createClient(token)
  const recipient = await createRecipient(client)
  const report = await createReport(client, { mode: 'live', recipientIds: [recipient.id], ...getDigest(video, 'live') })
  return { token, client, recipient, report, path: `/reports/${report.id}` }
}

/** Waits until the scenario's alert is sent. Resolves to what its recipient got. */
export async function waitForDelivery (server, { token, recipient, report }) {
  const client = server.createClient(token)
  await waitUntil(async () => (await getReport(client, report.id)).alerts[0]?.state === 'sent', { timeoutMs: 120_000 })
  const original = await client.get(`${new URL(report.shareUrl).pathname}/original`)
  return { sha256: hashBytes(original.bytes), emailCount: server.smtp.getMessagesTo(recipient.email).length }
}

async function listConnections (databaseName) {
  const query = "select pid, wait_event from pg_stat_activity where datname = $1 and backend_type = 'client backend'"
  return (await runAdminQuery(`${query} and application_name <> 'test'`, [databaseName])).rows
}

/** Uploads `video`, and holds its publish job inside its last transaction, by locking the alerts table. */
export async function uploadAndBlockPublishing (testContext, { databaseName, variables }, scenario, video) {
  const lockClient = new pg.Client({ connectionString: variables.DATABASE_URL, application_name: 'test' })
  await lockClient.connect()
  testContext.after(() => lockClient.end())
  await lockClient.query('begin; lock table alerts in exclusive mode')
  await scenario.client.put(`${scenario.path}/file`, video)
  await waitUntil(async () => (await listConnections(databaseName)).some((row) => row.wait_event === 'relation'))
  return { release: () => lockClient.end() }
}

/** Ends the server's connections to this deployment's database, and no others. */
export async function dropServerConnections ({ databaseName }) {
  const pids = (await listConnections(databaseName)).map(({ pid }) => pid)
  await runAdminQuery('select pg_terminate_backend(pid) from unnest($1::integer[]) as pid', [pids])
  await waitUntil(async () => (await listConnections(databaseName)).every(({ pid }) => !pids.includes(pid)))
}
