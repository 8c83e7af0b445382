import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { createSandboxReceipt } from '../../../../dev/billing/sandboxReceipt.js'
import { createFakeReceiptVerifier } from '../../../../dev/server/fakeReceiptVerifier.js'
import { signIn } from '../../../test-support/accounts.js'
import { advanceTime } from '../../../test-support/advanceTime.js'
import { buildReportBody } from '../../../test-support/reports.js'
import { startTestServer } from '../../../test-support/testServer.js'

const receiptVerifier = createFakeReceiptVerifier()
const server = await startTestServer({ overrides: { receiptVerifier } })
after(() => server.close())

const getEntitlement = async (client) => (await client.get('/me')).body.entitlement
const submitReceipt = (client, receipt = createSandboxReceipt()) => client.post('/me/entitlement', { receipt })

async function createSubscriber () {
  const { client } = await signIn(server)
  const receipt = createSandboxReceipt()
  await submitReceipt(client, receipt)
  return { client, receipt }
}

function mockStoreOutage (context) {
  return context.mock.method(receiptVerifier, 'verifyReceipt', async () => { throw new Error('store timeout') })
}

test('an accepted receipt allows recording after the trial', async () => {
  const { client } = await signIn(server)
  await advanceTime(server, { days: 31 })

  const { body } = await submitReceipt(client)

  assert.equal(body.entitlement.state, 'active')
  assert.equal((await client.post('/reports', buildReportBody({ recordedAt: server.clock.now() }))).statusCode, 201)
})

test('a receipt that the verifier rejects changes nothing', async () => {
  const { client, user } = await signIn(server)

  const response = await submitReceipt(client, 'forged')

  assert.equal(response.body.code, 'invalid_receipt')
  assert.deepEqual(await getEntitlement(client), user.entitlement)
})

test('POST /me/entitlement returns billing_unavailable during a store outage', async (context) => {
  const { client } = await signIn(server)
  mockStoreOutage(context)

  const response = await submitReceipt(client)

  assert.equal(response.body.code, 'billing_unavailable')
})

test('the owner of a receipt can submit it again', async () => {
  const { client, receipt } = await createSubscriber()

  const response = await submitReceipt(client, receipt)

  assert.equal(response.body.entitlement.state, 'active')
})

test('one receipt serves one account', async () => {
  const { receipt } = await createSubscriber()
  const { client } = await signIn(server)

  const response = await submitReceipt(client, receipt)

  assert.deepEqual(response.body, { code: 'invalid_receipt', message: 'receipt belongs to another account' })
})

test('a renewal moves renewsAt into the future at the end of the period', async () => {
  const { client } = await createSubscriber()

  await advanceTime(server, { days: 30 })

  const { state, renewsAt } = await getEntitlement(client)
  assert.equal(state, 'active')
  assert.ok(new Date(renewsAt) > server.clock.now())
})

for (const [dayCount, expectedState] of [[29, 'active'], [30, 'expired']]) {
  test(`a cancelled subscription is ${expectedState} ${dayCount} days after its purchase`, async () => {
    const { client, receipt } = await createSubscriber()
    receiptVerifier.cancelSubscription(receipt)

    await advanceTime(server, { days: dayCount })

    assert.equal((await getEntitlement(client)).state, expectedState)
  })
}

for (const [dayCount, expectedStatus] of [[6, 201], [7, 402]]) {
  test(`a report recorded ${dayCount} days after a subscription ended gets ${expectedStatus}`, async () => {
    const { client, receipt } = await createSubscriber()
    receiptVerifier.cancelSubscription(receipt)
    await advanceTime(server, { days: 30 + dayCount })

    const response = await client.post('/reports', buildReportBody({ recordedAt: server.clock.now() }))

    assert.equal(response.statusCode, expectedStatus)
  })
}

test('the receipt of an ended subscription is refused', async () => {
  const { client, receipt } = await createSubscriber()
  receiptVerifier.cancelSubscription(receipt)
  await advanceTime(server, { days: 30 })

  const response = await submitReceipt(client, receipt)

  assert.equal(response.body.code, 'invalid_receipt')
})

for (const [dayCount, expectedState] of [[6, 'active'], [7, 'expired']]) {
  test(`a subscription is ${expectedState} when its renewal is unconfirmed for ${dayCount} days`, async (context) => {
    const { client } = await createSubscriber()
    mockStoreOutage(context)

    await advanceTime(server, { days: 30 + dayCount })

    assert.equal((await getEntitlement(client)).state, expectedState)
  })
}

test('the renewal takes effect once a store outage ends', async (context) => {
  const { client } = await createSubscriber()
  const outage = mockStoreOutage(context)
  await advanceTime(server, { days: 40 })

  outage.mock.restore()
  await server.drainJobs()

  assert.equal((await getEntitlement(client)).state, 'active')
})
