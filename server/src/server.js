import { buildApp } from './app.js'
import { rethrowWithVariable } from './config.js'
import { closeDependencies, createDependencies } from './dependencies.js'
import { featureJobs, jobGroups } from './featureJobs.js'
import { drainRequests } from './http/drainRequests.js'
import { requeueStalledJobs } from './jobs/requeueStalledJobs.js'
import { startWorker } from './jobs/worker.js'

/**
 * Migrates the database, serves HTTP and runs the jobs. `overrides` replace dependencies, and `plugins` are
 * Fastify plugins registered before the routes. `close` lets the requests and jobs in progress finish.
 */
export async function startServer (config, { overrides, plugins } = {}) {
  const dependencies = await createDependencies(config, overrides)
  await requeueStalledJobs(dependencies, featureJobs)
  const workers = await Promise.all(jobGroups.map((jobs) => startWorker(dependencies, jobs)))
  const app = buildApp(dependencies, plugins)
  await app.listen({ host: config.host, port: config.port }).catch(rethrowWithVariable('HOST and PORT'))

  async function close () {
    await Promise.all([drainRequests(app), ...workers.map((worker) => worker.stop())])
    await closeDependencies(dependencies)
  }

  return { app, dependencies, close, workerStopped: Promise.race(workers.map(({ promise }) => promise)) }
}
