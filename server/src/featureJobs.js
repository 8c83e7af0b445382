import { accountJobs } from './accounts/jobs.js'
import { alertJobs } from './alerts/jobs.js'
import { billingJobs } from './billing/jobs.js'
import { notificationJobs } from './notifications/jobs.js'
import { publishingJobs } from './publishing/jobs.js'
import { retentionJobs } from './retention/jobs.js'

export const featureJobs = [
  ...accountJobs,
  ...alertJobs,
  ...billingJobs,
  ...notificationJobs,
  ...publishingJobs,
  ...retentionJobs
]
