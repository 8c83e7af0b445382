import assert from 'node:assert/strict'
import { once } from 'node:events'
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { after, test } from 'node:test'
import { SEGMENT_SIZE_BYTES_BY_MODE } from '@sitereel/contract'
import { changeOneByteOfFile, extractArchive } from '../../../test-support/evidence.js'
import { execFileAsync, generateVideo } from '../../../test-support/media.js'
import { postComment } from '../../../test-support/pages.js'
import { createPublishedReport } from '../../../test-support/reports.js'
import { startTestServer } from '../../../test-support/testServer.js'
import { createEvidenceArchive } from '../archive.js'

const server = await startTestServer()
const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'sitereel-evidence-'))
after(() => Promise.all([server.close(), rm(temporaryDirectory, { recursive: true })]))

const { report, video } = await createPublishedReport(server, { jobName: '14 Mill Lane', lat: 53.8, lng: -1.55 })

/** Downloads and extracts the archive. `runCommand` runs the command of README.txt that starts with `prefix`. */
async function downloadArchive () {
  const { body } = await server.client.get(`${report.shareUrl}/evidence.zip`)
  const directory = await extractArchive(body, await mkdtemp(path.join(temporaryDirectory, 'archive-')))
  const readText = (name) => readFile(path.join(directory, name), 'utf8')
  const readmeLines = (await readText('README.txt')).split('\n').map((line) => line.trim())
  function runCommand (prefix) {
    const [program, ...commandArguments] = readmeLines.find((line) => line.startsWith(prefix)).split(' ')
    return execFileAsync(program, commandArguments, { cwd: directory })
  }
  return { directory, readText, runCommand }
}

test('the archive holds the original video and the six documents', async () => {
  const { directory } = await downloadArchive()

  assert.deepEqual((await readdir(directory)).sort(), [
    'README.txt', 'SHA256SUMS', 'manifest.json', 'manifest.sig', 'report.html', 'signing-key.pem', 'video.mp4'
  ])
  assert.ok(video.equals(await readFile(path.join(directory, 'video.mp4'))))
})

test('the archive passes the four checks of its README.txt', async () => {
  const { readText, runCommand } = await downloadArchive()
  const manifest = JSON.parse(await readText('manifest.json'))

  assert.equal((await runCommand('sha256sum -c')).stdout.match(/: OK$/gm).length, 6)
  assert.match((await runCommand('openssl')).stdout, /Signature Verified Successfully/)
  assert.equal((await runCommand('sha256sum video')).stdout, `${manifest.sha256}  video.mp4\n`)
  assert.equal(await readText('signing-key.pem'), (await server.client.get('/signing-key.pem')).body)
})

test('sha256sum fails after one changed byte in the video', async () => {
  const { directory, runCommand } = await downloadArchive()

  await changeOneByteOfFile(path.join(directory, 'video.mp4'))

  await assert.rejects(runCommand('sha256sum -c'), { stdout: /video.mp4: FAILED/ })
})

test('openssl fails after one changed byte in the manifest', async () => {
  const { directory, runCommand } = await downloadArchive()

  await changeOneByteOfFile(path.join(directory, 'manifest.json'))

  await assert.rejects(runCommand('openssl'), { stdout: /Signature Verification Failure/ })
})

test('report.html embeds the map and the comments, and loads only the video beside it', async () => {
  await postComment(server, report, { body: 'Repair booked' })
  const { readText } = await downloadArchive()

  const html = await readText('report.html')

  assert.match(html, /class="map" src="data:image\/jpeg;base64,/)
  assert.match(html, /Repair booked/)
  assert.deepEqual(html.match(/<link|<script|(src|poster)="(?!data:)[^"]*"|url\((?!data:)/g), ['src="video.mp4"'])
})

test('HEAD gives the size of the archive', async () => {
  const { body } = await server.client.get(`${report.shareUrl}/evidence.zip`)

  const { headers } = await server.client.head(`${report.shareUrl}/evidence.zip`)

  assert.equal(headers['content-length'], String(body.length))
})

test('the archive reads only a bounded number of segments ahead of its consumer', async (context) => {
  const largeVideo = await generateVideo({ bitrateKbps: 32_000, durationS: 10 })
  const { report: { id } } = await createPublishedReport(server, { video: largeVideo })
  const row = await server.database.selectFrom('reports').selectAll().where('id', '=', id).executeTakeFirst()
  const getObject = context.mock.method(server.dependencies.objectStore, 'getObject')
  const idleArchive = await createEvidenceArchive(server.dependencies, row)
  context.after(() => idleArchive.stream.destroy())

  // An unbounded idle archive would read all of its video in the time that a consumed one takes.
  const consumedArchive = await createEvidenceArchive(server.dependencies, row)
  await once(consumedArchive.stream.resume(), 'end')

  const segmentCount = Math.ceil(largeVideo.length / SEGMENT_SIZE_BYTES_BY_MODE.hq)
  const idleReadCount = getObject.mock.callCount() - segmentCount
  assert.ok(idleReadCount < segmentCount / 2, `the idle archive read ${idleReadCount} of ${segmentCount} segments`)
})
