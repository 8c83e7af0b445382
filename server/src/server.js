import { buildApp } from './app.js'
import { closeDependencies, createDependencies } from './dependencies.js'
import { featureJobs } from './featureJobs.js'
import { drainRequests } from './http/drainRequests.js'
import { startWorker } from './jobs/worker.js'

/**
 * Migrates the database, serves HTTP and runs the jobs. `overrides` replace dependencies, and `plugins` are
 * Fastify plugins registered before the routes. `close` lets the requests and jobs in progress finish.
 */
export async function startServer (config, { overrides, plugins } = {}) {
  const dependencies = await createDependencies(config, overrides)
  const app = buildApp(dependencies, plugins)
  await app.listen({ host: config.host, port: config.port })
  const worker = await startWorker(dependencies, featureJobs)

  async function close () {
    await Promise.all([drainRequests(app), worker.stop()])
    await closeDependencies(dependencies)
  }

  return { app, dependencies, close }
}
