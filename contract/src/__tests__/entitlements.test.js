import assert from 'node:assert/strict'
import { test } from 'node:test'
import { isEntitledAt } from '../entitlements.js'

const TRIAL = { state: 'trial', trialEndsAt: '2027-02-01T00:00:00Z', renewsAt: null }
const ACTIVE = { ...TRIAL, state: 'active', renewsAt: '2027-03-01T00:00:00Z' }
const CANCELLED = { ...ACTIVE, state: 'expired' }

test('a trial covers its last second', () => {
  assert.equal(isEntitledAt(TRIAL, new Date('2027-01-31T23:59:59Z')), true)
})

test('a trial has no grace period', () => {
  assert.equal(isEntitledAt(TRIAL, new Date('2027-02-01T00:00:00Z')), false)
})

test('an unconfirmed renewal is covered for 7 days', () => {
  assert.equal(isEntitledAt(ACTIVE, new Date('2027-03-07T23:59:59Z')), true)
})

test('an unconfirmed renewal is not covered after 7 days', () => {
  assert.equal(isEntitledAt(ACTIVE, new Date('2027-03-08T00:00:00Z')), false)
})

test('a cancelled subscription covers a recording from its paid period', () => {
  assert.equal(isEntitledAt(CANCELLED, new Date('2027-02-28T12:00:00Z')), true)
})

test('a cancelled subscription has no grace period', () => {
  assert.equal(isEntitledAt(CANCELLED, new Date('2027-03-01T00:00:00Z')), false)
})
