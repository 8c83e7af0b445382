import * as openid from 'openid-client'

export const SSO_CALLBACK_PATH = '/auth/sso/callback'

const PROVIDER_TIMEOUT_S = 10

// The method is part of the client's registration, which discovery does not reveal. Basic is the standard's default.
function createClientAuthentication ({ tokenEndpointAuthMethod, clientSecret }) {
  if (tokenEndpointAuthMethod === 'client_secret_post') return openid.ClientSecretPost(clientSecret)
  return openid.ClientSecretBasic(clientSecret)
}

function discoverProvider (provider) {
  const issuerUrl = new URL(provider.issuer)
  return openid.discovery(issuerUrl, provider.clientId, undefined, createClientAuthentication(provider), {
    timeout: PROVIDER_TIMEOUT_S,
    // openid-client requires TLS on every endpoint, unless the operator has configured an http: issuer.
    execute: issuerUrl.protocol === 'http:' ? [openid.allowInsecureRequests] : []
  })
}

/** Returns the provider's sign-in URL, and the values that fetchClaims needs to verify the response. */
export async function createAuthorizationRequest (config, provider, loginHint) {
  const checks = {
    state: openid.randomState(),
    nonce: openid.randomNonce(),
    providerCodeVerifier: openid.randomPKCECodeVerifier()
  }
  const authorizationUrl = openid.buildAuthorizationUrl(await discoverProvider(provider), {
    redirect_uri: new URL(SSO_CALLBACK_PATH, config.publicUrl).href,
    scope: 'openid email',
    state: checks.state,
    nonce: checks.nonce,
    code_challenge: await openid.calculatePKCECodeChallenge(checks.providerCodeVerifier),
    code_challenge_method: 'S256',
    login_hint: loginHint
  })
  return { authorizationUrl: authorizationUrl.href, ...checks }
}

/** Exchanges the code in `callbackUrl` and returns the user's claims. */
export async function fetchClaims (provider, callbackUrl, { state, nonce, providerCodeVerifier }) {
  const configuration = await discoverProvider(provider)
  const tokens = await openid.authorizationCodeGrant(configuration, callbackUrl, {
    expectedState: state,
    expectedNonce: nonce,
    pkceCodeVerifier: providerCodeVerifier
  })
  const claims = tokens.claims()
  // A provider may leave either claim out of the ID token, and return it from UserInfo only.
  const hasEmailClaims = 'email' in claims && 'email_verified' in claims
  if (hasEmailClaims || !configuration.serverMetadata().userinfo_endpoint) return claims
  return { ...claims, ...await openid.fetchUserInfo(configuration, tokens.access_token, claims.sub) }
}
