import { randomUUID } from 'node:crypto'
import { join } from 'node:path'
import { createMuxer } from '../muxers.js'

/** Starts a recording on `device` and emits the camera's events. `metadata` overrides the report's fields. */
export async function startRecording (device, { behavior = 'headerRewrite', video, bytesPerSecond, ...metadata } = {}) {
  const id = randomUUID()
  const handlers = await device.engine.startRecording({
    id, mode: 'hq', jobName: null, recipientIds: [randomUUID()], recordedAt: new Date().toISOString(), timeZone: 'UTC', ...metadata
  })
  const cameraPath = `Camera/${randomUUID()}.mp4`
  const muxer = createMuxer(behavior, join(device.directory, cameraPath), { video, bytesPerSecond })

  return {
    id,
    cameraPath,
    handlers,
    muxer,
    advance: (seconds) => handlers.updateProgress(muxer.advance(seconds)),

    /** `result` overrides what the camera reports. */
    async stop (result) {
      const finishedVideo = muxer.finish()
      return { id, video: finishedVideo, item: await handlers.finish({ cameraPath, isInterrupted: false, ...result }) }
    }
  }
}

/** Records a report and taps Stop. The default of 16 s is 5 segments in High Quality. */
export async function recordReport (device, { durationS = 16, ...options } = {}) {
  const recording = await startRecording(device, options)
  await recording.advance(durationS)
  return recording.stop()
}

/** Records a report while `device` is offline, and leaves it queued. */
export async function queueReport (device, options) {
  device.isOnline = false
  const report = await recordReport(device, options)
  await device.engine.runQueue()
  device.isOnline = true
  return report
}
