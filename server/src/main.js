import { once } from 'node:events'
import { readConfig } from './config.js'
import { startServer } from './server.js'

// A worker stops after minutes without a database. A server without its worker would accept reports and never
// publish them, so it exits for its supervisor to restart it.
function throwWorkerStopped () {
  throw new Error('the job worker stopped unexpectedly')
}

try {
  const stopRequested = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')])
  const server = await startServer(readConfig(process.env))
  await Promise.race([stopRequested, server.workerStopped.then(throwWorkerStopped)])
  server.dependencies.logger.info('draining requests and jobs')
  await server.close()
} catch (error) {
  console.error(`sitereel: ${error.message}`)
  process.exit(1)
}
