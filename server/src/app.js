import helmet from '@fastify/helmet'
import { ApiError } from '@sitereel/contract'
import Fastify from 'fastify'
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod'
import { registerLogoRoutes } from './accounts/logoRoutes.js'
import { registerAccountRoutes } from './accounts/routes.js'
import { registerAlertRoutes } from './alerts/routes.js'
import { createAuthenticationHook, createClosedAccountErrorHandler } from './auth/authenticate.js'
import { registerAuthRoutes } from './auth/routes.js'
import { registerBillingRoutes } from './billing/routes.js'
import { ignoreContentTypeOfEmptyBody } from './http/emptyBody.js'
import { sendJsonError } from './http/errors.js'
import { registerHealthRoutes } from './http/healthRoutes.js'
import { documentAuthenticatedRoute, registerOpenApi } from './http/openApi.js'
import { rewriteMalformedReportUrl } from './pages/malformedUrls.js'
import { registerPageRoutes } from './pages/routes.js'
import { registerRecipientRoutes } from './recipients/routes.js'
import { registerReportRoutes } from './reports/routes.js'
import { registerUploadRoutes } from './uploads/routes.js'

// Frees the buffers of a dead connection. A slow request that still sends bytes has no time limit.
const SOCKET_IDLE_TIMEOUT_MS = 120_000

// Each feature gets a Fastify scope of its own, so its hooks and body parsers affect no other.
function registerScopes (app, dependencies, registerFunctions) {
  for (const registerRoutes of registerFunctions) {
    app.register(async (scope) => { await registerRoutes(scope, dependencies) })
  }
}

function registerAuthenticatedRoutes (app, dependencies) {
  app.decorateRequest('userId', null)
  app.addHook('onRoute', documentAuthenticatedRoute)
  app.addHook('onRequest', createAuthenticationHook(dependencies))
  app.setErrorHandler(createClosedAccountErrorHandler(dependencies))
  app.addHook('onRequest', async (request, reply) => { reply.header('cache-control', 'no-store') })
  registerScopes(app, dependencies, [
    registerAccountRoutes,
    registerAlertRoutes,
    registerBillingRoutes,
    registerRecipientRoutes,
    registerReportRoutes,
    registerUploadRoutes
  ])
}

function registerApiRoutes (app, dependencies) {
  app.register(helmet)
  app.addHook('onRequest', ignoreContentTypeOfEmptyBody)
  registerScopes(app, dependencies, [
    registerHealthRoutes,
    registerAuthRoutes,
    registerLogoRoutes,
    registerAuthenticatedRoutes
  ])
}

export function buildApp (dependencies, plugins = []) {
  const app = Fastify({
    loggerInstance: dependencies.logger,
    trustProxy: dependencies.config.trustProxy,
    connectionTimeout: SOCKET_IDLE_TIMEOUT_MS,
    rewriteUrl: rewriteMalformedReportUrl,
    frameworkErrors: sendJsonError
  })
  app.setValidatorCompiler(validatorCompiler)
  app.setSerializerCompiler(serializerCompiler)
  app.setErrorHandler(sendJsonError)
  app.setNotFoundHandler(async (request) => {
    throw new ApiError('not_found', `no ${request.method} route matches this path`)
  })

  for (const plugin of plugins) app.register(plugin)
  registerOpenApi(app, dependencies)
  registerScopes(app, dependencies, [registerApiRoutes, registerPageRoutes])
  return app
}
