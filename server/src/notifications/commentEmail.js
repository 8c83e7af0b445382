import { subMinutes } from 'date-fns/subMinutes'
import { enqueueJob } from '../jobs/enqueueJob.js'
import { buildCommentEmail } from './buildCommentEmail.js'
import { sendNotification } from './sendNotification.js'

const MIN_EMAIL_INTERVAL_MINUTES = 10

/** Runs in the transaction that inserts `comment`, so that no comment goes unreported. */
export async function scheduleCommentEmail (transaction, { id, reportId }) {
  await transaction.insertInto('commentNotifications').values({ commentId: id, reportId }).execute()
  await enqueueJob(transaction, 'sendCommentEmail', { id: reportId })
}

function selectDueReports ({ database, clock }) {
  const now = clock.now()
  return database.selectFrom('reports')
    .innerJoin('users', 'users.id', 'reports.userId')
    .where('reports.id', 'in', database.selectFrom('commentNotifications').select('reportId'))
    .where('reports.expiresAt', '>', now)
    .where('users.disabledAt', 'is', null)
    .where((expression) => expression('commentEmailSentAt', 'is', null)
      .or('commentEmailSentAt', '<=', subMinutes(now, MIN_EMAIL_INTERVAL_MINUTES)))
}

export async function findReportIdsDueForCommentEmail (dependencies) {
  const reports = await selectDueReports(dependencies).select('reports.id').execute()
  return reports.map(({ id }) => id)
}

function listUnreportedComments (database, reportId) {
  return database.selectFrom('commentNotifications')
    .innerJoin('comments', 'comments.id', 'commentNotifications.commentId')
    .select(['id', 'authorName', 'body', 'videoTimeS'])
    .where('commentNotifications.reportId', '=', reportId)
    .orderBy('sequenceNumber')
    .execute()
}

/** Within the interval this does nothing; the comments wait, and go together in the next email. */
export async function sendCommentEmail (dependencies, reportId) {
  const { config, database, clock } = dependencies
  const report = await selectDueReports(dependencies)
    .select(['jobName', 'publicToken', 'authSubject'])
    .where('reports.id', '=', reportId)
    .executeTakeFirst()
  if (!report) return

  const comments = await listUnreportedComments(database, reportId)
  await sendNotification(dependencies, buildCommentEmail(config, report.authSubject, report, comments))
  await database.transaction().execute(async (transaction) => {
    await transaction.updateTable('reports').set({ commentEmailSentAt: clock.now() }).where('id', '=', reportId).execute()
    await transaction.deleteFrom('commentNotifications').where('commentId', 'in', comments.map(({ id }) => id)).execute()
  })
}
