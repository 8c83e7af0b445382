import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { postComment } from '../../../test-support/pages.js'
import { createPublishedReport, getReport, hashBytes } from '../../../test-support/reports.js'
import { startTestServer } from '../../../test-support/testServer.js'
import { listComments } from '../comments.js'

const server = await startTestServer()
after(() => server.close())

const getPageHtml = async (report) => (await server.client.get(report.shareUrl)).body

test('posting a comment redirects to the page\'s comments with 303', async () => {
  const { report } = await createPublishedReport(server)

  const response = await postComment(server, report)

  assert.equal(response.statusCode, 303)
  assert.equal(server.url + response.headers.location, `${report.shareUrl}#comments`)
})

test('the page lists comments oldest first', async () => {
  const { report } = await createPublishedReport(server)

  await postComment(server, report, { authorName: 'Tom', body: 'Question' })
  await postComment(server, report, { authorName: 'Priya', body: 'Answer' })

  assert.match(await getPageHtml(report), /Tom.*Question.*Priya.*Answer/s)
})

test('a comment raises the report\'s commentCount', async () => {
  const { client, report } = await createPublishedReport(server)

  await postComment(server, report)

  assert.equal((await getReport(client, report.id)).commentCount, 1)
})

test('concurrent identical submissions post once', async () => {
  const { report } = await createPublishedReport(server)

  const responses = await Promise.all([postComment(server, report), postComment(server, report)])

  assert.deepEqual(responses.map(({ statusCode }) => statusCode), [303, 303])
  assert.equal((await listComments(server.database, report.id)).length, 1)
})

test('the same text two minutes later is a new comment', async () => {
  const { report } = await createPublishedReport(server)
  await postComment(server, report)
  server.clock.advance(120_000)

  await postComment(server, report)

  assert.equal((await listComments(server.database, report.id)).length, 2)
})

test('the same text about another moment is a new comment', async () => {
  const { report } = await createPublishedReport(server)
  await postComment(server, report, { videoTimeS: 0 })

  await postComment(server, report, { videoTimeS: 1 })

  assert.equal((await listComments(server.database, report.id)).length, 2)
})

for (const [videoTimeS, expected] of [['', null], ['0', 0], ['0.9', 0], ['1', 1]]) {
  test(`videoTimeS "${videoTimeS}" is stored as ${expected}`, async () => {
    const { report } = await createPublishedReport(server)

    await postComment(server, report, { videoTimeS })

    const [comment] = await listComments(server.database, report.id)
    assert.equal(comment.videoTimeS, expected)
  })
}

test('a NUL character is dropped from the text', async () => {
  const { report } = await createPublishedReport(server)

  await postComment(server, report, { body: 'Loose\0 slate' })

  assert.match(await getPageHtml(report), /Loose slate/)
})

test('the IP address is stored only as a keyed hash', async () => {
  const { report } = await createPublishedReport(server)

  await postComment(server, report)

  const row = await server.database.selectFrom('comments').selectAll().where('reportId', '=', report.id).executeTakeFirst()
  assert.match(row.ipHash, /^[0-9a-f]{64}$/)
  assert.notEqual(row.ipHash, hashBytes('127.0.0.1'))
})

test('the database refuses to update a comment', async () => {
  const { report } = await createPublishedReport(server)
  await postComment(server, report)

  const update = server.database.updateTable('comments').set({ body: 'Edited' }).where('reportId', '=', report.id)

  await assert.rejects(update.execute(), /is immutable/)
})
