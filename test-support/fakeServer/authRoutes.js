import { createHash, randomInt, randomUUID } from 'node:crypto'
import { ApiError, requestCodeSchema, startSsoSchema, verifyCodeSchema, verifySsoSchema } from '@sitereel/contract'
import { signIn } from './store.js'

const hasSsoProvider = (store, email) => store.ssoDomains.has(email.split('@')[1])

/** The routes that need no token. */
export const authRoutes = {
  'POST /auth/code' ({ store, body, response }) {
    const { email } = requestCodeSchema.parse(body)
    if (hasSsoProvider(store, email)) throw new ApiError('sso_required', `${email} must use single sign-on`)
    store.signInCodesByEmail.set(email, String(randomInt(100_000, 1_000_000)))
    response.statusCode = 202
    return {}
  },

  'POST /auth/verify' ({ store, body }) {
    const { email, code } = verifyCodeSchema.parse(body)
    if (store.signInCodesByEmail.get(email) !== code) throw new ApiError('invalid_code', 'code is wrong or spent')
    store.signInCodesByEmail.delete(email)
    return signIn(store, email)
  },

  'POST /auth/sso/start' ({ store, body }) {
    const { email, codeChallenge } = startSsoSchema.parse(body)
    if (!hasSsoProvider(store, email)) throw new ApiError('sso_not_configured', `${email} has no provider`)
    const code = randomUUID()
    store.ssoRequestsByCode.set(code, { email, codeChallenge })
    return { authorizationUrl: `${store.url}/authorize/${code}` }
  },

  'POST /auth/sso/verify' ({ store, body }) {
    const { code, codeVerifier } = verifySsoSchema.parse(body)
    const ssoRequest = store.ssoRequestsByCode.get(code)
    if (ssoRequest?.codeChallenge !== createHash('sha256').update(codeVerifier).digest('base64url')) {
      throw new ApiError('invalid_code', 'code is spent, or codeVerifier does not match')
    }
    store.ssoRequestsByCode.delete(code)
    return signIn(store, ssoRequest.email)
  }
}
