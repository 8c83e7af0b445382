import { EventEmitter, once } from 'node:events'
import { PassThrough } from 'node:stream'
import { waitUntil } from '../../test-support/waitUntil.js'
import { splitIntoSegments } from './reports.js'

/** Holds the next call of `object[methodName]` until `resume()`. `called` resolves when that call is made. */
export function pauseNextCall (testContext, object, methodName) {
  const events = new EventEmitter()
  const originalMethod = object[methodName]
  testContext.mock.method(object, methodName, async (...args) => {
    events.emit('call')
    await once(events, 'resume')
    return originalMethod(...args)
  }, { times: 1 })
  return { called: once(events, 'call'), resume: () => events.emit('resume') }
}

/** Sends the first segment of a PUT /file and waits until it is stored. `finish` sends the rest. */
export async function startFileUpload (client, report, video) {
  const [firstSegment] = splitIntoSegments(video, report.mode)
  const body = new PassThrough()
  body.write(firstSegment)
  const outcome = client.put(`/reports/${report.id}/file`, body).catch((error) => ({ error }))
  await waitUntil(async () => {
    const response = await client.post(`/reports/${report.id}/complete`)
    return !response.body.missingSegmentIndexes.includes(0)
  })

  return {
    finish () {
      body.end(video.subarray(firstSegment.length))
      return outcome
    },
    abort () {
      body.destroy(new Error('upload aborted'))
      return outcome
    }
  }
}
