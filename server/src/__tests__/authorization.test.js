import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { createRecipient, signIn } from '../../test-support/accounts.js'
import { buildReportBody, createPublishedReport, createReport, getDigest } from '../../test-support/reports.js'
import { startTestServer } from '../../test-support/testServer.js'

// Any other route, including one that is added later, must require a token.
const PUBLIC_URL_PATTERN = /^\/(health$|openapi\.json$|signing-key\.pem$|auth\/(code$|verify$|sso\/)|r$|r\/|logos\/|assets\/)/
const VIDEO = Buffer.from('video')

const routes = []
async function collectRoutes (app) {
  app.addHook('onRoute', ({ method, url }) => routes.push(...[method].flat().map((name) => ({ method: name, url }))))
}
// Disables Fastify's encapsulation, so that the hook applies to the routes of every scope.
collectRoutes[Symbol.for('skip-override')] = true

const server = await startTestServer({ plugins: [collectRoutes] })
after(() => server.close())
const authenticatedRoutes = routes.filter(({ url }) => !PUBLIC_URL_PATTERN.test(url))

const owner = await signIn(server)
const otherUser = await signIn(server)
const recipient = await createRecipient(owner.client)
const uploadingReport = await createReport(owner.client)
const { report: publishedReport } = await createPublishedReport(server, { client: owner.client })

/** A valid body, so that only ownership can be the reason for a refusal. */
function buildBody ({ method, url }) {
  if (['GET', 'HEAD', 'DELETE'].includes(method)) return undefined
  if (/\/(file|segments)/.test(url)) return VIDEO
  return { name: 'Edited', email: 'edited@example.com', jobName: 'Edited', ...getDigest(VIDEO) }
}

function sendRequest (client, route, id) {
  return client.sendRequest(route.method, route.url.replace(':id', id).replace(':n', 0), buildBody(route))
}

async function readOwnerData () {
  const paths = ['/me', '/recipients', '/reports', `/reports/${uploadingReport.id}`, `/reports/${publishedReport.id}`]
  return Promise.all(paths.map(async (path) => (await owner.client.get(path)).body))
}

test('the collected routes include those of every authenticated feature', () => {
  const urls = authenticatedRoutes.map(({ url }) => url)
  const expectedUrls = ['/auth/sign-out', '/me/entitlement', '/recipients', '/reports/:id/file', '/reports/:id/resend']

  assert.deepEqual(expectedUrls.filter((url) => !urls.includes(url)), [])
})

for (const route of authenticatedRoutes) {
  for (const [description, token] of [['no token', undefined], ['an unknown token', 'A'.repeat(43)]]) {
    test(`${route.method} ${route.url} is 401 with ${description}`, async () => {
      const response = await sendRequest(server.createClient(token), route, publishedReport.id)

      assert.equal(response.statusCode, 401)
    })
  }
}

for (const route of authenticatedRoutes.filter(({ url }) => url.includes(':id'))) {
  test(`${route.method} ${route.url} is 404 for another user's resource, and changes nothing`, async () => {
    const ids = route.url.startsWith('/recipients') ? [recipient.id] : [uploadingReport.id, publishedReport.id]
    const dataBefore = await readOwnerData()

    const responses = await Promise.all(ids.map((id) => sendRequest(otherUser.client, route, id)))

    assert.deepEqual(responses.map(({ statusCode }) => statusCode), ids.map(() => 404))
    assert.deepEqual(await readOwnerData(), dataBefore)
  })
}

for (const { url } of authenticatedRoutes.filter(({ method, url }) => method === 'GET' && !url.includes(':'))) {
  test(`GET ${url} contains nothing of another user`, async () => {
    const response = await otherUser.client.get(url)

    assert.equal(response.statusCode, 200)
    assert.doesNotMatch(String(response.bytes), new RegExp([owner.user.id, recipient.id, publishedReport.id].join('|')))
  })
}

for (const { id, state } of [uploadingReport, publishedReport]) {
  test(`POST /reports is 404 with the id of another user's ${state} report`, async () => {
    const response = await otherUser.client.post('/reports', buildReportBody({ id }))

    assert.equal(response.statusCode, 404)
  })
}

test("a report that names another user's recipient alerts no one", async () => {
  const { report } = await createPublishedReport(server, { client: otherUser.client, recipientIds: [recipient.id] })

  assert.deepEqual(report.alerts, [])
})

test("a resend to another user's recipient alerts no one", async () => {
  const { report } = await createPublishedReport(server, { client: otherUser.client })

  const response = await otherUser.client.post(`/reports/${report.id}/resend`, { recipientIds: [recipient.id] })

  assert.deepEqual(response.body.alerts, [])
})
