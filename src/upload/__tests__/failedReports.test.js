import assert from 'node:assert/strict'
import { test } from 'node:test'
import { faults } from '../../../test-support/fakeServer/index.js'
import {
  assertFields, assertPublishedVideo, CREATE_ROUTE, setUpEngine
} from '../../../test-support/upload/setUpEngine.js'
import { recordReport } from '../../../test-support/upload/testRecording.js'

async function recordFailedReport ({ server, device }, code) {
  server.addFault(CREATE_ROUTE, faults.respondWithError(code), { times: 1 })
  const report = await recordReport(device)
  await device.waitForItem(report.id, { state: 'failed' })
  return report
}

test('Retry sends a failed report', async (t) => {
  const { server, device } = await setUpEngine(t)
  const report = await recordFailedReport({ server, device }, 'integrity_mismatch')

  await device.engine.sendReport(report.id)
  await device.waitUntilPublished(report.id)

  assertPublishedVideo(server, report)
})

test('Retry computes the digest again', async (t) => {
  const { server, device } = await setUpEngine(t)
  t.mock.method(device.videoFiles, 'hashFile', async () => '0'.repeat(64), { times: 1 })
  const report = await recordReport(device)
  await device.waitForItem(report.id, { state: 'failed', lastError: 'integrity_mismatch' })

  await device.engine.sendReport(report.id)
  await device.waitUntilPublished(report.id)

  assertPublishedVideo(server, report)
})

test('Retry starts the count of attempts again', async (t) => {
  const { server, device } = await setUpEngine(t)
  server.addFault(CREATE_ROUTE, faults.dropRequest())
  const { id } = await recordReport(device)
  await device.waitForItem(id, { attempts: 1 })
  device.isOnline = false

  await device.engine.sendReport(id)

  assertFields(device.getItem(id), { state: 'queued', attempts: 0 })
})

test('a purchase requeues only the reports that were refused with 402', async (t) => {
  const { server, device } = await setUpEngine(t)
  const unentitled = await recordFailedReport({ server, device }, 'entitlement_expired')
  const unsupported = await recordFailedReport({ server, device }, 'unsupported_video')

  await device.engine.requeueUnentitledReports()
  await device.waitUntilPublished(unentitled.id)

  assert.equal(device.getItem(unsupported.id).state, 'failed')
})
