import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { postComment } from '../../../test-support/pages.js'
import { createCompletedReport, createPublishedReport } from '../../../test-support/reports.js'
import { startTestServer } from '../../../test-support/testServer.js'

const FILE_PATHS = ['/video', '/original', '/poster', '/map', '/logo', '/manifest.json', '/manifest.sig', '/evidence.zip']

const server = await startTestServer()
after(() => server.close())

/** The distinct status codes of every route below the report's page. */
async function getSubrouteStatusCodes (report) {
  const responses = await Promise.all([
    ...FILE_PATHS.map((path) => server.client.get(report.shareUrl + path)),
    server.client.post(`${report.shareUrl}/views`),
    postComment(server, report)
  ])
  return [...new Set(responses.map(({ statusCode }) => statusCode))]
}

async function createExpiredReport (context) {
  const { report } = await createPublishedReport(server, { jobName: '14 Mill Lane' })
  server.clock.advance(new Date(report.expiresAt) - server.clock.now())
  context.after(() => server.clock.reset())
  return report
}

test('before publication the page is 200 and shows no detail', async () => {
  const { report } = await createCompletedReport(server, { jobName: '14 Mill Lane' })

  const response = await server.client.get(report.shareUrl)

  assert.equal(response.statusCode, 200)
  assert.match(response.body, /This report is on its way/)
  assert.doesNotMatch(response.body, /Mill Lane|Maya/)
})

test('before publication every other route is 404', async () => {
  const { report } = await createCompletedReport(server)

  assert.deepEqual(await getSubrouteStatusCodes(report), [404])
})

test('from expiresAt on, the page is 410 and shows no detail, before the daily job has run', async (context) => {
  const report = await createExpiredReport(context)

  const response = await server.client.get(report.shareUrl)

  assert.equal(response.statusCode, 410)
  assert.match(response.body, /This report has expired\./)
  assert.doesNotMatch(response.body, /Mill Lane|Maya/)
})

test('from expiresAt on, every other route is 410', async (context) => {
  const report = await createExpiredReport(context)

  assert.deepEqual(await getSubrouteStatusCodes(report), [410])
})

test('every route of an unknown token is 404', async () => {
  assert.deepEqual(await getSubrouteStatusCodes({ shareUrl: `/r/${'a'.repeat(32)}` }), [404])
})

for (const path of [`/r/${'a'.repeat(32)}`, '/r/truncated', '/r/%00', '/r/', '/r', '/r/token/unknown']) {
  test(`GET ${path} shows the not-found page`, async () => {
    const response = await server.client.get(path)

    assert.equal(response.statusCode, 404)
    assert.match(response.body, /We can’t find that report/)
  })
}

for (const suffix of ['.', ')', '%', '%E2%80']) {
  test(`a link followed by "${suffix}" shows the not-found page`, async () => {
    const { report } = await createPublishedReport(server)

    const response = await server.client.get(report.shareUrl + suffix)

    assert.equal(response.statusCode, 404)
    assert.match(response.body, /We can’t find that report/)
  })
}

test('a link with a tracking query shows the report', async () => {
  const { report } = await createPublishedReport(server, { jobName: '14 Mill Lane' })

  const response = await server.client.get(`${report.shareUrl}?utm_campaign=roof%20100%`)

  assert.match(response.body, /14 Mill Lane/)
})

for (const suffix of ['/', '/comments']) {
  test(`a link that ends in ${suffix} redirects to the page`, async () => {
    const { report } = await createPublishedReport(server)

    const response = await server.client.get(report.shareUrl + suffix)

    assert.equal(server.url + response.headers.location, report.shareUrl)
  })
}

test('an unexpected error shows the error page without its message', async (context) => {
  const { report } = await createPublishedReport(server)
  context.mock.method(server.database, 'selectFrom', () => { throw new Error('internal detail') })

  const response = await server.client.get(report.shareUrl)

  assert.equal(response.statusCode, 500)
  assert.match(response.body, /We can’t show this right now/)
  assert.doesNotMatch(response.body, /internal detail/)
})
