import { enqueueJob } from '../jobs/enqueueJob.js'
import { publishReport } from './publishReport.js'
import { listProcessingReportIds } from './queries.js'
import { RETRY_JOB_NAME, retryDerivedFiles } from './retryDerivedFiles.js'
import { limitConcurrentTranscodes } from './transcodeLimit.js'

const PUBLISH_JOB_NAME = 'publishReport'

export const publishingJobs = [
  { name: PUBLISH_JOB_NAME, run: publishReport, findDueIds: listProcessingReportIds },
  { name: RETRY_JOB_NAME, run: retryDerivedFiles }
].map(limitConcurrentTranscodes)

export function enqueuePublishJob (transaction, reportId) {
  return enqueueJob(transaction, PUBLISH_JOB_NAME, { id: reportId })
}
