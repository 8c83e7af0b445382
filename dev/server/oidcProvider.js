import { generateKeyPairSync, randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { createServer } from 'node:http'
import { text } from 'node:stream/consumers'
import { Eta } from 'eta'
import { interactionPolicy, Provider } from 'oidc-provider'

const TTL_S = 600
const eta = new Eta({ views: import.meta.dirname })

function findAccount (_context, email) {
  return { accountId: email, claims: () => ({ sub: email, email, email_verified: !email.startsWith('unverified') }) }
}

/** Shows the login page at every sign-on, so that another address, or Cancel, can be tried. */
function createInteractionPolicy () {
  const policy = interactionPolicy.base()
  const isLoginPending = ({ oidc }) => !oidc.result?.login
  policy.get('login').checks.add(new interactionPolicy.Check('always', 'login is required', isLoginPending))
  return policy
}

function createProvider ({ issuer, clientId, clientSecret }, redirectUri) {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 })
  return new Provider(issuer, {
    clients: [{ client_id: clientId, client_secret: clientSecret, redirect_uris: [redirectUri] }],
    claims: { email: ['email', 'email_verified'] },
    features: { devInteractions: { enabled: false }, rpInitiatedLogout: { enabled: false } },
    findAccount,
    interactions: { policy: createInteractionPolicy() },
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    // The default error page loads a web font from another origin.
    renderError: (context, errorResponse) => { context.body = errorResponse },
    ttl: { AccessToken: TTL_S, Grant: TTL_S, IdToken: TTL_S, Interaction: TTL_S, Session: TTL_S }
  })
}

async function createInteractionResult (provider, params, form) {
  if (form.get('action') === 'cancel') return { error: 'access_denied' }
  const accountId = form.get('email')
  const grant = new provider.Grant({ accountId, clientId: params.client_id })
  grant.addOIDCScope(params.scope)
  return { login: { accountId }, consent: { grantId: await grant.save() } }
}

function createLoginMiddleware (provider, domains) {
  return async function handleLogin (context, next) {
    if (!context.path.startsWith('/interaction/')) return next()
    const { params } = await provider.interactionDetails(context.req, context.res)
    if (context.method === 'GET') {
      context.body = eta.render('oidcLoginPage', { domains, email: params.login_hint })
      return
    }
    const result = await createInteractionResult(provider, params, new URLSearchParams(await text(context.req)))
    context.redirect(await provider.interactionResult(context.req, context.res, result))
  }
}

/** Starts an OpenID provider that signs in any address. `providerConfig` is an item of `config.oidcProviders`. */
export async function startOidcProvider ({ redirectUri, domains, host = '127.0.0.1', publicHost = host }) {
  const httpServer = createServer().listen(0, host)
  await once(httpServer, 'listening')

  const issuer = `http://${publicHost}:${httpServer.address().port}`
  const providerConfig = { domains, issuer, clientId: 'sitereel', clientSecret: randomUUID() }
  const provider = createProvider(providerConfig, redirectUri)
  provider.use(createLoginMiddleware(provider, domains))
  httpServer.on('request', provider.callback())

  return {
    providerConfig,
    async close () {
      httpServer.close().closeAllConnections()
      await once(httpServer, 'close')
    }
  }
}
