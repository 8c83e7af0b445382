import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { postComment } from '../../../test-support/pages.js'
import { createPublishedReport } from '../../../test-support/reports.js'
import { startTestServer } from '../../../test-support/testServer.js'

const server = await startTestServer({ config: { trustProxy: '127.0.0.1' } })
after(() => server.close())

async function createRateLimitedReport () {
  const { report } = await createPublishedReport(server)
  for (let index = 0; index < 10; index++) {
    assert.equal((await postComment(server, report, { body: `Comment ${index}` })).statusCode, 303)
  }
  return report
}

function assertFormIsFilled (html) {
  assert.match(html, /name="authorName" value="Tom Reeve"/)
  assert.match(html, />Is the batten sound\?<\/textarea>/)
}

for (const [description, fields, expectedMessage] of [
  ['a blank name', { authorName: '  ' }, 'Enter your name.'],
  ['a blank text', { body: '\r\n' }, 'Write a comment.'],
  ['a name of 81 characters', { authorName: 'a'.repeat(81) }, 'Use 80 characters or fewer.'],
  ['a text of 1,001 characters', { body: 'a'.repeat(1001) }, 'Use 1,000 characters or fewer.'],
  ['a time after the end of the video', { videoTimeS: 99 }, 'That moment isn’t in this video.'],
  ['a negative time', { videoTimeS: -1 }, 'That moment isn’t in this video.'],
  ['a time that is not a number', { videoTimeS: 'soon' }, 'That moment isn’t in this video.']
]) {
  test(`${description} is refused with its reason`, async () => {
    const { report } = await createPublishedReport(server)

    const response = await postComment(server, report, fields)

    assert.equal(response.statusCode, 400)
    assert.ok(response.body.includes(expectedMessage))
  })
}

test('a request without a body is refused with the reason', async () => {
  const { report } = await createPublishedReport(server)

  const response = await server.client.post(`${report.shareUrl}/comments`)

  assert.equal(response.statusCode, 400)
  assert.match(response.body, /Enter your name\./)
})

test('an oversized request is 413 and names the limit', async () => {
  const { report } = await createPublishedReport(server)

  const response = await server.app.inject().post(`${report.shareUrl}/comments`).body({ body: 'a'.repeat(2_000_000) })

  assert.equal(response.statusCode, 413)
  assert.match(response.body, /up to 1,000 characters/)
})

test('a line break and an emoji each count as one character', async () => {
  const { report } = await createPublishedReport(server)

  const response = await postComment(server, report, { body: `${'👍\r\n'.repeat(499)}ok` })

  assert.equal(response.statusCode, 303)
})

test('the eleventh comment in a minute is 429, with the limit and the typed text', async () => {
  const report = await createRateLimitedReport()

  const response = await postComment(server, report)

  assert.equal(response.statusCode, 429)
  assert.match(response.body, /10 comments a minute/)
  assertFormIsFilled(response.body)
})

test('the rate limit does not affect another IP address', async () => {
  const report = await createRateLimitedReport()

  const response = await postComment(server, report, {}, { headers: { 'x-forwarded-for': '203.0.113.7' } })

  assert.equal(response.statusCode, 303)
})

test('the rate limit does not affect another report', async () => {
  await createRateLimitedReport()
  const { report } = await createPublishedReport(server)

  assert.equal((await postComment(server, report)).statusCode, 303)
})

test('a report with 1,000 comments refuses another and names the limit', async () => {
  const { report } = await createPublishedReport(server)
  const row = { reportId: report.id, authorName: 'Priya', body: 'Noted', ipHash: '', createdAt: new Date() }
  await server.database.insertInto('comments').values(Array(1000).fill(row)).execute()

  const response = await postComment(server, report)

  assert.equal(response.statusCode, 400)
  assert.match(response.body, /limit of 1,000 comments/)
})

test('a database fault answers with the form and the typed text', async (context) => {
  const { report } = await createPublishedReport(server)
  context.mock.method(server.database, 'selectFrom', () => { throw new Error('database fault') })

  const response = await postComment(server, report)

  assert.equal(response.statusCode, 500)
  assertFormIsFilled(response.body)
})
