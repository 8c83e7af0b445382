import { once } from 'node:events'
import { setTimeout as delay } from 'node:timers/promises'
import { requeueStalledJobs } from './requeueStalledJobs.js'
import { startWorker } from './worker.js'

const RESTART_DELAY_MS = 1000

async function requeueAndStartWorker (dependencies, jobs) {
  await requeueStalledJobs(dependencies, jobs)
  return startWorker(dependencies, jobs)
}

/** graphile-worker stops when it fails to record a job's result, which one dropped connection can cause. */
async function superviseWorker (dependencies, jobs, firstWorker, stopSignal) {
  const stopRequested = once(stopSignal, 'abort')
  let worker = firstWorker
  while (!stopSignal.aborted) {
    try {
      worker ??= await requeueAndStartWorker(dependencies, jobs)
      // worker.promise is unsuitable: after several such failures it can stay pending forever.
      await Promise.race([once(worker.events, 'pool:gracefulShutdown'), stopRequested])
      await worker.stop()
    } catch (error) {
      dependencies.logger.error({ err: error }, 'job worker failed')
    }
    if (stopSignal.aborted) return
    dependencies.logger.warn(`restarting the job worker in ${RESTART_DELAY_MS} ms`)
    worker = null
    await delay(RESTART_DELAY_MS)
  }
}

/** Runs `jobs` until `stop()`, which resolves when those in progress have finished. */
export async function startSupervisedWorker (dependencies, jobs) {
  const controller = new AbortController()
  const firstWorker = await requeueAndStartWorker(dependencies, jobs)
  const stopped = superviseWorker(dependencies, jobs, firstWorker, controller.signal)
  return {
    stop () {
      controller.abort()
      return stopped
    }
  }
}
