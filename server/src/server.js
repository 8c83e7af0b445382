import { buildApp } from './app.js'
import { rethrowWithVariable } from './config.js'
import { closeDependencies, createDependencies } from './dependencies.js'
import { jobGroups } from './featureJobs.js'
import { drainRequests } from './http/drainRequests.js'
import { startSupervisedWorker } from './jobs/supervisedWorker.js'

/**
 * Migrates the database, serves HTTP and runs the jobs. `overrides` replace dependencies, and `plugins` are
 * Fastify plugins registered before the routes. `close` lets the requests and jobs in progress finish.
 */
export async function startServer (config, { overrides, plugins } = {}) {
  const dependencies = await createDependencies(config, overrides)
  const workers = await Promise.all(jobGroups.map((jobs) => startSupervisedWorker(dependencies, jobs)))
  const app = buildApp(dependencies, plugins)
  await app.listen({ host: config.host, port: config.port }).catch(rethrowWithVariable('HOST and PORT'))

  async function close () {
    await Promise.all([drainRequests(app), ...workers.map((worker) => worker.stop())])
    await closeDependencies(dependencies)
  }

  return { app, dependencies, close }
}
