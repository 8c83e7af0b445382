import assert from 'node:assert/strict'
import { once } from 'node:events'
import { after, test } from 'node:test'
import { generateVideo } from '../../../test-support/media.js'
import { createCompletedReport, waitUntilPublished } from '../../../test-support/reports.js'
import { startTestServer } from '../../../test-support/testServer.js'

// More than the worker has job slots.
const HEVC_REPORT_COUNT = 5

const hevcVideo = await generateVideo({ codec: 'hevc' })
const server = await startTestServer({ runJobs: true })
after(() => server.close())

/** Uploads HEVC reports whose publish jobs, like long transcodes, do not finish until `resume()`. */
async function createPausedTranscodes (context) {
  const pause = new AbortController()
  const resume = () => pause.abort()
  const resumed = once(pause.signal, 'abort')
  context.after(resume)
  context.mock.method(server.dependencies.mapRenderer, 'renderMap', () => resumed.then(() => Buffer.from('map')))
  const uploadReport = () => createCompletedReport(server, { video: hevcVideo, lat: 53.8, lng: -1.55 })
  return { uploads: await Promise.all(Array.from({ length: HEVC_REPORT_COUNT }, uploadReport)), resume }
}

test('every report that waited for another transcode is published', async (context) => {
  const { uploads, resume } = await createPausedTranscodes(context)

  resume()

  for (const { client, report } of uploads) {
    assert.equal((await waitUntilPublished(client, report.id)).state, 'published')
  }
})

test('an H.264 report publishes while earlier reports are still being transcoded', async (context) => {
  await createPausedTranscodes(context)

  const { client, report } = await createCompletedReport(server)

  assert.equal((await waitUntilPublished(client, report.id)).state, 'published')
})
