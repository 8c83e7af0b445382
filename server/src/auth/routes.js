import { z } from 'zod'
import { documentAuthenticatedRoute } from '../http/openApi.js'
import { createAuthenticationHook, getBearerToken } from './authenticate.js'
import { registerCodeRoutes } from './codeRoutes.js'
import { createAuthRateLimiters } from './rateLimiters.js'
import { registerSsoRoutes } from './ssoRoutes.js'
import { revokeToken } from './tokens.js'

async function registerSignOutRoute (app, dependencies) {
  app.addHook('onRoute', documentAuthenticatedRoute)
  app.post('/auth/sign-out', {
    onRequest: createAuthenticationHook(dependencies),
    schema: { summary: 'Revoke the token', response: { 204: z.undefined() } }
  }, async (request, reply) => {
    await revokeToken(dependencies.database, getBearerToken(request))
    return reply.code(204).send()
  })
}

export function registerAuthRoutes (app, dependencies) {
  const rateLimiters = createAuthRateLimiters(dependencies)
  registerCodeRoutes(app, dependencies, rateLimiters)
  registerSsoRoutes(app, dependencies, rateLimiters)
  app.register((scope) => registerSignOutRoute(scope, dependencies))
}
