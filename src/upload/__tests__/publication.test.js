import assert from 'node:assert/strict'
import { test } from 'node:test'
import { faults } from '../../../test-support/fakeServer/index.js'
import { CREATE_ROUTE, FILE_ROUTE, setUpEngine, waitForCalls } from '../../../test-support/upload/setUpEngine.js'
import { queueReport, recordReport } from '../../../test-support/upload/testRecording.js'

const POLL_ROUTE = 'GET /reports/:id'

async function setUpProcessingReport (testContext) {
  const setup = await setUpEngine(testContext)
  setup.server.pausePublishing()
  const report = await recordReport(setup.device)
  await waitForCalls(setup.server, POLL_ROUTE)
  return { ...setup, report }
}

test('the video stays on the phone while the report is processing', async (t) => {
  const { device, report } = await setUpProcessingReport(t)

  assert.equal(device.getItem(report.id).state, 'processing')
  assert.ok(device.hasFile(report.item.localFileUri))
})

test('the video is deleted once the report is published', async (t) => {
  const { server, device, report } = await setUpProcessingReport(t)

  server.resumePublishing()
  await device.waitUntilPublished(report.id)

  assert.ok(!device.hasFile(report.item.localFileUri))
})

test('a processing report does not block the next one', async (t) => {
  const { server, device } = await setUpProcessingReport(t)

  const next = await recordReport(device)
  await device.engine.runQueue()

  assert.equal(server.getReport(next.id).state, 'processing')
})

test('failed polls never fail a report that the server has accepted', async (t) => {
  const { server, device } = await setUpEngine(t)
  server.addFault(POLL_ROUTE, faults.respondWithError('service_unavailable'), { times: 6 })

  const { id } = await recordReport(device)
  await device.waitUntilPublished(id)

  assert.equal(server.listCalls(FILE_ROUTE).length, 1)
})

test('polling resumes after a restart', async (t) => {
  const { server, device, report } = await setUpProcessingReport(t)
  await device.killApp()
  server.resumePublishing()

  await device.openApp()
  await device.waitUntilPublished(report.id)

  assert.equal(server.listCalls(CREATE_ROUTE).length, 1)
})

test('a report that the server loses while processing is queued again', async (t) => {
  const { server, device, report } = await setUpProcessingReport(t)

  server.addFault(POLL_ROUTE, faults.respondWithError('not_found'))
  const item = await device.waitForItem(report.id, { state: 'queued' })

  assert.ok(device.hasFile(item.localFileUri))
})

test('409 report_immutable means that another request completed the upload', async (t) => {
  const { server, device } = await setUpEngine(t)
  const { id } = await queueReport(device)
  server.addReport(device.account.user.id, { id })
  server.addFault(CREATE_ROUTE, faults.respondWithError('report_immutable'))

  await device.engine.runQueue()

  assert.equal((await device.waitUntilPublished(id)).state, 'published')
})
