import { z } from 'zod'
import { timestampSchema } from './fields.js'
import { RENEWAL_GRACE_DAYS } from './limits.js'

const RENEWAL_GRACE_MS = RENEWAL_GRACE_DAYS * 24 * 60 * 60 * 1000

export const entitlementSchema = z.object({
  state: z.enum(['trial', 'active', 'expired']),
  trialEndsAt: timestampSchema,
  renewsAt: timestampSchema.nullable(),
  source: z.literal('store')
})

export const receiptSchema = z.object({ receipt: z.string().min(1).max(65_536) })

/**
 * Whether `entitlement` covers a recording made at `date`. The grace period of an `active`
 * entitlement covers a renewal that could not be confirmed yet.
 */
export function isEntitledAt ({ state, trialEndsAt, renewsAt }, date) {
  if (date < new Date(trialEndsAt)) return true
  if (renewsAt === null) return false
  const graceMs = state === 'active' ? RENEWAL_GRACE_MS : 0
  return date.getTime() < new Date(renewsAt).getTime() + graceMs
}
