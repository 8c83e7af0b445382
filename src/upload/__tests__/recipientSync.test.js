import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { test } from 'node:test'
import { faults } from '../../../test-support/fakeServer/index.js'
import { CREATE_ROUTE, setUpEngine } from '../../../test-support/upload/setUpEngine.js'
import { recordReport } from '../../../test-support/upload/testRecording.js'

const SAVE_ROUTE = 'PUT /recipients/:id'

function buildRecipient (fields) {
  return { id: randomUUID(), name: 'Dan', email: 'dan@example.com', phone: null, isDefault: true, ...fields }
}

async function saveOffline (device, recipient) {
  device.isOnline = false
  await device.engine.saveRecipient(recipient)
  device.isOnline = true
  return recipient
}

test('a recipient saved offline is listed after a restart', async (t) => {
  const { device } = await setUpEngine(t)
  const recipient = buildRecipient()
  device.isOnline = false

  await device.engine.saveRecipient(recipient)
  await device.restartApp()

  assert.deepEqual(device.recipients, [{ ...recipient, syncError: null }])
})

test('a recipient added offline gets the alert of a report queued for them', async (t) => {
  const { device } = await setUpEngine(t)
  const recipient = await saveOffline(device, buildRecipient())

  const { id } = await recordReport(device, { recipientIds: [recipient.id] })
  const { alerts } = await device.waitUntilPublished(id)

  assert.deepEqual(alerts.map(({ address }) => address), [recipient.email])
})

test('a report waits while its new recipient cannot be saved', async (t) => {
  const { server, device } = await setUpEngine(t)
  const recipient = await saveOffline(device, buildRecipient())
  server.addFault(SAVE_ROUTE, faults.respondWithError('service_unavailable'))

  const { id } = await recordReport(device, { recipientIds: [recipient.id] })
  await device.waitForItem(id, { attempts: 1 })

  assert.deepEqual(server.listCalls(CREATE_ROUTE), [])
})

test('a refused recipient is marked and kept, and does not block a report', async (t) => {
  const { server, device } = await setUpEngine(t)
  const recipient = await saveOffline(device, buildRecipient())
  server.addFault(SAVE_ROUTE, faults.respondWithError('limit_exceeded'))

  await device.waitUntilPublished((await recordReport(device)).id)
  await device.engine.syncRecipients()

  assert.deepEqual(device.recipients, [{ ...recipient, syncError: 'limit_exceeded' }])
})

test('a sync brings in a recipient from another device', async (t) => {
  const { server, device, userId } = await setUpEngine(t)
  const recipient = server.addRecipient(userId, { isDefault: true })

  await device.engine.syncRecipients()

  assert.deepEqual(device.recipients, [{ ...recipient, syncError: null }])
})

test('a deletion made offline reaches the server with the next sync', async (t) => {
  const { server, device, userId } = await setUpEngine(t)
  const { id } = server.addRecipient(userId)
  await device.engine.syncRecipients()
  device.isOnline = false
  await device.engine.deleteRecipient(id)

  device.isOnline = true
  await device.engine.syncRecipients()

  assert.deepEqual([device.recipients, server.listRecipients(userId)], [[], []])
})

test('a Wi-Fi login page does not empty the list', async (t) => {
  const { server, device, userId } = await setUpEngine(t)
  server.addRecipient(userId)
  await device.engine.syncRecipients()
  server.addFault('*', faults.respondAsCaptivePortal())

  await device.engine.syncRecipients()

  assert.equal(device.recipients.length, 1)
})
