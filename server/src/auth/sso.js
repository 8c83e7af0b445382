import { ApiError, emailSchema } from '@sitereel/contract'
import { addMinutes } from 'date-fns/addMinutes'
import { findOidcProvider, getEmailDomain } from './emailDomains.js'
import { createAuthorizationRequest, fetchClaims } from './oidcClient.js'
import { hashSecret } from './secrets.js'
import { createSsoCode } from './ssoCodes.js'

const SSO_REQUEST_TTL_MINUTES = 10

/** Returns the URL at which the provider of the domain of `email` signs the user in. */
export async function startSso ({ config, database, clock }, { email, codeChallenge }) {
  const domain = getEmailDomain(email)
  const provider = findOidcProvider(config, domain)
  if (!provider) throw new ApiError('sso_not_configured', `domain ${domain} has no OIDC provider`)

  const request = await createAuthorizationRequest(config, provider, email).catch((error) => {
    throw new ApiError('service_unavailable', `OIDC discovery failed for domain ${domain}`, { cause: error })
  })
  await database.insertInto('ssoRequests').values({
    stateHash: hashSecret(request.state),
    domain,
    nonce: request.nonce,
    providerCodeVerifier: request.providerCodeVerifier,
    appCodeChallenge: codeChallenge,
    expiresAt: addMinutes(clock.now(), SSO_REQUEST_TTL_MINUTES)
  }).execute()
  return request.authorizationUrl
}

function consumeSsoRequest ({ database, clock }, state) {
  return database.deleteFrom('ssoRequests')
    .where('stateHash', '=', hashSecret(state))
    .where('expiresAt', '>', clock.now())
    .returningAll()
    .executeTakeFirst()
}

/** Returns `{ email }` if `provider` may vouch for the address in `claims`, and otherwise `{ error }`. */
function validateClaims (provider, claims) {
  const { data: email } = emailSchema.safeParse(claims.email)
  // An address that emailSchema had to repair could name another user's account.
  const isWellFormed = email !== undefined && email === claims.email.toLowerCase()
  // Entra ID omits email_verified, and Cognito sends it as a string.
  if (!isWellFormed || String(claims.email_verified) === 'false') return { error: 'sso_unverified_email' }
  if (!provider.domains.includes(getEmailDomain(email))) return { error: 'sso_foreign_domain' }
  return { email }
}

/** Verifies the provider's response and returns the query of the redirect to the app: `{ code }` or `{ error }`. */
export async function completeSso (dependencies, callbackUrl) {
  const { config, logger } = dependencies
  const state = callbackUrl.searchParams.get('state') ?? ''
  const ssoRequest = await consumeSsoRequest(dependencies, state)
  if (!ssoRequest) return { error: 'sso_expired' }
  if (callbackUrl.searchParams.get('error') === 'access_denied') return { error: 'sso_cancelled' }

  const provider = findOidcProvider(config, ssoRequest.domain)
  try {
    const claims = await fetchClaims(provider, callbackUrl, { ...ssoRequest, state })
    const { email, error } = validateClaims(provider, claims)
    return error ? { error } : { code: await createSsoCode(dependencies, email, ssoRequest.appCodeChallenge) }
  } catch (error) {
    // The error's cause can hold the provider's tokens, so only its description is logged.
    const { message, error: providerError, error_description: providerMessage } = error
    logger.warn({ domain: ssoRequest.domain, providerError, providerMessage }, `single sign-on failed: ${message}`)
    return { error: 'sso_failed' }
  }
}
