import { ApiError, requestCodeSchema, signInResponseSchema, verifyCodeSchema } from '@sitereel/contract'
import { z } from 'zod'
import { assertCodeSignInAllowed } from './emailDomains.js'
import { signInUser } from './signIn.js'
import { sendSignInCodeEmail } from './signInCodeEmail.js'
import { generateSignInCode, redeemSignInCode, saveSignInCode } from './signInCodes.js'

async function issueSignInCode (dependencies, email) {
  const code = generateSignInCode()
  // Sent before it is saved, so that a failed resend leaves the code that the user already has valid.
  await sendSignInCodeEmail(dependencies, email, code)
  await saveSignInCode(dependencies, email, code)
}

export function registerCodeRoutes (app, dependencies, rateLimiters) {
  const { config } = dependencies

  // This route never reads the account, so its answer cannot reveal whether one exists.
  app.post('/auth/code', {
    schema: { summary: 'Email a sign-in code', body: requestCodeSchema, response: { 202: z.object({}) } }
  }, async ({ body: { email }, ip }, reply) => {
    assertCodeSignInAllowed(config, email)
    const emailAndIp = `${email} ${ip}`
    await rateLimiters.codesPerEmailAndIp.consume(emailAndIp)
    await rateLimiters.codesPerIp.consume(ip)
    try {
      await issueSignInCode(dependencies, email)
    } catch (error) {
      // Retries during an SMTP outage must not lock the user out once it ends.
      if (error.code === 'service_unavailable') await rateLimiters.codesPerEmailAndIp.refund(emailAndIp)
      throw error
    }
    return reply.code(202).send({})
  })

  app.post('/auth/verify', {
    schema: {
      summary: 'Exchange a sign-in code for a token',
      body: verifyCodeSchema,
      response: { 200: signInResponseSchema }
    }
  }, async ({ body: { email, code } }) => {
    assertCodeSignInAllowed(config, email)
    await rateLimiters.wrongGuessesPerEmail.consume(email)
    const isRedeemed = await redeemSignInCode(dependencies, email, code)
    if (!isRedeemed) throw new ApiError('invalid_code', 'code is wrong, expired or used, or has had too many guesses')
    await rateLimiters.wrongGuessesPerEmail.refund(email)
    return signInUser(dependencies, email)
  })
}
