import { addHours } from 'date-fns/addHours'

const MAX_ALERTS_PER_DAY = 2000

/**
 * Counts one alert against the user's daily limit. The HTTP rate limiter cannot serve here: its windows
 * follow system time, whereas `resetsAt` becomes an alert's nextAttemptAt, which follows the injected clock.
 */
export async function consumeAlertQuota (database, userId, now) {
  await database.deleteFrom('alertQuotas').where('userId', '=', userId).where('resetsAt', '<=', now).execute()
  const { alertCount, resetsAt } = await database.insertInto('alertQuotas')
    .values({ userId, alertCount: 1, resetsAt: addHours(now, 24) })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({
      alertCount: (expression) => expression('alertQuotas.alertCount', '+', 1)
    }))
    .returningAll()
    .executeTakeFirstOrThrow()
  return { isExceeded: alertCount > MAX_ALERTS_PER_DAY, resetsAt }
}
