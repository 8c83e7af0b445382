import { calculatePKCECodeChallenge, randomPKCECodeVerifier } from 'openid-client'
import { startOidcProvider } from '../../dev/server/oidcProvider.js'
import { createUniqueEmail } from './accounts.js'
import { startTestServer } from './testServer.js'

export const SSO_DOMAIN = 'company.example'

function getLocation (response) {
  return new URL(response.headers.get('location'), response.url)
}

/** Submits `form` on the provider's login page, as a browser would, and resolves to the callback URL. */
async function submitProviderLogin (authorizationUrl, form) {
  const authorization = await fetch(authorizationUrl, { redirect: 'manual' })
  const cookie = authorization.headers.getSetCookie().map((header) => header.split(';')[0]).join('; ')
  const options = { redirect: 'manual', headers: { cookie } }
  const login = await fetch(getLocation(authorization), { ...options, method: 'POST', body: new URLSearchParams(form) })
  return getLocation(await fetch(getLocation(login), options))
}

/** Starts a test server and the OIDC provider of SSO_DOMAIN, and returns the steps that the app takes. */
export async function startSsoTestServer () {
  const server = await startTestServer()
  const provider = await startOidcProvider({ redirectUri: `${server.url}/auth/sso/callback`, domains: [SSO_DOMAIN] })
  server.dependencies.config.oidcProviders = [provider.providerConfig]
  const codeVerifier = randomPKCECodeVerifier()
  const codeChallenge = await calculatePKCECodeChallenge(codeVerifier)

  const startSso = (email) => server.client.post('/auth/sso/start', { email, codeChallenge })

  async function getCallbackUrl (form) {
    const email = createUniqueEmail(SSO_DOMAIN)
    const { body } = await startSso(email)
    return submitProviderLogin(body.authorizationUrl, { email, ...form })
  }

  /** Resolves to the query of the redirect to the app. */
  async function followCallback (callbackUrl) {
    const { headers } = await server.client.get(callbackUrl)
    return Object.fromEntries(new URL(headers.location).searchParams)
  }

  return {
    server,
    provider,
    startSso,
    getCallbackUrl,
    followCallback,
    signOn: async (form) => followCallback(await getCallbackUrl(form)),
    verifySso: (code) => server.client.post('/auth/sso/verify', { code, codeVerifier }),
    close: () => Promise.all([server.close(), provider.close()])
  }
}
