import { ApiError, SIGN_IN_CODE_TTL_MINUTES } from '@sitereel/contract'
import { createValidationError } from '../http/errors.js'
import { isAddressRejection } from '../mail/mailErrors.js'
import { renderEmail } from '../mail/renderEmail.js'

const validityText = `Works once. Expires in ${SIGN_IN_CODE_TTL_MINUTES} minutes.`
const warningText = 'Didn’t ask for a code? You can ignore this email. Never share the code with anyone.'

function buildSignInCodeEmail (to, code) {
  const formattedCode = `${code.slice(0, 3)} ${code.slice(3)}`
  const subject = `${formattedCode} is your Sitereel code`
  const view = { to, subject, previewText: validityText, formattedCode, validityText, warningText }
  return {
    to,
    subject,
    text: `Your sign-in code is ${code}\n\nEnter this code in the app to sign in. ${validityText}\n\n${warningText}\n`,
    html: renderEmail('auth/templates/signInCode', view)
  }
}

/** Sends within the request: a job would store the code, and could not tell the user of a failure. */
export async function sendSignInCodeEmail ({ mailer, logger }, email, code) {
  try {
    await mailer.sendMail(buildSignInCodeEmail(email, code))
  } catch (error) {
    if (isAddressRejection(error)) {
      logger.warn({ err: error }, 'the SMTP server rejected the address of a sign-in code')
      throw createValidationError({ email: 'This address can’t receive email. Check the spelling.' })
    }
    throw new ApiError('service_unavailable', 'the sign-in code could not be sent', { cause: error })
  }
}
