import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { millisecondsInDay } from 'date-fns/constants'
import sharp from 'sharp'
import { signIn, uploadLogo } from '../../../test-support/accounts.js'
import { createCompletedReport, createPublishedReport } from '../../../test-support/reports.js'
import { startTestServer } from '../../../test-support/testServer.js'

const server = await startTestServer()
after(() => server.close())

async function signInWithLogo () {
  const account = await signIn(server, { companyName: 'Alder Roofing' })
  await uploadLogo(account.client)
  return account
}

for (const kind of ['poster', 'map', 'logo']) {
  test(`GET /${kind} returns an image of its declared type`, async () => {
    const { client } = await signInWithLogo()
    const { report } = await createPublishedReport(server, { client, lat: 53.8, lng: -1.55 })

    const response = await server.client.get(`${report.shareUrl}/${kind}`)

    const { format } = await sharp(response.body).metadata()
    assert.equal(response.headers['content-type'], `image/${format}`)
  })
}

for (const kind of ['map', 'logo']) {
  test(`GET /${kind} is 404 for a report without one`, async () => {
    const { report } = await createPublishedReport(server)

    assert.equal((await server.client.get(`${report.shareUrl}/${kind}`)).statusCode, 404)
  })
}

test('a page keeps its logo after the sender removes it', async () => {
  const { client } = await signInWithLogo()
  const { report } = await createPublishedReport(server, { client })

  await client.delete('/me/logo')

  assert.match((await server.client.get(report.shareUrl)).body, /alt="Alder Roofing logo"/)
  assert.equal((await server.client.get(`${report.shareUrl}/logo`)).statusCode, 200)
})

test('a report published after the trial shows the company name and no logo', async (context) => {
  const { client } = await signInWithLogo()
  const { report } = await createCompletedReport(server, { client })
  server.clock.advance(31 * millisecondsInDay)
  context.after(() => server.clock.reset())

  await server.drainJobs()

  const { body: html } = await server.client.get(report.shareUrl)
  assert.match(html, /Alder Roofing/)
  assert.doesNotMatch(html, /\/logo"/)
  assert.equal((await server.client.get(`${report.shareUrl}/logo`)).statusCode, 404)
})

test('a page whose map failed to render shows the coordinates without an image', async (context) => {
  context.mock.method(server.dependencies.mapRenderer, 'renderMap', async () => { throw new Error('render failed') })
  const { report } = await createPublishedReport(server, { lat: 53.8, lng: -1.55 })

  const { body: html } = await server.client.get(report.shareUrl)

  assert.match(html, /53.80000, −1.55000/)
  assert.doesNotMatch(html, /\/map"/)
})
