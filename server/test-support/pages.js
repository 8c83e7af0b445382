import { addSeconds } from 'date-fns/addSeconds'
import { listReportObjects } from '../src/reports/reportFiles.js'
import { changeOneByte } from './evidence.js'
import { buildReportBody, getDigest, waitUntilPublished } from './reports.js'

/** Publishes a report from a phone whose clock is `clockOffsetS` ahead of the server's. */
export async function createReportWithClockOffset (server, clockOffsetS, { client, video, ...fields }) {
  const body = buildReportBody({ ...getDigest(video), ...fields })
  const headers = { 'x-device-time': addSeconds(server.clock.now(), clockOffsetS).toISOString() }
  await client.post('/reports', body, { headers })
  await client.put(`/reports/${body.id}/file`, video)
  await server.drainJobs()
  return waitUntilPublished(client, body.id)
}

/** Submits the page's comment form, with `fields` replacing the valid defaults. */
export function postComment (server, report, fields, options) {
  const form = new URLSearchParams({ authorName: 'Tom Reeve', body: 'Is the batten sound?', ...fields })
  return server.client.post(`${report.shareUrl}/comments`, form, options)
}

export async function corruptStoredObject ({ database, dependencies: { objectStore } }, report, { kind, index }) {
  const { objectKey } = (await listReportObjects(database, report.id, kind))[index]
  const bytes = await objectStore.getObject(objectKey)
  await objectStore.deleteObject(objectKey)
  await objectStore.putObject(objectKey, changeOneByte(bytes))
}
