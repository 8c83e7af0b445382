import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { after, test } from 'node:test'
import fc from 'fast-check'
import { createUniqueEmail } from '../../../server/test-support/accounts.js'
import { generateVideo } from '../../../server/test-support/media.js'
import { getReport, hashBytes } from '../../../server/test-support/reports.js'
import { MUXER_BEHAVIORS } from '../../../test-support/muxers.js'
import { startFaultyProxy } from '../../../test-support/upload/faultyProxy.js'
import { startProductionServer } from '../../../test-support/upload/productionServer.js'
import { installClock, MINUTE_MS } from '../../../test-support/upload/setUpEngine.js'
import { createDevice } from '../../../test-support/upload/testDevice.js'
import { startRecording } from '../../../test-support/upload/testRecording.js'
import { waitUntil } from '../../../test-support/waitUntil.js'
import { MAX_ATTEMPTS } from '../outcomes.js'

const SEED = Number(process.env.PROPERTY_SEED ?? 1)
const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 12)
const VIDEO_DURATION_S = 10

const video = await generateVideo({ durationS: VIDEO_DURATION_S, bitrateKbps: 2400 })
const server = await startProductionServer()
const { account } = server
const clock = installClock()

after(async () => {
  clock.uninstall()
  await server.close()
})

/** Runs `runScenario` with a phone whose requests meet the faults that `getFault(request, device)` returns. */
async function runWithDevice (getFault, runScenario) {
  const proxy = await startFaultyProxy(server.url, (request) => getFault(request, device))
  const device = await createDevice({ baseUrl: proxy.url, account })
  try {
    await device.openApp()
    await runScenario(device)
    assert.deepEqual(device.errors, [])
  } finally {
    await device.close()
    await proxy.close()
  }
}

/** Records `video` for a new recipient. `onSecond` is awaited after each second. */
async function recordVideo (device, options, onSecond) {
  const recipient = { id: randomUUID(), name: 'Dan', email: createUniqueEmail() }
  await device.engine.saveRecipient(recipient)
  const recording = await startRecording(device, { ...options, video, recipientIds: [recipient.id] })
  for (let second = 0; second < VIDEO_DURATION_S; second++) {
    await recording.advance(1)
    await onSecond?.()
  }
  await recording.stop()
  return { id: recording.id, email: recipient.email }
}

async function assertPublishedOnce (device, { id, email }) {
  const { state, sha256, shareUrl, alerts } = await getReport(account.client, id)
  const original = await server.client.get(`${shareUrl}/original`)
  await waitUntil(() => server.smtp.getMessagesTo(email).length > 0)
  assert.deepEqual([state, sha256, hashBytes(original.bytes)], ['published', hashBytes(video), hashBytes(video)])
  assert.deepEqual([alerts.length, server.smtp.getMessagesTo(email).length], [1, 1])
  assert.ok(device.publishedReports.some((report) => report.id === id))
}

async function assertFailedWithVideo (device, { attempts, lastError, localFileUri }) {
  assert.equal(attempts, MAX_ATTEMPTS, `report failed early with ${lastError}`)
  assert.ok(video.equals(await device.readFile(localFileUri)))
}

/** Moves the clock to the next retry if every unsent report is waiting for one. */
function skipRetryDelay ({ items }) {
  const unsentItems = items.filter(({ state }) => state !== 'failed')
  if (!unsentItems.every(({ state, nextTryAt }) => state === 'queued' && Date.parse(nextTryAt) > Date.now())) return
  clock.tick(MINUTE_MS)
}

/** An arbitrary for `minLength` to `maxLength` consecutive requests, each with one of `faultNames`. */
function createFaultRun (faultNames, { minLength, maxLength }) {
  return fc.array(fc.constantFrom(...faultNames), { minLength, maxLength, size: 'max' })
}

const SINGLE_FAULTS = ['disconnect', 'lostResponse', 'serverError', 'restart']
const faultRunArbitrary = fc.oneof(
  { weight: 6, arbitrary: createFaultRun(['none'], { minLength: 1, maxLength: 4 }) },
  { weight: 8, arbitrary: createFaultRun(SINGLE_FAULTS, { minLength: 1, maxLength: 1 }) },
  { weight: 1, arbitrary: createFaultRun(['serverError'], { minLength: 2, maxLength: 12 }) }
)
const faultListArbitrary = fc.array(faultRunArbitrary, { minLength: 8, maxLength: 30, size: 'max' })
  .map((faultRuns) => faultRuns.flat())
const recordingListArbitrary = fc.array(
  fc.record({ mode: fc.constantFrom('live', 'hq'), behavior: fc.constantFrom(...MUXER_BEHAVIORS) }),
  { minLength: 1, maxLength: 2 }
)

async function checkScenario (recordings, faultList) {
  const pendingFaults = [...faultList]
  let isRecording = true
  let isKilled = false

  function getFault (request, device) {
    const fault = pendingFaults.shift()
    // A kill during a recording leaves a draft, which recovery.test.js covers.
    if (fault === 'restart' && !isRecording && !isKilled) {
      isKilled = true
      device.killApp()
    }
    return fault
  }

  await runWithDevice(getFault, async (device) => {
    const reports = []
    // One round trip to the server per recorded second lets a Live upload keep up in part.
    for (const options of recordings) reports.push(await recordVideo(device, options, () => server.client.get('/health')))
    isRecording = false

    await waitUntil(async () => {
      if (isKilled) {
        clock.tick(MINUTE_MS)
        await device.openApp()
        isKilled = false
      }
      skipRetryDelay(device)
      return device.items.every(({ state }) => state === 'failed')
    }, { timeoutMs: 2 * MINUTE_MS })

    for (const report of reports) {
      const item = device.getItem(report.id)
      await (item ? assertFailedWithVideo(device, item) : assertPublishedOnce(device, report))
    }
  })
}

test('through any faults and restarts, a report is published once or fails with its video intact', async () => {
  const property = fc.asyncProperty(recordingListArbitrary, faultListArbitrary, checkScenario)

  // Requests interleave differently in each run, so shrinking would not converge.
  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true })
})

test('after a lost response to complete, the app and the background task together publish one report', async () => {
  const getFault = ({ url }) => url.endsWith('/complete') ? 'lostResponse' : 'none'

  await runWithDevice(getFault, async (device) => {
    const report = await recordVideo(device, { mode: 'live' })
    device.isOnline = false
    await waitUntil(() => device.getItem(report.id).lastAttemptAt)

    device.isOnline = true
    await Promise.all([device.engine.runQueue({ isEarly: true }), device.runBackgroundTask()])
    await device.waitUntilPublished(report.id)

    await assertPublishedOnce(device, report)
  })
})
