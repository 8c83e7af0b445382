import { addHours } from 'date-fns/addHours'
import { differenceInHours } from 'date-fns/differenceInHours'
import { generateSecret, hashSecret } from './secrets.js'

const IDLE_TIMEOUT_HOURS = 90 * 24

export async function createToken (database, userId, now) {
  const token = generateSecret()
  await database.insertInto('authTokens')
    .values({ tokenHash: hashSecret(token), userId, expiresAt: addHours(now, IDLE_TIMEOUT_HOURS) })
    .execute()
  return token
}

/** Restarts the idle timeout of `token` and returns its user's id, or null if it is unknown or expired. */
export async function verifyToken (database, token, now) {
  const tokenHash = hashSecret(token)
  const row = await database.selectFrom('authTokens')
    .select(['userId', 'expiresAt'])
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', now)
    .executeTakeFirst()
  if (!row) return null

  const expiresAt = addHours(now, IDLE_TIMEOUT_HOURS)
  // At most one write an hour, since every segment upload authenticates.
  if (differenceInHours(expiresAt, row.expiresAt) >= 1) {
    await database.updateTable('authTokens').set({ expiresAt }).where('tokenHash', '=', tokenHash).execute()
  }
  return row.userId
}

export async function revokeToken (database, token) {
  await database.deleteFrom('authTokens').where('tokenHash', '=', hashSecret(token)).execute()
}
