import { accountJobs } from './accounts/jobs.js'
import { alertJobs } from './alerts/jobs.js'
import { billingJobs } from './billing/jobs.js'
import { requeueStalledJobs } from './jobs/requeueStalledJobs.js'
import { notificationJobs } from './notifications/jobs.js'
import { publishingJobs } from './publishing/jobs.js'
import { retentionJobs } from './retention/jobs.js'

const requeueJob = {
  name: 'requeueStalledJobs',
  cron: '* * * * *',
  run: (dependencies) => requeueStalledJobs(dependencies, featureJobs)
}

// Each group gets a worker of its own, so an unresponsive mail server cannot delay publishing.
export const jobGroups = [
  publishingJobs,
  [...accountJobs, ...alertJobs, ...billingJobs, ...notificationJobs, ...retentionJobs, requeueJob]
]

export const featureJobs = jobGroups.flat()
