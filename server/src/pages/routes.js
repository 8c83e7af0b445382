import compress from '@fastify/compress'
import formBody from '@fastify/formbody'
import { ApiError } from '@sitereel/contract'
import { registerCommentRoutes } from '../comments/routes.js'
import { registerEvidenceRoutes, registerSigningKeyRoute } from '../evidence/routes.js'
import { isReportExpired } from '../reports/reportExpiry.js'
import { registerAssetRoutes } from './assets.js'
import { registerFileRoutes } from './fileRoutes.js'
import { getPageUrls } from './pageUrls.js'
import { sendReportPage } from './reportPage.js'
import { registerSecurityHeaders } from './securityHeaders.js'
import { sendErrorPage, sendNotFoundPage, sendPendingPage } from './statusPages.js'
import { registerViewRoutes } from './viewRoutes.js'

const TOKEN_PATTERN = /^[A-Za-z0-9]{32}$/

function findReportByToken (database, token) {
  if (!TOKEN_PATTERN.test(token)) return undefined
  return database.selectFrom('reports').selectAll().where('publicToken', '=', token).executeTakeFirst()
}

async function loadReport ({ database, clock }, request) {
  request.report = await findReportByToken(database, request.params.token)
  if (!request.report) throw new ApiError('not_found', 'no report has this token')
  if (isReportExpired(request.report, clock.now())) {
    throw new ApiError('report_expired', `report ${request.report.id} has expired`)
  }
}

async function assertPublished ({ report }) {
  if (report.state !== 'published') throw new ApiError('not_found', `report ${report.id} is ${report.state}`)
}

async function registerPublishedReportRoutes (app, { dependencies }) {
  app.addHook('preHandler', assertPublished)
  registerFileRoutes(app, dependencies)
  registerCommentRoutes(app, dependencies)
  registerViewRoutes(app, dependencies)
  registerEvidenceRoutes(app, dependencies)
}

// The hook guards every route below the token, so none can serve an expired report.
async function registerTokenRoutes (app, { dependencies }) {
  app.decorateRequest('report', null)
  app.addHook('preHandler', (request) => loadReport(dependencies, request))
  app.get('', { schema: { summary: 'Get the report page' } }, (request, reply) =>
    request.report.state === 'published' ? sendReportPage(dependencies, request, reply) : sendPendingPage(reply)
  )
  // Without JavaScript, a refused comment leaves /comments in the address bar, from where it can be shared.
  for (const url of ['/', '/comments']) {
    app.get(url, { schema: { hide: true }, prefixTrailingSlash: 'slash' }, (request, reply) =>
      reply.redirect(getPageUrls(request).page)
    )
  }
  app.register(registerPublishedReportRoutes, { dependencies })
}

export async function registerPageRoutes (app, dependencies) {
  await registerSecurityHeaders(app)
  await app.register(compress, { globalDecompression: false })
  await app.register(formBody)
  app.setErrorHandler(sendErrorPage)

  registerAssetRoutes(app)
  registerSigningKeyRoute(app, dependencies)
  app.register(registerTokenRoutes, { prefix: '/r/:token', dependencies })
  app.get('/r/*', { schema: { hide: true } }, (request, reply) => sendNotFoundPage(reply))
}
