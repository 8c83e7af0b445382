import { once } from 'node:events'
import { readConfig } from './config.js'
import { startServer } from './server.js'

try {
  const stopRequested = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')])
  const server = await startServer(readConfig(process.env))
  await stopRequested
  server.dependencies.logger.info('draining requests and jobs')
  await server.close()
} catch (error) {
  console.error(`sitereel: ${error.message}`)
  process.exit(1)
}
