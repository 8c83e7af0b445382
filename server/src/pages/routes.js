import compress from '@fastify/compress'
import formBody from '@fastify/formbody'
import { registerCommentRoutes } from '../comments/routes.js'
import { registerEvidenceRoutes, registerSigningKeyRoute } from '../evidence/routes.js'
import { registerAssetRoutes } from './assets.js'
import { registerFileRoutes } from './fileRoutes.js'
import { getPageUrls } from './pageUrls.js'
import { assertReportPublished, loadReport } from './reportHooks.js'
import { sendReportPage } from './reportPage.js'
import { registerSecurityHeaders } from './securityHeaders.js'
import { sendErrorPage, sendNotFoundPage, sendPendingPage } from './statusPages.js'
import { registerViewRoutes } from './viewRoutes.js'

async function registerPublishedReportRoutes (app, { dependencies }) {
  app.addHook('preHandler', assertReportPublished)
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
  for (const url of ['/r', '/r/*']) {
    app.get(url, { schema: { hide: true } }, (request, reply) => sendNotFoundPage(reply))
  }
}
