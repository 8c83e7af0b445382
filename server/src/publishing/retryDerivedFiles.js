import { enqueueJob } from '../jobs/enqueueJob.js'
import { createMissingFiles } from './derivedFiles.js'
import { findReportInState } from './queries.js'

export const RETRY_JOB_NAME = 'retryDerivedFiles'

const FIRST_RETRY_DELAY_MS = 10_000

export function enqueueRetryJob (transaction, reportId) {
  return enqueueJob(transaction, RETRY_JOB_NAME, { id: reportId }, { delayMs: FIRST_RETRY_DELAY_MS })
}

/** Throws while a file still fails, so that the job queue runs it again with exponential backoff. */
export async function retryDerivedFiles (dependencies, { id }) {
  const report = await findReportInState(dependencies.database, id, 'published')
  if (!report) return
  const failedKinds = await createMissingFiles(dependencies, report)
  if (failedKinds.length > 0) throw new Error(`report ${id} still has no ${failedKinds.join(' or ')}`)
}
