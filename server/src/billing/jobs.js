import { findUserIdsDueForRenewal, verifyRenewal } from './subscriptions.js'

export const billingJobs = [{
  name: 'verifyRenewal',
  run: (dependencies, { id }) => verifyRenewal(dependencies, id),
  findDueIds: findUserIdsDueForRenewal
}]
