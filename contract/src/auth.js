import { z } from 'zod'
import { userSchema } from './accounts.js'
import { emailSchema } from './fields.js'

export const requestCodeSchema = z.object({ email: emailSchema })

export const verifyCodeSchema = z.object({
  email: emailSchema,
  // The email shows the code as '482 916'.
  code: z.string().max(32).overwrite((code) => code.normalize('NFKC').replace(/[\s-]/g, ''))
})

export const startSsoSchema = z.object({
  email: emailSchema,
  codeChallenge: z.string().regex(/^[\w-]{43}$/, 'must be the base64url SHA-256 of codeVerifier')
})

export const verifySsoSchema = z.object({
  code: z.string().min(1).max(256),
  codeVerifier: z.string().min(1).max(128)
})

export const signInResponseSchema = z.object({ token: z.string(), user: userSchema })
