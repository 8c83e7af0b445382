import { ApiError } from '@sitereel/contract'
import { addMinutes } from 'date-fns/addMinutes'
import { calculatePKCECodeChallenge } from 'openid-client'
import { generateSecret, hashSecret } from './secrets.js'

const SSO_CODE_TTL_MINUTES = 5

export async function createSsoCode ({ database, clock }, email, appCodeChallenge) {
  const code = generateSecret()
  const expiresAt = addMinutes(clock.now(), SSO_CODE_TTL_MINUTES)
  await database.insertInto('ssoCodes').values({ codeHash: hashSecret(code), email, appCodeChallenge, expiresAt }).execute()
  return code
}

/**
 * Returns the email of `code`, once. Another app can register the same URL scheme and receive the code,
 * so redemption needs the `codeVerifier` of the app that started the sign-on.
 */
export async function redeemSsoCode ({ database, clock }, { code, codeVerifier }) {
  const row = await database.deleteFrom('ssoCodes')
    .where('codeHash', '=', hashSecret(code))
    .where('appCodeChallenge', '=', await calculatePKCECodeChallenge(codeVerifier))
    .where('expiresAt', '>', clock.now())
    .returning('email')
    .executeTakeFirst()
  if (!row) throw new ApiError('invalid_code', 'code is unknown, expired or used, or codeVerifier does not match')
  return row.email
}
