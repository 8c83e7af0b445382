import { randomInt } from 'node:crypto'
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_TTL_MINUTES } from '@sitereel/contract'
import { addMinutes } from 'date-fns/addMinutes'

const MAX_GUESSES_PER_CODE = 5

function hashCode (keyring, email, code) {
  return keyring.computeKeyedHash('sign-in-code', `${email} ${code}`)
}

export function generateSignInCode () {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0')
}

/** Replaces any earlier code of `email`, so that a guess is compared with one code only. */
export async function saveSignInCode ({ database, keyring, clock }, email, code) {
  const values = {
    codeHash: hashCode(keyring, email, code),
    guessCount: 0,
    expiresAt: addMinutes(clock.now(), SIGN_IN_CODE_TTL_MINUTES)
  }
  await database.insertInto('signInCodes')
    .values({ email, ...values })
    .onConflict((conflict) => conflict.column('email').doUpdateSet(values))
    .execute()
}

/** Returns true, once, if `code` is the current code of `email`. */
export async function redeemSignInCode ({ database, keyring, clock }, email, code) {
  // The guess is counted before the comparison, so that concurrent requests cannot exceed the limit.
  const { numUpdatedRows } = await database.updateTable('signInCodes')
    .set((expression) => ({ guessCount: expression('guessCount', '+', 1) }))
    .where('email', '=', email)
    .where('guessCount', '<', MAX_GUESSES_PER_CODE)
    .where('expiresAt', '>', clock.now())
    .executeTakeFirst()
  if (numUpdatedRows === 0n) return false

  const { numDeletedRows } = await database.deleteFrom('signInCodes')
    .where('email', '=', email)
    .where('codeHash', '=', hashCode(keyring, email, code))
    .executeTakeFirst()
  return numDeletedRows === 1n
}
