import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { SEGMENT_SIZE_BYTES_BY_MODE } from '@sitereel/contract'
import { parse as parseContentDisposition } from 'content-disposition'
import { generateVideo } from '../../../test-support/media.js'
import { createPublishedReport } from '../../../test-support/reports.js'
import { startTestServer } from '../../../test-support/testServer.js'

const server = await startTestServer()
after(() => server.close())

const video = await generateVideo({ bitrateKbps: 24_000 })
const { report } = await createPublishedReport(server, { video })
const videoUrl = `${report.shareUrl}/video`
const lastOffset = video.length - 1
const boundary = SEGMENT_SIZE_BYTES_BY_MODE.hq

const getVideo = (headers) => server.client.get(videoUrl, { headers })

test('GET /video returns an H.264 upload byte for byte', async () => {
  const response = await getVideo()

  assert.equal(response.headers['content-type'], 'video/mp4')
  assert.ok(response.body.equals(video))
})

for (const { description, range, start, end } of [
  { description: 'the first two bytes', range: '0-1', start: 0, end: 1 },
  { description: 'a suffix', range: '-100', start: video.length - 100, end: lastOffset },
  { description: 'a suffix longer than the file', range: '-999999999', start: 0, end: lastOffset },
  { description: 'an open end', range: `${boundary}-`, start: boundary, end: lastOffset },
  { description: 'a segment boundary', range: `${boundary - 5}-${boundary + 5}`, start: boundary - 5, end: boundary + 5 },
  { description: 'an end beyond the file', range: `${lastOffset}-999999999`, start: lastOffset, end: lastOffset }
]) {
  test(`a range request for ${description} returns 206 with the exact bytes`, async () => {
    const response = await getVideo({ range: `bytes=${range}` })

    assert.equal(response.statusCode, 206)
    assert.equal(response.headers['content-range'], `bytes ${start}-${end}/${video.length}`)
    assert.ok(response.body.equals(video.subarray(start, end + 1)))
  })
}

test('a range past the end returns 416 with the size', async () => {
  const response = await getVideo({ range: `bytes=${video.length}-` })

  assert.equal(response.statusCode, 416)
  assert.equal(response.headers['content-range'], `bytes */${video.length}`)
})

for (const [description, headers] of [
  ['several ranges', { range: 'bytes=0-1,10-11' }],
  ['another range unit', { range: 'seconds=0-1' }],
  ['a stale If-Range', { range: 'bytes=0-1', 'if-range': '"stale"' }]
]) {
  test(`a request with ${description} returns the whole file`, async () => {
    const response = await getVideo(headers)

    assert.equal(response.statusCode, 200)
    assert.equal(response.body.length, video.length)
  })
}

test('a matching If-None-Match returns 304', async () => {
  const { etag } = (await getVideo({ range: 'bytes=0-1' })).headers

  const response = await getVideo({ 'if-none-match': etag })

  assert.equal(response.statusCode, 304)
})

test('HEAD /video gives the size without reading the store', async (context) => {
  const getObject = context.mock.method(server.dependencies.objectStore, 'getObject')

  const { headers } = await server.client.head(videoUrl)

  assert.equal(headers['content-length'], String(video.length))
  assert.equal(headers['accept-ranges'], 'bytes')
  assert.equal(getObject.mock.callCount(), 0)
})

test('GET /original returns the upload when the page plays a rendition', async () => {
  const hevc = await createPublishedReport(server, { video: await generateVideo({ codec: 'hevc', container: 'mov' }) })

  const response = await server.client.get(`${hevc.report.shareUrl}/original`)

  assert.equal(response.headers['content-type'], 'video/quicktime')
  assert.ok(response.body.equals(hevc.video))
})

test('GET /original is named after the job, without the characters that a file name cannot have', async () => {
  const named = await createPublishedReport(server, { jobName: 'Flat 2/3 "屋根"' })

  const { headers } = await server.client.get(`${named.report.shareUrl}/original`)

  assert.equal(parseContentDisposition(headers['content-disposition']).parameters.filename, 'Flat 2_3 _屋根_.mp4')
})
