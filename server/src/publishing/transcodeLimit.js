import { enqueueJob } from '../jobs/enqueueJob.js'

// Must stay below the worker's concurrency, because a transcode can hold its job slot for an hour.
const MAX_TRANSCODES_PER_PROCESS = 2
const REQUEUE_DELAY_MS = 2000

let runningTranscodeCount = 0

async function isRenditionNeeded (database, reportId) {
  const report = await database.selectFrom('reports').select('probe').where('id', '=', reportId).executeTakeFirst()
  return report?.probe?.needsRendition
}

/**
 * Wraps `job`, whose `payload.id` is a report's. At the limit, a report that needs a rendition
 * returns to the queue, so that those which need none always find a free job slot.
 */
export function limitConcurrentTranscodes (job) {
  async function run (dependencies, payload) {
    const { database } = dependencies
    if (!await isRenditionNeeded(database, payload.id)) return job.run(dependencies, payload)
    if (runningTranscodeCount === MAX_TRANSCODES_PER_PROCESS) {
      return enqueueJob(database, job.name, payload, { delayMs: REQUEUE_DELAY_MS })
    }
    runningTranscodeCount += 1
    try {
      await job.run(dependencies, payload)
    } finally {
      runningTranscodeCount -= 1
    }
  }
  return { ...job, run }
}
