import { execFile } from 'node:child_process'
import { fileURLToPath } from 'node:url'

export const CLI_PATH = fileURLToPath(new URL('../src/cli.js', import.meta.url))

/** Runs an operator command as a process, on the database and storage of the test `server`. */
export function runCommand (server, commandArguments, variables) {
  const env = { ...process.env, ...server.environment.variables, ...variables }
  return new Promise((resolve) => {
    execFile(process.execPath, [CLI_PATH, ...commandArguments], { env }, (error, stdout, stderr) => {
      resolve({ exitCode: error ? error.code : 0, stdout, stderr })
    })
  })
}
