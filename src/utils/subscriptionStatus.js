import { isEntitledAt } from '@sitereel/contract'
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { formatCount } from './formatCount.js'

/**
 * Reads the server's last `entitlement` at `now`: a cached one can end while the phone is offline.
 * `trialDaysLeft` counts calendar days, so it is 0 on the last day.
 */
export function getSubscriptionStatus (entitlement, now = new Date()) {
  const trialDaysLeft = Math.max(0, differenceInCalendarDays(entitlement.trialEndsAt, now))
  return {
    ...entitlement,
    state: isEntitledAt(entitlement, now) ? entitlement.state : 'expired',
    hasSubscribed: entitlement.renewsAt !== null,
    trialDaysLeft
  }
}

export function formatTrialDaysLeft (trialDaysLeft) {
  return trialDaysLeft === 0 ? 'Last day' : `${formatCount(trialDaysLeft, 'day')} left`
}
