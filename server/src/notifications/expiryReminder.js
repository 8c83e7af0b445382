import { addHours } from 'date-fns/addHours'
import { subHours } from 'date-fns/subHours'
import { buildExpiryReminder } from './buildExpiryReminder.js'
import { sendNotification } from './sendNotification.js'

const NOTICE_PERIOD_HOURS = 14 * 24
const MIN_REMINDER_INTERVAL_HOURS = 7 * 24

function selectDueReports ({ database, clock }) {
  const now = clock.now()
  return database.selectFrom('reports')
    .innerJoin('users', 'users.id', 'reports.userId')
    .where('reports.state', '=', 'published')
    .where('reports.expiresAt', '>', now)
    .where('reports.expiresAt', '<=', addHours(now, NOTICE_PERIOD_HOURS))
    .where('reports.expiryReminderSentAt', 'is', null)
    .where('users.disabledAt', 'is', null)
    .where((expression) => expression('users.expiryReminderSentAt', 'is', null)
      .or('users.expiryReminderSentAt', '<=', subHours(now, MIN_REMINDER_INTERVAL_HOURS)))
}

export async function findUserIdsDueForExpiryReminder (dependencies) {
  const rows = await selectDueReports(dependencies).select('userId').distinct().execute()
  return rows.map(({ userId }) => userId)
}

/** The archive links go to the sign-in address: the profile's email is unverified, and may be absent. */
export async function sendExpiryReminder (dependencies, userId) {
  const { config, database, clock } = dependencies
  const reports = await selectDueReports(dependencies)
    .select(['reports.id', 'jobName', 'publicToken', 'recordedAt', 'timeZone', 'expiresAt', 'authSubject'])
    .where('userId', '=', userId)
    .orderBy('expiresAt')
    .execute()
  if (reports.length === 0) return

  await sendNotification(dependencies, buildExpiryReminder(config, reports[0].authSubject, reports))
  const values = { expiryReminderSentAt: clock.now() }
  await database.transaction().execute(async (transaction) => {
    await transaction.updateTable('users').set(values).where('id', '=', userId).execute()
    await transaction.updateTable('reports').set(values).where('id', 'in', reports.map(({ id }) => id)).execute()
  })
}
