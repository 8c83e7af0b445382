import { spawn } from 'node:child_process'
import { createRequire } from 'node:module'
import path from 'node:path'

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli')
const PRELOAD_PATH = path.join(import.meta.dirname, 'promiseWithResolvers.cjs')

/** Runs Expo's CLI on the dev entry point, without an Expo account or any request to Expo's servers. */
export function spawnExpo (commandArguments, variables) {
  return spawn(process.execPath, ['--require', PRELOAD_PATH, EXPO_CLI_PATH, ...commandArguments], {
    cwd: path.dirname(import.meta.dirname),
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_NO_TYPESCRIPT_SETUP: '1', EXPO_OFFLINE: '1', ...variables },
    stdio: 'inherit'
  })
}
