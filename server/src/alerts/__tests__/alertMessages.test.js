import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { milliseconds } from 'date-fns/milliseconds'
import { createFakeSmsSender } from '../../../../dev/server/fakeSmsSender.js'
import { signIn, uploadLogo } from '../../../test-support/accounts.js'
import { publishToRecipient } from '../../../test-support/alerts.js'
import { createPublishedReport } from '../../../test-support/reports.js'
import { startTestServer } from '../../../test-support/testServer.js'

const smsSender = createFakeSmsSender()
const config = { mailFrom: 'Site Reports <reports@example.com>' }
const server = await startTestServer({ config, overrides: { smsSender } })
after(() => server.close())

const LOGO_PATTERN = /<img src="data:image\/png[^>]+width="72" height="36"/

async function publishAndReceive (options) {
  const { user, recipient, report } = await publishToRecipient(server, { contact: { phone: '+447400123456' }, ...options })
  return { user, report, email: server.smtp.getMessagesTo(recipient.email)[0], sms: smsSender.messages.at(-1) }
}

const { user, report, email, sms } = await publishAndReceive({
  profile: { companyName: 'Alder & Finch Roofing', phone: '+447700900142' },
  jobName: '14 Mill Lane – slipped slates',
  recordedAt: '2026-06-15T08:38:00Z',
  timeZone: 'Europe/London'
})

test('the email is from the company’s name at the server’s address', () => {
  assert.deepEqual(email.from.value, [{ name: 'Alder & Finch Roofing', address: 'reports@example.com' }])
})

test('a reply goes to the reporter', () => {
  assert.deepEqual(email.replyTo.value, [{ name: 'Maya Okafor', address: user.email }])
})

test('the subject names the job', () => {
  assert.equal(email.subject, 'Report: 14 Mill Lane – slipped slates')
})

for (const part of ['text', 'html']) {
  test(`the ${part} part has the sender, job name, both times, phone number and link`, () => {
    const expectedTexts = [user.name, report.jobName, '15 Jun 2026, 09:38 BST (08:38 UTC)', '+44 7700 900142', report.shareUrl]

    assert.deepEqual(expectedTexts.filter((text) => !email[part].includes(text)), [])
  })
}

test('the poster is an inline attachment, so the email loads nothing remotely', () => {
  const poster = email.attachments.find(({ contentType }) => contentType === 'image/jpeg')

  assert.equal(poster.contentDisposition, 'inline')
  assert.doesNotMatch(email.html, /src="http/)
})

test('the text names the sender and the job', () => {
  const body = `Maya Okafor sent you a video report: 14 Mill Lane – slipped slates ${report.shareUrl}`

  assert.deepEqual(sms, { to: '+447400123456', body })
})

test('a mail or SMS client that detects the link gets the whole URL', () => {
  for (const text of [email.text, sms.body]) assert.deepEqual(text.match(/\S*https?:\S+/g), [report.shareUrl])
  assert.match(report.shareUrl, /[A-Za-z0-9]$/)
})

test('without a job name or company, the messages name the reporter', async () => {
  const received = await publishAndReceive()

  assert.equal(received.email.subject, 'Video report from Maya Okafor')
  assert.equal(received.email.from.value[0].name, 'Maya Okafor')
  assert.equal(received.sms.body, `Maya Okafor sent you a video report: ${received.report.shareUrl}`)
})

test('a reporter without a profile email is offered by phone only', async () => {
  const { client } = await signIn(server)
  await client.put('/me', { name: 'Maya', phone: '+447700900142' })

  await createPublishedReport(server, { client })

  const { replyTo, text } = server.smtp.messages.at(-1)
  assert.equal(replyTo, undefined)
  assert.match(text, /Questions\? Call \+44 7700 900142\./)
})

test('markup and address syntax in names stay text', async () => {
  const name = '"A", <b>B</b> <b@example.org>'

  const received = await publishAndReceive({ profile: { name, companyName: name }, contact: { name }, jobName: name })

  assert.deepEqual(received.email.from.value, [{ name, address: 'reports@example.com' }])
  assert.equal(received.email.recipients.length, 1)
  assert.doesNotMatch(received.email.html, /<b>B/)
})

for (const [dayCount, hasLogo] of [[29, true], [30, false]]) {
  test(`the email ${hasLogo ? 'shows' : 'omits'} the logo ${dayCount} days into the 30-day trial`, async () => {
    const { client } = await signIn(server)
    const { createdAt } = await uploadLogo(client)
    server.clock.advance(milliseconds({ days: dayCount }))

    await createPublishedReport(server, { client, recordedAt: createdAt })

    assert.equal(LOGO_PATTERN.test(server.smtp.messages.at(-1).html), hasLogo)
  })
}

test('an unreadable poster does not stop the email', async (context) => {
  const published = await createPublishedReport(server)
  context.mock.method(server.dependencies.objectStore, 'getObject', async () => null)

  await published.client.post(`/reports/${published.report.id}/resend`)
  await server.drainJobs()

  const { html } = server.smtp.messages.at(-1)
  assert.ok(html.includes(published.report.shareUrl))
  assert.doesNotMatch(html, /image\/jpeg/)
})
