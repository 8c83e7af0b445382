import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { signIn } from '../../../test-support/accounts.js'
import { generateVideo } from '../../../test-support/media.js'
import { createReportWithClockOffset } from '../../../test-support/pages.js'
import { createPublishedReport } from '../../../test-support/reports.js'
import { startTestServer } from '../../../test-support/testServer.js'

const server = await startTestServer()
after(() => server.close())

async function getPublishedPage (options) {
  const { report } = await createPublishedReport(server, options)
  const { body: html, headers } = await server.client.get(report.shareUrl)
  return { report, html, headers }
}

async function getPageWithClockOffset (clockOffsetS) {
  const { client } = await signIn(server)
  const report = await createReportWithClockOffset(server, clockOffsetS, { client, video: await generateVideo() })
  return (await server.client.get(report.shareUrl)).body
}

test('the page shows the job name, the sender and the hash', async () => {
  const { client, user } = await signIn(server, { phone: '+447700900142', companyName: 'Alder Roofing' })

  const { html, report } = await getPublishedPage({ client, jobName: '14 Mill Lane' })

  for (const text of ['14 Mill Lane', 'Alder Roofing', 'Maya Okafor', '+44 7700 900142', user.email, report.sha256]) {
    assert.ok(html.includes(text), `the page lacks ${text}`)
  }
})

test('a report without a job name is titled "Video report"', async () => {
  const { html } = await getPublishedPage()

  assert.match(html, /<h1><bdi>Video report</)
})

test('the local time is in the time zone of the recording, beside UTC', async () => {
  const { html } = await getPublishedPage({ recordedAt: '2026-06-16T03:30:00Z', timeZone: 'America/Los_Angeles' })

  assert.match(html, /Local time.*15 Jun 2026, 20:30 PDT/)
  assert.match(html, /UTC.*16 Jun 2026, 03:30 UTC/)
})

test('markup in the job name and the profile stays text', async () => {
  const markup = '"><marquee>'
  const { client } = await signIn(server, { name: markup, companyName: markup })

  const { html } = await getPublishedPage({ client, jobName: markup })

  assert.match(html, /&quot;&gt;&lt;marquee&gt;/)
  assert.doesNotMatch(html, /<marquee>/)
})

test('the sender\'s address cannot add headers to the email link', async () => {
  const { client } = await signIn(server, { email: 'maya?cc=x@example.com' })

  const { html } = await getPublishedPage({ client })

  assert.match(html, /href="mailto:maya%3Fcc%3Dx@example.com"/)
})

test('a later profile edit leaves the page unchanged', async () => {
  const { client } = await signIn(server)
  const { html, report } = await getPublishedPage({ client })

  await client.put('/me', { name: 'Someone Else', email: 'else@example.com' })

  assert.equal((await server.client.get(report.shareUrl)).body, html)
})

test('latitude 0 and longitude 0 show a map, coordinates and accuracy', async () => {
  const { html } = await getPublishedPage({ lat: 0, lng: 0, accuracyM: 4.2 })

  assert.match(html, /Map with a pin at 0.00000, 0.00000/)
  assert.match(html, /Accurate to ±5 m/)
})

test('an accuracy of 0 m is shown as unknown', async () => {
  const { html } = await getPublishedPage({ lat: 53.8, lng: -1.55, accuracyM: 0 })

  assert.match(html, /Accuracy unknown/)
})

test('a report without a location says "Location not provided"', async () => {
  const { html } = await getPublishedPage()

  assert.match(html, /Location not provided/)
})

for (const isLocationMocked of [true, false]) {
  test(`the simulated-location warning follows isLocationMocked=${isLocationMocked}`, async () => {
    const { html } = await getPublishedPage({ lat: 53.8, lng: -1.55, isLocationMocked })

    assert.equal(html.includes('Simulated location'), isLocationMocked)
  })
}

test('the page warns of a phone clock that was 2 hours slow', async () => {
  assert.match(await getPageWithClockOffset(-7200), /The phone’s clock was 2 hours off/)
})

test('the page does not warn of a phone clock that was 4 minutes fast', async () => {
  const html = await getPageWithClockOffset(240)

  assert.match(html, /Time reported by the phone/)
  assert.doesNotMatch(html, /clock was/)
})

test('the page forbids referrers, indexing and other origins', async () => {
  const { headers } = await getPublishedPage()

  assert.equal(headers['referrer-policy'], 'no-referrer')
  assert.match(headers['x-robots-tag'], /noindex/)
  assert.match(headers['content-security-policy'], /default-src 'self'/)
})

test('the page does not upgrade its requests to HTTPS', async () => {
  const { headers } = await getPublishedPage()

  assert.doesNotMatch(headers['content-security-policy'], /upgrade-insecure-requests/)
})

test('the page allows the data: icons of Safari\'s video controls', async () => {
  const { headers } = await getPublishedPage()

  assert.match(headers['content-security-policy'], /img-src 'self' data:/)
})
