import { isSenderRequest } from './pageUrls.js'

function recordFirstView ({ database, clock }, reportId) {
  return database.updateTable('reports')
    .set({ firstViewedAt: clock.now() })
    .where('id', '=', reportId)
    .where('firstViewedAt', 'is', null)
    .execute()
}

export function registerViewRoutes (app, dependencies) {
  app.post('/views', { schema: { summary: 'Record that a recipient watched the video' } }, async (request, reply) => {
    if (!isSenderRequest(request)) await recordFirstView(dependencies, request.report.id)
    return reply.code(204).send()
  })
}
