import assert from 'node:assert/strict'
import { test } from 'node:test'
import {
  assertFields, assertPublishedVideo, CREATE_ROUTE, setUpEngine, setUpHangingUpload
} from '../../../test-support/upload/setUpEngine.js'
import { queueReport, recordReport, startRecording } from '../../../test-support/upload/testRecording.js'

async function setUpUnauthorizedReport (testContext) {
  const setup = await setUpEngine(testContext)
  setup.server.revokeTokens(setup.userId)
  const { id } = await recordReport(setup.device)
  await setup.device.engine.runQueue()
  return { ...setup, id }
}

async function switchAccount (device, account) {
  await device.engine.stop()
  device.account = account
  await device.openApp()
  await device.engine.runQueue({ isEarly: true })
}

test('a 401 leaves the report queued and is not counted', async (t) => {
  const { device, id } = await setUpUnauthorizedReport(t)

  assertFields(device.getItem(id), { state: 'queued', attempts: 0 })
})

test("the next user neither sees nor sends another user's report", async (t) => {
  const { server, device } = await setUpUnauthorizedReport(t)

  await switchAccount(device, server.createAccount({ email: 'ben@example.com' }))

  assert.deepEqual(device.items, [])
  assert.equal(server.listCalls(CREATE_ROUTE).length, 1)
})

test('a report publishes as its owner once they sign in again', async (t) => {
  const { server, device, userId, id } = await setUpUnauthorizedReport(t)
  await switchAccount(device, server.createAccount({ email: 'ben@example.com' }))

  await switchAccount(device, server.createAccount())
  await device.waitUntilPublished(id)

  assert.deepEqual(server.listReports(userId).map((report) => report.id), [id])
})

test('signing out during an attempt leaves the report queued and is not counted', async (t) => {
  const { device, report } = await setUpHangingUpload(t)

  await device.engine.stop()

  assertFields(device.getItem(report.id), { state: 'queued', attempts: 0 })
})

test('a recording that ends after a sign-out publishes at the next sign-in', async (t) => {
  const { server, device } = await setUpEngine(t)
  const recording = await startRecording(device, { mode: 'live' })
  await recording.advance(4)
  await device.engine.stop()
  const report = await recording.stop()

  await device.openApp()
  await device.waitUntilPublished(report.id)

  assertPublishedVideo(server, report)
})

test("deleteLocalData removes the user's videos and no others", async (t) => {
  const { server, device, id } = await setUpUnauthorizedReport(t)
  const otherItem = device.getItem(id)
  await switchAccount(device, server.createAccount({ email: 'ben@example.com' }))
  const { item } = await queueReport(device)

  await device.engine.deleteLocalData()

  assert.ok(!device.hasFile(item.localFileUri))
  assert.ok(device.hasFile(otherItem.localFileUri))
})
