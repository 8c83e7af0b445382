import { signInResponseSchema, startSsoSchema, verifySsoSchema } from '@sitereel/contract'
import { z } from 'zod'
import { SSO_CALLBACK_PATH } from './oidcClient.js'
import { signInUser } from './signIn.js'
import { completeSso, startSso } from './sso.js'
import { redeemSsoCode } from './ssoCodes.js'

export function registerSsoRoutes (app, dependencies, rateLimiters) {
  const { config } = dependencies

  app.post('/auth/sso/start', {
    schema: {
      summary: 'Start single sign-on for a work email',
      body: startSsoSchema,
      response: { 200: z.object({ authorizationUrl: z.string() }) }
    }
  }, async ({ body, ip }) => {
    await rateLimiters.codesPerIp.consume(ip)
    return { authorizationUrl: await startSso(dependencies, body) }
  })

  app.get(SSO_CALLBACK_PATH, {
    // A HEAD request would run the handler, and so consume the state.
    exposeHeadRoute: false,
    schema: { summary: 'Receive the provider’s response, and redirect to the app with code or error' }
  }, async ({ query }, reply) => {
    const callbackUrl = new URL(`${SSO_CALLBACK_PATH}?${new URLSearchParams(query)}`, config.publicUrl)
    const redirectQuery = new URLSearchParams(await completeSso(dependencies, callbackUrl))
    return reply.redirect(`${config.appRedirectUrl}?${redirectQuery}`)
  })

  app.post('/auth/sso/verify', {
    schema: {
      summary: 'Exchange a sign-on code for a token',
      body: verifySsoSchema,
      response: { 200: signInResponseSchema }
    }
  }, async ({ body }) => {
    const email = await redeemSsoCode(dependencies, body)
    return signInUser(dependencies, email, 'sso')
  })
}
