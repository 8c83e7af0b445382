import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { fileURLToPath } from 'node:url'
import { waitUntil } from '../../test-support/waitUntil.js'
import { createHttpClient } from './httpClient.js'

const MAIN_PATH = fileURLToPath(new URL('../src/main.js', import.meta.url))
const START_TIMEOUT_MS = 120_000

/**
 * Runs the production entry point as a child process, on `environment` from createTestEnvironment.
 * Rejects with its output if it exits instead of listening. `stop` resolves to the exit code.
 */
export async function startServerProcess (environment, variableOverrides) {
  const variables = { PATH: process.env.PATH, ...environment.variables, ...variableOverrides }
  const child = spawn(process.execPath, [MAIN_PATH], { env: variables })
  const closed = once(child, 'close')
  let output = ''
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => { output += chunk })

  const getUrl = () => output.match(/Server listening at (http:[^"]+)/)?.[1]
  await waitUntil(() => getUrl() || child.exitCode !== null, { timeoutMs: START_TIMEOUT_MS })
  const url = getUrl()
  if (!url) {
    const [exitCode] = await closed
    throw new Error(`server exited with code ${exitCode}: ${output}`)
  }

  return {
    url,
    variables,
    pid: child.pid,
    smtp: environment.smtp,
    client: createHttpClient(url),
    createClient: (token) => createHttpClient(url, token),
    getOutput: () => output,
    async stop (signal = 'SIGTERM') {
      child.kill(signal)
      const [exitCode] = await closed
      return exitCode
    }
  }
}
