import assert from 'node:assert/strict'
import { buffer } from 'node:stream/consumers'
import { after, test } from 'node:test'
import { SEGMENT_SIZE_BYTES_BY_MODE } from '@sitereel/contract'
import { signIn } from '../../../test-support/accounts.js'
import { corruptStoredObject } from '../../../test-support/pages.js'
import { createCompletedReport, generateThreeSegmentVideo } from '../../../test-support/reports.js'
import { startTestServer } from '../../../test-support/testServer.js'
import { CorruptObjectError } from '../../storage/encryptedObjects.js'
import { openReportFile } from '../reportFiles.js'
import { getOwnReport } from '../reportQueries.js'

const SEGMENT_BYTES = SEGMENT_SIZE_BYTES_BY_MODE.live

const server = await startTestServer()
after(() => server.close())
const { dependencies } = server
const { client, user } = await signIn(server)
const video = await generateThreeSegmentVideo()

async function openNewReport () {
  const { report: { id } } = await createCompletedReport(server, { client, video, mode: 'live' })
  const report = await getOwnReport(server.database, user.id, id)
  return { report, source: await openReportFile(dependencies, report, 'original') }
}

const { report, source } = await openNewReport()

for (const [description, start, end] of [
  ['the whole file', 0, video.length - 1],
  ['the first byte', 0, 0],
  ['the last byte', video.length - 1, video.length - 1],
  ['exactly one segment', SEGMENT_BYTES, 2 * SEGMENT_BYTES - 1],
  ['two bytes across a segment boundary', SEGMENT_BYTES - 1, SEGMENT_BYTES]
]) {
  test(`a range read returns ${description}`, async () => {
    const bytes = await buffer(source.createReadStream({ start, end }))

    assert.ok(bytes.equals(video.subarray(start, end + 1)))
  })
}

test('a range read fetches only the segments that it covers', async (t) => {
  const getObject = t.mock.method(dependencies.objectStore, 'getObject')

  await buffer(source.createReadStream({ start: SEGMENT_BYTES, end: 2 * SEGMENT_BYTES - 1 }))

  assert.equal(getObject.mock.callCount(), 1)
})

test('a range read fails when its segment is altered outside the range', async () => {
  const { report, source } = await openNewReport()
  await corruptStoredObject(server, report, { kind: 'original', index: 0 })

  await assert.rejects(buffer(source.createReadStream({ start: 0, end: 1 })), CorruptObjectError)
})

test('openReportFile resolves to null for a file that the report does not have', async () => {
  assert.equal(await openReportFile(dependencies, report, 'rendition'), null)
})
