import { addMilliseconds } from 'date-fns/addMilliseconds'
import { milliseconds } from 'date-fns/milliseconds'
import { enqueueJob } from '../jobs/enqueueJob.js'
import { isReportExpired } from '../reports/reportExpiry.js'
import { buildAlertEmail, buildAlertSms } from './alertMessages.js'
import { consumeAlertQuota } from './alertQuota.js'
import { getPermanentErrorCode } from './deliveryErrors.js'
import { findDueAlert, updateAlert } from './queries.js'

const RETRY_DELAYS_MS = [
  { seconds: 10 }, { minutes: 1 }, { minutes: 5 }, { minutes: 15 }, { hours: 1 }, { hours: 4 }, { hours: 12 }
].map(milliseconds)

async function deliverAlert (dependencies, report, alert) {
  const { config, mailer, smsSender } = dependencies
  if (alert.channel === 'sms') return smsSender.sendSms(buildAlertSms(config, report, alert))
  const { messageId } = await mailer.sendMail(await buildAlertEmail(dependencies, report, alert))
  return { providerId: messageId }
}

async function recordFailure ({ database, clock, logger }, alert, error) {
  const attemptCount = alert.attemptCount + 1
  logger.warn({ err: error, alertId: alert.id, attemptCount }, `${alert.channel} alert attempt failed`)

  const permanentErrorCode = getPermanentErrorCode(error)
  const isLastAttempt = attemptCount > RETRY_DELAYS_MS.length
  if (permanentErrorCode || isLastAttempt) {
    const errorCode = permanentErrorCode ?? 'provider_unavailable'
    return updateAlert(database, alert.id, { attemptCount, state: 'failed', error: errorCode })
  }

  const delayMs = RETRY_DELAYS_MS[attemptCount - 1]
  await updateAlert(database, alert.id, { attemptCount, nextAttemptAt: addMilliseconds(clock.now(), delayMs) })
  await enqueueJob(database, 'sendAlert', { id: alert.id }, { delayMs })
}

/** Makes one delivery attempt if the alert is due. A crash before the update repeats it: at least once. */
export async function sendAlert (dependencies, alertId) {
  const { database, clock } = dependencies
  const now = clock.now()
  const alert = await findDueAlert(database, alertId, now)
  if (!alert) return

  const report = await database.selectFrom('reports')
    .selectAll()
    .where('id', '=', alert.reportId)
    .executeTakeFirstOrThrow()
  if (isReportExpired(report, now)) return updateAlert(database, alertId, { state: 'failed', error: 'report_expired' })

  // Retries do not count against the quota.
  if (alert.attemptCount === 0) {
    const quota = await consumeAlertQuota(database, report.userId, now)
    if (quota.isExceeded) return updateAlert(database, alertId, { nextAttemptAt: quota.resetsAt })
  }

  try {
    const { providerId } = await deliverAlert(dependencies, report, alert)
    await updateAlert(database, alertId, { attemptCount: alert.attemptCount + 1, state: 'sent', providerId })
  } catch (error) {
    await recordFailure(dependencies, alert, error)
  }
}
