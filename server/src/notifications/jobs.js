import { findReportIdsDueForCommentEmail, sendCommentEmail } from './commentEmail.js'
import { findUserIdsDueForExpiryReminder, sendExpiryReminder } from './expiryReminder.js'

export const notificationJobs = [
  {
    name: 'sendCommentEmail',
    run: (dependencies, { id }) => sendCommentEmail(dependencies, id),
    findDueIds: findReportIdsDueForCommentEmail
  },
  {
    name: 'sendExpiryReminder',
    run: (dependencies, { id }) => sendExpiryReminder(dependencies, id),
    findDueIds: findUserIdsDueForExpiryReminder
  }
]
