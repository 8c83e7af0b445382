import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { startRangeServer } from './rangeServer.js'

const MAX_STDERR_LENGTH = 2000

// The input is untrusted. With one demuxer, it cannot be a playlist that names other files or URLs.
const INPUT_RESTRICTIONS = ['-f', 'mp4', '-protocol_whitelist', 'http,tcp']

async function waitForSuccess (child) {
  let stderr = ''
  child.stderr.on('data', (chunk) => { stderr = (stderr + chunk).slice(-MAX_STDERR_LENGTH) })
  const [[exitCode, signalName]] = await Promise.all([once(child, 'exit'), once(child.stderr, 'close')])
  if (exitCode !== 0) throw new Error(`ffmpeg exited with ${exitCode ?? signalName}: ${stderr.trim()}`)
}

async function runProcess (processArguments, readOutput, controller) {
  const child = spawn('ffmpeg', processArguments, {
    // The rest of the environment holds secrets, and perhaps a proxy that must not see the video.
    env: { PATH: process.env.PATH },
    stdio: ['ignore', 'pipe', 'pipe'],
    signal: controller.signal,
    killSignal: 'SIGKILL'
  })
  // Both are awaited, so that no write of readOutput is in flight when the caller sees an error.
  const [exit, output] = await Promise.allSettled([
    waitForSuccess(child),
    readOutput(child.stdout).catch((error) => {
      // An output that has ended is invalid because FFmpeg failed, and its own error says why.
      if (!child.stdout.readableEnded) controller.abort(error)
      throw error
    })
  ])
  controller.signal.throwIfAborted()
  if (exit.status === 'rejected') throw exit.reason
  if (output.status === 'rejected') throw output.reason
  return output.value
}

/**
 * Runs FFmpeg and resolves to the result of `readOutput(stdout)`. `getArguments(sourceArguments)`
 * returns its command line without the output, given the arguments that open `source` as an input.
 */
export async function runFfmpeg (source, { getArguments, timeoutMs, readOutput }) {
  const controller = new AbortController()
  // FFmpeg treats a failed read as the end of the file and would exit with 0.
  const rangeServer = await startRangeServer(source, (error) => controller.abort(error))
  const timer = setTimeout(() => controller.abort(new Error(`ffmpeg timed out after ${timeoutMs} ms`)), timeoutMs)
  try {
    const commandArguments = getArguments([...INPUT_RESTRICTIONS, '-i', rangeServer.url])
    return await runProcess(['-loglevel', 'error', ...commandArguments, 'pipe:1'], readOutput, controller)
  } finally {
    clearTimeout(timer)
    rangeServer.close()
  }
}
