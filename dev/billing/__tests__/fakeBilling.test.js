import assert from 'node:assert/strict'
import { test } from 'node:test'
import { createFakeReceiptVerifier } from '../../server/fakeReceiptVerifier.js'
import { createFakeBilling } from '../fakeBilling.js'

test('the fake verifier accepts the receipt of a purchase', async () => {
  const { receipt } = await createFakeBilling().purchase()

  const subscription = await createFakeReceiptVerifier().verifyReceipt(receipt, new Date('2027-01-01'))

  assert.deepEqual(subscription.renewsAt, new Date('2027-01-31'))
})

test('restore returns the last purchase', async () => {
  const billing = createFakeBilling()
  const purchase = await billing.purchase()

  assert.deepEqual(await billing.restore(), purchase)
})

test('a cancelled purchase leaves nothing to restore', async () => {
  const billing = createFakeBilling()
  billing.setPurchaseOutcome('cancelled')

  assert.equal(await billing.purchase(), null)
  assert.equal(await billing.restore(), null)
})

test('a failed purchase rejects', async () => {
  const billing = createFakeBilling()
  billing.setPurchaseOutcome('failed')

  await assert.rejects(billing.purchase(), /declined/)
})
