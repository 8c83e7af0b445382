import { ApiError } from '@sitereel/contract'
import { getUser } from '../accounts/users.js'
import { startTrial } from '../billing/entitlements.js'
import { assertSignUpAllowed } from './emailDomains.js'
import { createToken } from './tokens.js'

async function findOrCreateUser ({ config, clock }, transaction, email) {
  const newUser = await transaction.insertInto('users')
    .values({ authSubject: email, email, createdAt: clock.now() })
    .onConflict((conflict) => conflict.column('authSubject').doNothing())
    .returningAll()
    .executeTakeFirst()
  if (newUser) {
    // Only the insert shows whether the account is new. A refusal rolls it back.
    assertSignUpAllowed(config, email)
    await startTrial(transaction, newUser.id, newUser.createdAt)
    return newUser
  }
  // The lock makes a concurrent disableUser wait, and then revoke the new token too.
  return transaction.selectFrom('users')
    .selectAll()
    .where('authSubject', '=', email)
    .forShare()
    .executeTakeFirstOrThrow()
}

/**
 * Issues a token for an `email` that `signInMethod`, 'code' or 'sso', has verified.
 * The first sign-in creates the account and starts its trial.
 */
export async function signInUser (dependencies, email, signInMethod = 'code') {
  const { database, clock } = dependencies
  const { userId, token } = await database.transaction().execute(async (transaction) => {
    const user = await findOrCreateUser(dependencies, transaction, email)
    if (user.disabledAt) throw new ApiError('account_disabled', 'the operator has disabled this account')
    return { userId: user.id, token: await createToken(transaction, { userId: user.id, signInMethod }, clock.now()) }
  })
  return { token, user: await getUser(dependencies, userId) }
}
