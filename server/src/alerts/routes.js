import { alertListSchema, resendAlertsSchema } from '@sitereel/contract'
import { createRateLimiter } from '../http/rateLimiter.js'
import { idParamsSchema } from '../http/schemas.js'
import { getOwnReport } from '../reports/reportQueries.js'
import { assertResendable, resendAlerts } from './resendAlerts.js'

export function registerAlertRoutes (app, dependencies) {
  const { database, clock } = dependencies
  const resendsPerReport = createRateLimiter(dependencies, {
    name: 'resendsPerReport',
    points: 5,
    durationS: 60 * 60,
    message: 'at most 5 resends per report per hour'
  })

  app.post('/reports/:id/resend', {
    schema: {
      summary: 'Send alerts again, or to more recipients, and return the new alerts',
      params: idParamsSchema,
      body: resendAlertsSchema.nullish(),
      response: { 200: alertListSchema }
    }
  }, async ({ userId, params, body }) => {
    const report = await getOwnReport(database, userId, params.id)
    assertResendable(report, clock.now())
    await resendsPerReport.consume(report.id)
    return { alerts: await resendAlerts(dependencies, report, body ?? {}) }
  })
}
