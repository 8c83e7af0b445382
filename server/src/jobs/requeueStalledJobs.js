import { enqueueJob } from './enqueueJob.js'

/** graphile-worker keeps a killed worker's job locked for 4 hours, so the rows decide what is due. */
export async function requeueStalledJobs (dependencies, jobs) {
  for (const job of jobs.filter(({ findDueIds }) => findDueIds)) {
    for (const id of await job.findDueIds(dependencies)) {
      await enqueueJob(dependencies.database, job.name, { id })
    }
  }
}
