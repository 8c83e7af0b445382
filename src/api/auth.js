import { signInResponseSchema } from '@sitereel/contract'
import { z } from 'zod'

const ssoStartResponseSchema = z.object({ authorizationUrl: z.string() })

export function createAuthApi ({ sendRequest }) {
  return {
    requestCode: (data) => sendRequest('POST', '/auth/code', { data }),
    verifyCode: (data) => sendRequest('POST', '/auth/verify', { data, schema: signInResponseSchema }),
    startSso: (data) => sendRequest('POST', '/auth/sso/start', { data, schema: ssoStartResponseSchema }),
    verifySso: (data) => sendRequest('POST', '/auth/sso/verify', { data, schema: signInResponseSchema }),
    signOut: () => sendRequest('POST', '/auth/sign-out', { data: {} })
  }
}
