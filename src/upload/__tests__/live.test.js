import assert from 'node:assert/strict'
import { test } from 'node:test'
import { MUXER_BEHAVIORS } from '../../../test-support/muxers.js'
import {
  assertFields, assertPublishedVideo, COMPLETE_ROUTE, listSegmentIndexes, SEGMENT_ROUTE, setUpEngine, waitForCalls
} from '../../../test-support/upload/setUpEngine.js'
import { startRecording } from '../../../test-support/upload/testRecording.js'
import { waitUntil } from '../../../test-support/waitUntil.js'

const SEGMENT_SIZE_BYTES = 256 * 1024

/** Records `durationS` seconds, each once the uplink has sent every whole segment of the previous one. */
async function advanceRecording ({ clock, device }, recording, durationS) {
  for (let second = 0; second < durationS; second++) {
    clock.tick(1000)
    await recording.advance(1)
    await waitUntil(() => {
      const { uploadedBytes = 0, totalBytes = 0 } = device.progressEvents.at(-1) ?? {}
      return totalBytes - uploadedBytes < SEGMENT_SIZE_BYTES
    })
  }
}

async function setUpLiveRecording (testContext, { behavior, durationS }) {
  const setup = await setUpEngine(testContext)
  const recording = await startRecording(setup.device, { mode: 'live', behavior })
  await advanceRecording(setup, recording, durationS)
  return { ...setup, recording }
}

async function stopAndPublish (device, recording) {
  const report = await recording.stop()
  await device.waitUntilPublished(report.id)
  return report
}

const listRepeatedIndexes = (indexes) => indexes.filter((index, position) => indexes.indexOf(index) !== position)

for (const behavior of MUXER_BEHAVIORS) {
  test(`the published video is the camera's file when the muxer does ${behavior}`, async (t) => {
    const { server, device, recording } = await setUpLiveRecording(t, { behavior, durationS: 22 })

    const report = await stopAndPublish(device, recording)

    assertPublishedVideo(server, report)
  })
}

test('whole segments are uploaded while the recording runs', async (t) => {
  const { server, device, recording } = await setUpLiveRecording(t, { durationS: 4 })

  assert.deepEqual(listSegmentIndexes(server, recording.id), [0, 1, 2])
  assert.deepEqual(device.progressEvents.at(-1), { uploadedBytes: 3 * SEGMENT_SIZE_BYTES, totalBytes: 1_000_000 })
})

test('only the header is sent twice when the muxer extends the file with zeros', async (t) => {
  const { server, device, recording } = await setUpLiveRecording(t, { behavior: 'zeroPreExtension', durationS: 22 })

  await stopAndPublish(device, recording)

  assert.deepEqual(new Set(listRepeatedIndexes(listSegmentIndexes(server, recording.id))), new Set([0, 1]))
})

test('a segment that the muxer rewrote is sent again 15 s later, before Stop', async (t) => {
  const { clock, server, recording } = await setUpLiveRecording(t, { behavior: 'fragmentRewrite', durationS: 11 })

  clock.tick(15_000)
  await recording.advance(0)
  await waitForCalls(server, SEGMENT_ROUTE, 11)

  assert.deepEqual(listRepeatedIndexes(listSegmentIndexes(server, recording.id)), [1])
})

test('the header and the end are sent after Stop without waiting for the digest', async (t) => {
  const { server, device, recording } = await setUpLiveRecording(t, { durationS: 5 })
  const remainderHasArrived = waitForCalls(server, SEGMENT_ROUTE, 9)
  device.videoFiles.hashFile = () => remainderHasArrived.then(() => null)

  await stopAndPublish(device, recording)

  assert.deepEqual(listSegmentIndexes(server, recording.id).slice(4).sort(), [0, 1, 4, 5, 6])
})

test('segments rewritten at Stop are sent before the first completion request', async (t) => {
  const { server, device, recording } = await setUpLiveRecording(t, { behavior: 'completeShift', durationS: 5 })

  await stopAndPublish(device, recording)

  assert.equal(server.listCalls(COMPLETE_ROUTE).length, 1)
})

test('a location found during the recording reaches the report', async (t) => {
  const { server, device, recording } = await setUpLiveRecording(t, { durationS: 2 })

  recording.handlers.setLocation({ lat: 53.8, lng: -1.55, accuracyM: 8 })
  await stopAndPublish(device, recording)

  assert.equal(server.getReport(recording.id).lat, 53.8)
})

test('a location found after Stop is not added', async (t) => {
  const { server, device, recording } = await setUpLiveRecording(t, { durationS: 2 })
  device.isOnline = false
  await recording.stop()

  await recording.handlers.setLocation({ lat: 53.8, lng: -1.55, accuracyM: 8 })
  device.isOnline = true
  await device.engine.runQueue()

  assertFields(server.getReport(recording.id), { state: 'published', lat: null })
})
