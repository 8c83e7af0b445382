import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { createPublishedReport, getReport } from '../../../test-support/reports.js'
import { startTestServer } from '../../../test-support/testServer.js'

const server = await startTestServer()
after(() => server.close())

const getFirstViewedAt = async (client, report) => (await getReport(client, report.id)).firstViewedAt

test('POST /views records the time of the view', async () => {
  const { client, report } = await createPublishedReport(server)

  await server.client.post(`${report.shareUrl}/views`)

  assert.ok(await getFirstViewedAt(client, report) >= report.publishedAt)
})

test('a second view keeps the time of the first', async () => {
  const { client, report } = await createPublishedReport(server)
  await server.client.post(`${report.shareUrl}/views`)
  const firstViewedAt = await getFirstViewedAt(client, report)
  server.clock.advance(60_000)

  await server.client.post(`${report.shareUrl}/views`)

  assert.equal(await getFirstViewedAt(client, report), firstViewedAt)
})

test('the sender\'s own view is not recorded', async () => {
  const { client, report } = await createPublishedReport(server)

  await server.client.post(`${report.shareUrl}/views?viewer=sender`)

  assert.equal(await getFirstViewedAt(client, report), null)
})

test('a mail scanner\'s fetches record no view, and the link still works', async () => {
  const { client, report } = await createPublishedReport(server)

  for (const path of ['', '/video', '/poster', '/views']) await server.client.get(report.shareUrl + path)

  assert.equal(await getFirstViewedAt(client, report), null)
  assert.match((await server.client.get(report.shareUrl)).body, /<video/)
})
