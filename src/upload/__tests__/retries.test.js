import assert from 'node:assert/strict'
import { test } from 'node:test'
import { faults } from '../../../test-support/fakeServer/index.js'
import {
  assertFields, CREATE_ROUTE, FILE_ROUTE, MINUTE_MS, setUpEngine
} from '../../../test-support/upload/setUpEngine.js'
import { recordReport } from '../../../test-support/upload/testRecording.js'

function getRetryDelayMinutes ({ lastAttemptAt, nextTryAt }) {
  return Math.round((Date.parse(nextTryAt) - Date.parse(lastAttemptAt)) / MINUTE_MS)
}

/** Makes one attempt, which `fault` ends. */
async function setUpFailedAttempt (testContext, fault) {
  const setup = await setUpEngine(testContext)
  setup.server.addFault(CREATE_ROUTE, fault)
  const { id } = await recordReport(setup.device, { durationS: 1 })
  await setup.device.engine.runQueue()
  return { ...setup, id, item: setup.device.getItem(id) }
}

const COUNTED_FAULTS = {
  'a 5xx': faults.respondWithError('internal_error'),
  'a dropped connection': faults.dropRequest(),
  "a proxy's 502": faults.respondAsProxy(502),
  "a proxy's 403": faults.respondAsProxy(403)
}

for (const [name, fault] of Object.entries(COUNTED_FAULTS)) {
  test(`${name} counts as an attempt and keeps the report queued`, async (t) => {
    const { item } = await setUpFailedAttempt(t, fault)

    assertFields(item, { state: 'queued', attempts: 1 })
  })
}

for (const code of ['validation_failed', 'entitlement_expired', 'integrity_mismatch', 'unsupported_video']) {
  test(`${code} fails the report at once and keeps its video`, async (t) => {
    const { device, item } = await setUpFailedAttempt(t, faults.respondWithError(code))

    assertFields(item, { state: 'failed', lastError: code })
    assert.ok(device.hasFile(item.localFileUri))
  })
}

test('retries follow after 1, 5, 15 and 60 minutes, and the fifth failure is final', async (t) => {
  const { clock, server, device, id } = await setUpFailedAttempt(t, faults.respondWithError('internal_error'))
  const delaysMinutes = []

  for (let attempts = 1; attempts < 5; attempts++) {
    delaysMinutes.push(getRetryDelayMinutes(await device.waitForItem(id, { state: 'queued', attempts })))
    clock.tick(delaysMinutes.at(-1) * MINUTE_MS)
  }
  await device.waitForItem(id, { state: 'failed' })

  assert.deepEqual(delaysMinutes, [1, 5, 15, 60])
  assert.equal(server.listCalls(CREATE_ROUTE).length, 5)
})

test('a report is not retried before its nextTryAt', async (t) => {
  const { clock, server, device } = await setUpFailedAttempt(t, faults.dropRequest())

  clock.tick(MINUTE_MS / 2)
  await device.engine.runQueue()

  assert.equal(server.listCalls(CREATE_ROUTE).length, 1)
})

test('a retry is not postponed when the clock is set back by a day', async (t) => {
  const { clock, server, device } = await setUpFailedAttempt(t, faults.dropRequest())

  clock.setSystemTime(Date.now() - 24 * 60 * MINUTE_MS)
  await device.engine.runQueue()

  assert.equal(server.listCalls(CREATE_ROUTE).length, 2)
})

test('a failed early attempt is not counted and leaves nextTryAt', async (t) => {
  const { server, device, id, item } = await setUpFailedAttempt(t, faults.dropRequest())

  await device.engine.runQueue({ isEarly: true })

  assert.equal(server.listCalls(CREATE_ROUTE).length, 2)
  assertFields(device.getItem(id), { attempts: 1, nextTryAt: item.nextTryAt })
})

test('a failed report is not sent again when the app opens', async (t) => {
  const { server, device } = await setUpFailedAttempt(t, faults.respondWithError('unsupported_video'))

  await device.engine.runQueue({ isEarly: true })

  assert.equal(server.listCalls(CREATE_ROUTE).length, 1)
})

test('a Wi-Fi login page that answers six times only delays the report', async (t) => {
  const { clock, server, device, id } = await setUpFailedAttempt(t, faults.respondAsCaptivePortal())
  while (server.listCalls(CREATE_ROUTE).length < 6) {
    clock.tick(MINUTE_MS)
    await device.engine.runQueue()
    assertFields(device.getItem(id), { state: 'queued', attempts: 0 })
  }

  server.clearFaults()
  clock.tick(MINUTE_MS)
  await device.waitUntilPublished(id)

  assert.equal(server.listCalls(FILE_ROUTE).length, 1)
})

test('an unexpected error counts as an attempt and is reported', async (t) => {
  const { device } = await setUpEngine(t)
  const readError = new Error('read failed')
  device.videoFiles.readRange = () => Promise.reject(readError)

  const { id } = await recordReport(device)
  const item = await device.waitForItem(id, { attempts: 1 })

  assert.equal(item.lastError, 'unknown_error')
  assert.deepEqual(device.errors.splice(0), [readError])
})
