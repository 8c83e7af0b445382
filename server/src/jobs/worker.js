import { Logger, parseCronItems, run, runMigrations } from 'graphile-worker'
import { runUnlessLocked } from '../database/advisoryLocks.js'
import { getJobKey } from './enqueueJob.js'

// Per worker. Each running job holds one of lockPool's connections.
const JOB_CONCURRENCY = 4
const PINO_LEVEL_BY_WORKER_LEVEL = { error: 'error', warning: 'warn', info: 'info', debug: 'debug' }

export function getWorkerOptions ({ pool, logger }) {
  const writeLog = (level, message) => logger[PINO_LEVEL_BY_WORKER_LEVEL[level]](message)
  return {
    pgPool: pool,
    logger: new Logger(() => writeLog),
    noHandleSignals: true,
    // Without batching, a failure to record a job's result is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } }
  }
}

/** requeueStalledJobs also enqueues jobs that are still running; the lock makes that duplicate a no-op. */
export function createTaskList (dependencies, jobs) {
  const createTask = (job) => (payload) =>
    runUnlessLocked(dependencies.lockPool, getJobKey(job.name, payload), () => job.run(dependencies, payload))
  return Object.fromEntries(jobs.map((job) => [job.name, createTask(job)]))
}

export function migrateJobQueue (dependencies) {
  return runMigrations(getWorkerOptions(dependencies))
}

// graphile-worker caches the error of its first poll, and would then never take a job.
function waitForFirstPoll ({ events }) {
  return new Promise((resolve, reject) => {
    events.once('job:start', resolve)
    events.once('worker:getJob:empty', resolve)
    events.once('worker:getJob:error', ({ error }) => reject(error))
    events.once('pool:gracefulShutdown', () => reject(new Error('the job worker stopped before its first poll')))
  })
}

/**
 * Resolves to graphile-worker's runner. A job is `{ name, run(dependencies, payload) }`, optionally with
 * a `cron` pattern, or with `findDueIds(dependencies)` for the ids of the rows that still need it.
 */
export async function startWorker (dependencies, jobs) {
  const cronItems = jobs.filter(({ cron }) => cron).map(({ name, cron }) => ({ task: name, match: cron }))
  const runner = await run({
    ...getWorkerOptions(dependencies),
    concurrency: JOB_CONCURRENCY,
    taskList: createTaskList(dependencies, jobs),
    parsedCronItems: parseCronItems(cronItems)
  })
  try {
    await waitForFirstPoll(runner)
  } catch (error) {
    await runner.stop()
    throw error
  }
  return runner
}
