import { ApiError } from '@sitereel/contract'

export function getEmailDomain (email) {
  return email.split('@').at(-1)
}

export function findOidcProvider ({ oidcProviders }, domain) {
  return oidcProviders.find(({ domains }) => domains.includes(domain))
}

export function isSsoRequired (config, email) {
  return findOidcProvider(config, getEmailDomain(email)) !== undefined
}

export function assertCodeSignInAllowed (config, email) {
  if (isSsoRequired(config, email)) {
    throw new ApiError('sso_required', `domain ${getEmailDomain(email)} requires single sign-on`)
  }
}

export function assertSignUpAllowed ({ allowedEmailDomains }, email) {
  const domain = getEmailDomain(email)
  if (allowedEmailDomains && !allowedEmailDomains.includes(domain)) {
    throw new ApiError('domain_not_allowed', `domain ${domain} cannot create accounts on this server`)
  }
}
