import { addHours } from 'date-fns/addHours'
import { differenceInHours } from 'date-fns/differenceInHours'
import { isSsoRequired } from './emailDomains.js'
import { generateSecret, hashSecret } from './secrets.js'

const IDLE_TIMEOUT_HOURS = 90 * 24

export async function createToken (database, { userId, signInMethod }, now) {
  const token = generateSecret()
  await database.insertInto('authTokens')
    .values({ tokenHash: hashSecret(token), userId, signInMethod, expiresAt: addHours(now, IDLE_TIMEOUT_HOURS) })
    .execute()
  return token
}

function findUnexpiredToken (database, token, now) {
  return database.selectFrom('authTokens')
    .innerJoin('users', 'users.id', 'authTokens.userId')
    .select(['tokenHash', 'userId', 'signInMethod', 'expiresAt', 'authSubject'])
    .where('tokenHash', '=', hashSecret(token))
    .where('expiresAt', '>', now)
    .executeTakeFirst()
}

async function restartIdleTimeout (database, tokenRow, now) {
  const expiresAt = addHours(now, IDLE_TIMEOUT_HOURS)
  // At most one write an hour, since every segment upload authenticates.
  if (differenceInHours(expiresAt, tokenRow.expiresAt) < 1) return
  await database.updateTable('authTokens').set({ expiresAt }).where('tokenHash', '=', tokenRow.tokenHash).execute()
}

/** Restarts the idle timeout of `token` and returns its user's id, or null if the token is not valid. */
export async function verifyToken ({ config, database, clock }, token) {
  const now = clock.now()
  const tokenRow = await findUnexpiredToken(database, token, now)
  if (!tokenRow) return null
  // A token in daily use never expires, so it would otherwise bypass a provider that was added after its sign-in.
  if (tokenRow.signInMethod === 'code' && isSsoRequired(config, tokenRow.authSubject)) return null

  await restartIdleTimeout(database, tokenRow, now)
  return tokenRow.userId
}

export async function revokeToken (database, token) {
  await database.deleteFrom('authTokens').where('tokenHash', '=', hashSecret(token)).execute()
}
