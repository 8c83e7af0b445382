import assert from 'node:assert/strict'
import FakeTimers from '@sinonjs/fake-timers'
import { faults, startFakeServer } from '../fakeServer/index.js'
import { waitUntil } from '../waitUntil.js'
import { createDevice } from './testDevice.js'
import { recordReport } from './testRecording.js'

export const MINUTE_MS = 60_000
export const CREATE_ROUTE = 'POST /reports'
export const FILE_ROUTE = 'PUT /reports/:id/file'
export const SEGMENT_ROUTE = 'PUT /reports/:id/segments/:index'
export const COMPLETE_ROUTE = 'POST /reports/:id/complete'

/** Installs a clock that runs like the real one, and that `tick(ms)` moves forward. */
export function installClock () {
  return FakeTimers.install({
    now: Date.now(),
    toFake: ['Date', 'setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'],
    shouldClearNativeTimers: true,
    shouldAdvanceTime: true,
    advanceTimeDelta: 10
  })
}

/** Opens the app on a new device, signed in to a new fake server. The test fails if the engine reports an error. */
export async function setUpEngine (testContext) {
  const clock = installClock()
  const server = await startFakeServer()
  const account = server.createAccount()
  const device = await createDevice({ baseUrl: server.url, account })
  testContext.after(async () => {
    await device.close()
    await server.close()
    clock.uninstall()
    assert.deepEqual(device.errors, [])
  })
  await device.openApp()
  await device.engine.syncRecipients()
  server.calls.length = 0
  return { clock, server, device, userId: account.user.id }
}

/** Also starts the upload of `report`, whose first request with the video is never answered. */
export async function setUpHangingUpload (testContext) {
  const setup = await setUpEngine(testContext)
  setup.server.addFault(FILE_ROUTE, faults.holdRequest(), { times: 1 })
  const report = await recordReport(setup.device)
  await waitForCalls(setup.server, FILE_ROUTE)
  return { ...setup, report }
}

/** The index of each segment request that `server` received, in order of arrival. */
export function listSegmentIndexes (server, reportId) {
  const calls = server.listCalls(SEGMENT_ROUTE).filter(({ params }) => params.id === reportId)
  return calls.map(({ params }) => Number(params.index))
}

export function waitForCalls (server, route, callCount = 1) {
  return waitUntil(() => server.listCalls(route).length >= callCount)
}

export function assertPublishedVideo (server, { id, video }) {
  assert.equal(server.getReport(id).state, 'published')
  assert.ok(server.getVideo(id).equals(video), `the video of report ${id} differs from the camera's file`)
}

/** Asserts that `actual` has every field value of `expected`. */
export function assertFields (actual, expected) {
  assert.deepEqual(actual, { ...actual, ...expected })
}
