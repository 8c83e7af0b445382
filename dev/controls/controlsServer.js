import formbody from '@fastify/formbody'
import { Eta } from 'eta'
import Fastify from 'fastify'
import { featureJobs } from '../../server/src/featureJobs.js'
import { requeueStalledJobs } from '../../server/src/jobs/requeueStalledJobs.js'

const DAY_MS = 24 * 60 * 60 * 1000
const DAY_COUNT_SCHEMA = {
  type: 'object',
  required: ['dayCount'],
  properties: { dayCount: { type: 'integer', minimum: 1, maximum: 3650 } }
}

const eta = new Eta({ views: import.meta.dirname })

async function renderPage ({ database, clock, smsSender }) {
  const accounts = await database.selectFrom('users')
    .innerJoin('entitlements', 'entitlements.userId', 'users.id')
    .select(['id', 'authSubject', 'trialEndsAt', 'renewsAt', 'isSubscribed'])
    .orderBy('authSubject')
    .execute()
  return eta.render('page', { accounts, now: clock.now(), texts: smsSender.messages.toReversed() })
}

/** Also removes a sandbox subscription, so that a purchase can be tried again. */
async function endTrial ({ database }, userId) {
  await database.updateTable('entitlements')
    .set({ trialEndsAt: new Date(), isSubscribed: false, renewsAt: null, receipt: null, subscriptionId: null })
    .where('userId', '=', userId)
    .execute()
}

/** Runs the jobs that the skipped time would have run. */
async function advanceClock (dependencies, dayCount) {
  dependencies.clock.advance(dayCount * DAY_MS)
  for (const job of featureJobs.filter(({ cron }) => cron)) await job.run(dependencies, {})
  await requeueStalledJobs(dependencies, featureJobs)
}

export async function startControls (dependencies, port) {
  const app = Fastify({ forceCloseConnections: true })
  app.register(formbody)

  app.get('/', async (request, reply) => reply.type('text/html; charset=utf-8').send(await renderPage(dependencies)))
  app.post('/accounts/:userId/end-trial', async (request, reply) => {
    await endTrial(dependencies, request.params.userId)
    return reply.redirect('/', 303)
  })
  app.post('/clock/advance', { schema: { body: DAY_COUNT_SCHEMA } }, async (request, reply) => {
    await advanceClock(dependencies, request.body.dayCount)
    return reply.redirect('/', 303)
  })
  app.post('/clock/reset', async (request, reply) => {
    dependencies.clock.reset()
    return reply.redirect('/', 303)
  })

  await app.listen({ host: '127.0.0.1', port })
  return app
}
