import cors from '@fastify/cors'
import createPlugin from 'fastify-plugin'

/** The preview, on another origin, frames the report page, shows the logo and opens sign-on in a popup. */
async function relaxSecurityHeaders (request, reply) {
  reply.header('cross-origin-opener-policy', 'unsafe-none')
  reply.header('cross-origin-resource-policy', 'cross-origin')
  const policy = reply.getHeader('content-security-policy')
  if (policy) reply.header('content-security-policy', policy.replace("frame-ancestors 'none'", 'frame-ancestors *'))
}

/** A browser cannot follow the app's scheme, so a sign-on that began in the preview returns to it. */
function createSsoRedirectHook () {
  const originByState = new Map()

  return async function redirectToPreview (request, reply, payload) {
    if (request.routeOptions.url === '/auth/sso/start' && reply.statusCode === 200) {
      const state = new URL(JSON.parse(payload).authorizationUrl).searchParams.get('state')
      originByState.set(state, request.headers.origin)
    }
    if (request.routeOptions.url === '/auth/sso/callback' && originByState.get(request.query.state)) {
      const { search } = new URL(reply.getHeader('location'))
      reply.header('location', `${originByState.get(request.query.state)}/sso${search}`)
    }
  }
}

/** Fastify plugins that let the browser preview use the server as a phone does. */
export const previewPlugins = [
  createPlugin(async (app) => {
    await app.register(cors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'], maxAge: 600 })
    app.addHook('onSend', relaxSecurityHeaders)
    app.addHook('onSend', createSsoRedirectHook())
  })
]
