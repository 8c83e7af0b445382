import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { test } from 'node:test'
import { faults } from '../../../test-support/fakeServer/index.js'
import {
  assertFields, assertPublishedVideo, setUpEngine, setUpHangingUpload, waitForCalls
} from '../../../test-support/upload/setUpEngine.js'
import { recordReport } from '../../../test-support/upload/testRecording.js'
import { waitUntil } from '../../../test-support/waitUntil.js'

const DELETE_ROUTE = 'DELETE /reports/:id'

test('cancelSending keeps a draft and deletes the upload on the server', async (t) => {
  const { server, device, report } = await setUpHangingUpload(t)

  const result = await device.engine.cancelSending(report.id)

  assert.deepEqual(result, { isAlreadySent: false })
  assertFields(device.getItem(report.id), { state: 'draft', shareUrl: null })
  assert.equal(server.getReport(report.id), undefined)
})

test('a cancelled report can be sent again', async (t) => {
  const { server, device, report } = await setUpHangingUpload(t)
  await device.engine.cancelSending(report.id)

  await device.engine.sendReport(report.id)
  await device.waitUntilPublished(report.id)

  assertPublishedVideo(server, report)
})

for (const action of ['cancelSending', 'deleteDraft']) {
  test(`${action} says so when the server has already accepted the report`, async (t) => {
    const { server, device, report } = await setUpHangingUpload(t)
    server.updateReport(report.id, { state: 'processing' })

    const result = await device.engine[action](report.id)

    assert.deepEqual(result, { isAlreadySent: true })
    assert.equal(device.getItem(report.id).state, 'processing')
  })
}

test('deleteDraft removes the item, its video and its upload', async (t) => {
  const { server, device, report } = await setUpHangingUpload(t)

  await device.engine.deleteDraft(report.id)

  assert.deepEqual(device.items, [])
  assert.ok(!device.hasFile(report.item.localFileUri))
  assert.equal(server.getReport(report.id), undefined)
})

test('a deletion made offline reaches the server after a restart', async (t) => {
  const { server, device, report } = await setUpHangingUpload(t)
  device.isOnline = false
  await device.engine.deleteDraft(report.id)

  device.isOnline = true
  await device.restartApp()
  await waitForCalls(server, DELETE_ROUTE)

  assert.equal(server.getReport(report.id), undefined)
})

test('a deletion that turns out to be too late is reported', async (t) => {
  const { server, device, report } = await setUpHangingUpload(t)
  server.updateReport(report.id, { state: 'published' })
  server.addFault(DELETE_ROUTE, faults.respondAsCaptivePortal(), { times: 1 })
  await device.engine.deleteDraft(report.id)

  await device.engine.runQueue()
  await waitUntil(() => device.alreadySentIds.length > 0)

  assert.deepEqual(device.alreadySentIds, [report.id])
})

test('sending again withdraws a deletion that is still pending', async (t) => {
  const { server, device, report } = await setUpHangingUpload(t)
  device.isOnline = false
  await device.engine.cancelSending(report.id)
  await device.engine.sendReport(report.id)

  device.isOnline = true
  await device.engine.runQueue()
  await device.waitUntilPublished(report.id)

  assert.deepEqual(server.listCalls(DELETE_ROUTE), [])
})

test('cancelSending right after sendReport leaves a draft', async (t) => {
  const { device, report } = await setUpHangingUpload(t)
  await device.engine.cancelSending(report.id)

  await Promise.all([device.engine.sendReport(report.id), device.engine.cancelSending(report.id)])
  await device.engine.runQueue()

  assert.equal(device.getItem(report.id).state, 'draft')
})

test('cancelSending does not wait for a recipient request that hangs', { timeout: 20_000 }, async (t) => {
  const { server, device } = await setUpEngine(t)
  server.addFault('PUT /recipients/:id', faults.holdRequest())
  await device.engine.saveRecipient({ id: randomUUID(), name: 'Dan', email: 'dan@example.com' })
  const { id } = await recordReport(device)
  await device.waitForItem(id, { state: 'uploading' })

  await device.engine.cancelSending(id)

  assert.equal(device.getItem(id).state, 'draft')
})

test('a deletion that waits for another one survives a killed app', async (t) => {
  const { server, device, report } = await setUpHangingUpload(t)
  const otherReport = await recordReport(device)
  server.addFault(DELETE_ROUTE, faults.holdRequest(), { times: 1 })
  const cancellations = Promise.allSettled([otherReport, report].map(({ id }) => device.engine.cancelSending(id)))
  await waitForCalls(server, DELETE_ROUTE)
  await Promise.all([device.killApp(), cancellations])

  await device.runBackgroundTask()

  assert.equal(server.getReport(report.id), undefined)
})
