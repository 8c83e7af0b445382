import assert from 'node:assert/strict'
import { test } from 'node:test'
import { isEntitledAt } from '../entitlements.js'

const TRIAL = { state: 'trial', trialEndsAt: '2027-02-01T00:00:00Z', renewsAt: null }
const ACTIVE = { ...TRIAL, state: 'active', renewsAt: '2027-03-01T00:00:00Z' }
const CANCELLED = { ...ACTIVE, state: 'expired' }

for (const [title, entitlement, timestamp, expected] of [
  ['a trial covers its last second', TRIAL, '2027-01-31T23:59:59Z', true],
  ['a trial has no grace period', TRIAL, '2027-02-01T00:00:00Z', false],
  ['an unconfirmed renewal is covered for 7 days', ACTIVE, '2027-03-07T23:59:59Z', true],
  ['an unconfirmed renewal is not covered after 7 days', ACTIVE, '2027-03-08T00:00:00Z', false],
  ['a cancelled subscription covers a recording from its paid period', CANCELLED, '2027-02-28T12:00:00Z', true],
  ['a cancelled subscription has no grace period', CANCELLED, '2027-03-01T00:00:00Z', false]
]) {
  test(title, () => {
    assert.equal(isEntitledAt(entitlement, new Date(timestamp)), expected)
  })
}
