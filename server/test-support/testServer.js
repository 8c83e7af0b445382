import { runOnce } from 'graphile-worker'
import { createMovableClock } from '../../dev/server/movableClock.js'
import { buildApp } from '../src/app.js'
import { readConfig } from '../src/config.js'
import { closeDependencies, createDependencies } from '../src/dependencies.js'
import { featureJobs } from '../src/featureJobs.js'
import { drainRequests } from '../src/http/drainRequests.js'
import { requeueStalledJobs } from '../src/jobs/requeueStalledJobs.js'
import { createTaskList, getWorkerOptions } from '../src/jobs/worker.js'
import { createLogger } from '../src/logger.js'
import { startServer } from '../src/server.js'
import { createHttpClient } from './httpClient.js'
import { createTestEnvironment } from './testEnvironment.js'

function createTestLogger () {
  return Object.assign(createLogger(process.stderr), { level: process.env.TEST_LOG_LEVEL ?? 'silent' })
}

async function startServerWithoutWorker (config, { overrides, plugins }) {
  const dependencies = await createDependencies(config, overrides)
  const app = buildApp(dependencies, plugins)
  await app.listen({ host: config.host, port: config.port })
  return { app, dependencies, close: () => drainRequests(app).then(() => closeDependencies(dependencies)) }
}

/** Runs every job that is due by the server's clock, and those that they enqueue. Cron jobs do not run. */
async function drainJobs (dependencies) {
  await requeueStalledJobs(dependencies, featureJobs)
  await runOnce({ ...getWorkerOptions(dependencies), taskList: createTaskList(dependencies, featureJobs) })
}

/**
 * Starts the server in this process, on a test environment of its own. Jobs wait for `drainJobs()` unless
 * `runJobs` starts the real worker. `config` replaces values of readConfig. TEST_LOG_LEVEL enables the log.
 */
export async function startTestServer ({ runJobs = false, overrides, plugins, config } = {}) {
  const environment = await createTestEnvironment()
  const start = runJobs ? startServer : startServerWithoutWorker
  const { app, dependencies, close } = await start({ ...readConfig(environment.variables), ...config }, {
    overrides: { clock: createMovableClock(), logger: createTestLogger(), ...overrides },
    plugins
  }).catch(async (error) => {
    await environment.close()
    throw error
  })
  const url = app.listeningOrigin

  return {
    url,
    app,
    dependencies,
    database: dependencies.database,
    clock: dependencies.clock,
    environment,
    smtp: environment.smtp,
    storageDirectory: environment.storageDirectory,
    client: createHttpClient(url),
    createClient: (token) => createHttpClient(url, token),
    drainJobs: () => drainJobs(dependencies),
    async close () {
      // A browser's paused video request would otherwise last until the drain timeout.
      app.server.closeAllConnections()
      await close()
      await environment.close()
    }
  }
}
