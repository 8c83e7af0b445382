import { ApiError, isEntitledAt, TRIAL_DAYS } from '@sitereel/contract'
import { addHours } from 'date-fns/addHours'

export async function startTrial (database, userId, now) {
  await database.insertInto('entitlements').values({ userId, trialEndsAt: addHours(now, TRIAL_DAYS * 24) }).execute()
}

/** Returns the entitlement in the form of the contract's entitlementSchema. `expired` is derived from the clock. */
export async function getEntitlement ({ database, clock }, userId) {
  const row = await database.selectFrom('entitlements')
    .select(['isSubscribed', 'trialEndsAt', 'renewsAt', 'source'])
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow()
  const entitlement = {
    state: row.isSubscribed ? 'active' : 'trial',
    trialEndsAt: row.trialEndsAt.toISOString(),
    renewsAt: row.renewsAt?.toISOString() ?? null,
    source: row.source
  }
  return isEntitledAt(entitlement, clock.now()) ? entitlement : { ...entitlement, state: 'expired' }
}

/** A report that was queued before the entitlement ended is still accepted. */
export async function assertEntitledToRecord (dependencies, userId, recordedAt) {
  const recordedDate = new Date(recordedAt)
  const entitlement = await getEntitlement(dependencies, userId)
  // A phone that was offline at renewsAt still saw `active`, and recorded during the grace period.
  const wasEntitled = isEntitledAt({ ...entitlement, state: 'active' }, recordedDate)
  if (entitlement.state === 'expired' && !wasEntitled) {
    throw new ApiError('entitlement_expired', `the entitlement ended before recordedAt ${recordedDate.toISOString()}`)
  }
}
