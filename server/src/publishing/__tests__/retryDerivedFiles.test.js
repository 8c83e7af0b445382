import assert from 'node:assert/strict'
import { after, afterEach, test } from 'node:test'
import { sql } from 'kysely'
import { generateVideo } from '../../../test-support/media.js'
import { listStreams } from '../../../test-support/mediaInspection.js'
import { createPublishedReport } from '../../../test-support/reports.js'
import { startTestServer } from '../../../test-support/testServer.js'

const LOCATION = { lat: 53.80412, lng: -1.55231 }

const hevcVideo = await generateVideo({ codec: 'hevc' })
const server = await startTestServer()
after(() => server.close())
afterEach(() => runDelayedJobs())

async function publishWithoutFfmpeg (video) {
  const { PATH } = process.env
  process.env.PATH = server.storageDirectory
  try {
    return await createPublishedReport(server, { video })
  } finally {
    process.env.PATH = PATH
  }
}

function failMapRendering (context, failureCount) {
  const rejectRendering = () => Promise.reject(new Error('the archive is unreadable'))
  context.mock.method(server.dependencies.mapRenderer, 'renderMap', rejectRendering, { times: failureCount })
}

async function runDelayedJobs () {
  await sql`
    select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())
  `.execute(server.database)
  await server.drainJobs()
}

test('without FFmpeg a report publishes with its original', async () => {
  const { report } = await publishWithoutFfmpeg(hevcVideo)

  const response = await server.client.get(`${report.shareUrl}/video`)

  assert.ok(response.body.equals(hevcVideo))
})

test('the poster and the rendition are added once FFmpeg is installed', async () => {
  const { report } = await publishWithoutFfmpeg(hevcVideo)

  await runDelayedJobs()

  const [videoStream] = await listStreams((await server.client.get(`${report.shareUrl}/video`)).body)
  assert.equal(videoStream.codec_name, 'h264')
  assert.equal((await server.client.get(`${report.shareUrl}/poster`)).statusCode, 200)
})

test('a failed map blocks neither the poster nor the alert', async (context) => {
  failMapRendering(context, 1)

  const { report } = await createPublishedReport(server, LOCATION)

  assert.equal((await server.client.get(`${report.shareUrl}/map`)).statusCode, 404)
  assert.equal((await server.client.get(`${report.shareUrl}/poster`)).statusCode, 200)
  assert.equal(report.alerts[0].state, 'sent')
})

test('a failed map is retried until it succeeds', async (context) => {
  failMapRendering(context, 2)
  const { report } = await createPublishedReport(server, LOCATION)

  await runDelayedJobs()
  await runDelayedJobs()

  assert.equal((await server.client.get(`${report.shareUrl}/map`)).statusCode, 200)
})

test('a retry leaves the files that succeeded as they are', async (context) => {
  failMapRendering(context, 1)
  await createPublishedReport(server, LOCATION)
  const putObject = context.mock.method(server.dependencies.objectStore, 'putObject')

  await runDelayedJobs()

  assert.equal(putObject.mock.callCount(), 1)
})
