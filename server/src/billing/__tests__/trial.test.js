import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { differenceInHours } from 'date-fns/differenceInHours'
import { milliseconds } from 'date-fns/milliseconds'
import { createSandboxReceipt } from '../../../../dev/billing/sandboxReceipt.js'
import { createUniqueEmail, signIn } from '../../../test-support/accounts.js'
import { buildReportBody } from '../../../test-support/reports.js'
import { startTestServer } from '../../../test-support/testServer.js'
import { getEntitlement } from '../entitlements.js'
import { extendTrial } from '../extendTrial.js'

const server = await startTestServer()
const { dependencies, clock } = server
after(() => server.close())

test('the trial lasts 30 days from the first sign-in', async () => {
  const { user } = await signIn(server)

  const trialEndsAt = new Date(Date.parse(user.createdAt) + milliseconds({ days: 30 })).toISOString()
  assert.deepEqual(user.entitlement, { state: 'trial', trialEndsAt, renewsAt: null, source: 'store' })
})

test('signing in again does not restart an ended trial', async () => {
  const { user } = await signIn(server)
  clock.advance(milliseconds({ days: 30 }))

  const laterSignIn = await signIn(server, { email: user.email })

  assert.deepEqual(laterSignIn.user.entitlement, { ...user.entitlement, state: 'expired' })
})

test('a report recorded after the trial gets 402', async () => {
  const { client } = await signIn(server)
  clock.advance(milliseconds({ days: 30 }))

  const response = await client.post('/reports', buildReportBody({ recordedAt: clock.now() }))

  assert.equal(response.statusCode, 402)
  assert.equal(response.body.code, 'entitlement_expired')
})

test('a report queued during the trial is accepted after it', async () => {
  const { client } = await signIn(server)
  const recordedAt = clock.now()
  clock.advance(milliseconds({ days: 40 }))

  const response = await client.post('/reports', buildReportBody({ recordedAt }))

  assert.equal(response.statusCode, 201)
})

test('during the trial, a report from a phone whose clock is a year ahead is accepted', async () => {
  const { client } = await signIn(server)
  const recordedAt = new Date(clock.now().getTime() + milliseconds({ years: 1 }))

  const response = await client.post('/reports', buildReportBody({ recordedAt }))

  assert.equal(response.statusCode, 201)
})

test('a server with the production dependencies refuses a sandbox receipt', async () => {
  const { client, user } = await signIn(server)

  const response = await client.post('/me/entitlement', { receipt: createSandboxReceipt() })

  assert.equal(response.body.code, 'billing_unavailable')
  assert.deepEqual(await getEntitlement(dependencies, user.id), user.entitlement)
})

test('extendTrial adds days to a running trial', async () => {
  const { user } = await signIn(server)

  await extendTrial(dependencies, { emailOrDomain: user.email, dayCount: 10 })

  const { trialEndsAt } = await getEntitlement(dependencies, user.id)
  assert.equal(differenceInHours(trialEndsAt, user.entitlement.trialEndsAt), 10 * 24)
})

test('extendTrial counts from now when the trial has ended', async () => {
  const { user } = await signIn(server)
  clock.advance(milliseconds({ days: 60 }))
  const extendedAt = clock.now()

  await extendTrial(dependencies, { emailOrDomain: user.email, dayCount: 10 })

  const { trialEndsAt } = await getEntitlement(dependencies, user.id)
  assert.equal(differenceInHours(trialEndsAt, extendedAt), 10 * 24)
})

test('extendTrial for a domain covers exactly the accounts of that domain', async () => {
  for (const domain of ['roofing.example', 'roofing.example', 'alderroofing.example']) {
    await signIn(server, { email: createUniqueEmail(domain) })
  }

  const accountCount = await extendTrial(dependencies, { emailOrDomain: '@Roofing.example', dayCount: 10 })

  assert.equal(accountCount, 2)
})
