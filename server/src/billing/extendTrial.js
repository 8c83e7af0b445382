import { sql } from 'kysely'

/**
 * Adds `dayCount` days to the trial of one sign-in address, or of every account in a domain ('example.com' or
 * '@example.com'). A trial that has ended is extended from now. Returns the number of accounts.
 */
export async function extendTrial ({ database, clock }, { emailOrDomain, dayCount }) {
  const target = emailOrDomain.trim().toLowerCase().replace(/^@/, '')
  const userIds = database.selectFrom('users')
    .select('id')
    .where(sql`${target} in (auth_subject, split_part(auth_subject, '@', 2))`)
  const { numUpdatedRows } = await database.updateTable('entitlements')
    .set({ trialEndsAt: sql`greatest(trial_ends_at, ${clock.now()}) + ${dayCount} * interval '24 hours'` })
    .where('userId', 'in', userIds)
    .executeTakeFirst()
  return Number(numUpdatedRows)
}
