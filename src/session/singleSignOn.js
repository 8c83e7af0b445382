import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, randomUUID } from 'expo-crypto'
import { createURL } from 'expo-linking'
import { openAuthSessionAsync } from 'expo-web-browser'

const CODE_VERIFIER_KEY = 'ssoCodeVerifier'

/** Returns the PKCE S256 challenge of `codeVerifier`: its SHA-256 in base64url. */
async function computeCodeChallenge (codeVerifier) {
  const options = { encoding: CryptoEncoding.BASE64 }
  const base64Digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, codeVerifier, options)
  return base64Digest.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '')
}

/**
 * Opens the identity provider of `email` in the system browser. Returns the query parameters of the
 * redirect, or null without one. Android can return null after a success, and then the redirect
 * arrives only as a deep link.
 */
export async function authorizeInBrowser ({ api, settings }, email) {
  const codeVerifier = randomUUID() + randomUUID()
  // Android may end the app's process while the browser is in front.
  await settings.setValue(CODE_VERIFIER_KEY, codeVerifier)
  const codeChallenge = await computeCodeChallenge(codeVerifier)
  const { authorizationUrl } = await api.auth.startSso({ email, codeChallenge })

  const result = await openAuthSessionAsync(authorizationUrl, createURL('sso'))
  return result.type === 'success' ? Object.fromEntries(new URL(result.url).searchParams) : null
}

/** Signs in with the single-use `code` of a redirect. Returns the user. */
export async function exchangeSsoCode ({ api, settings, signIn }, code) {
  const codeVerifier = await settings.getValue(CODE_VERIFIER_KEY)
  const credentials = await api.auth.verifySso({ code, codeVerifier })
  await settings.deleteValue(CODE_VERIFIER_KEY)
  await signIn(credentials)
  return credentials.user
}
