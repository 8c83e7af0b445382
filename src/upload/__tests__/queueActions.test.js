import assert from 'node:assert/strict'
import { test } from 'node:test'
import { faults } from '../../../test-support/fakeServer/index.js'
import { assertPublishedVideo, setUpHangingUpload, waitForCalls } from '../../../test-support/upload/setUpEngine.js'
import { waitUntil } from '../../../test-support/waitUntil.js'

test('cancelSending keeps a draft and deletes the upload on the server', async (t) => {
  const { server, device, report } = await setUpHangingUpload(t)

  const result = await device.engine.cancelSending(report.id)

  assert.deepEqual(result, { isAlreadySent: false })
  assert.deepEqual([device.getItem(report.id).state, device.getItem(report.id).shareUrl], ['draft', null])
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
  await waitForCalls(server, 'DELETE /reports/:id')

  assert.equal(server.getReport(report.id), undefined)
})

test('a deletion that turns out to be too late is reported', async (t) => {
  const { server, device, report } = await setUpHangingUpload(t)
  server.updateReport(report.id, { state: 'published' })
  server.addFault('DELETE /reports/:id', faults.respondAsCaptivePortal(), { times: 1 })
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

  assert.deepEqual(server.listCalls('DELETE /reports/:id'), [])
})
