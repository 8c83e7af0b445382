import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { createUniqueEmail, signIn, signInWithCode } from '../../../test-support/accounts.js'
import { createPublishedReport } from '../../../test-support/reports.js'
import { startTestServer } from '../../../test-support/testServer.js'

const server = await startTestServer()
after(() => server.close())

test('PUT /me stores the normalised profile', async () => {
  const { client, user } = await signIn(server)

  await client.put('/me', { name: ' Zoë ', email: 'Zoe@Example.com ', phone: '+44 (0)7400 123456', companyName: 'A & F' })

  const expectedProfile = { name: 'Zoë', email: 'zoe@example.com', phone: '+447400123456', companyName: 'A & F' }
  assert.deepEqual((await client.get('/me')).body, { ...user, ...expectedProfile })
})

test('a phone number alone is enough as a contact detail', async () => {
  const { client } = await signIn(server)

  const response = await client.put('/me', { name: 'Maya', email: '', phone: '+447400123456' })

  assert.equal(response.body.email, null)
})

for (const [description, profile, expectedFields] of [
  ['a blank name', { name: ' ', email: 'maya@example.com' }, { name: 'Enter your name.' }],
  ['no contact detail', { name: 'Maya' }, { email: 'Add a phone number or an email.' }],
  ['a name of 81 characters', { name: 'm'.repeat(81), email: 'maya@example.com' }, { name: 'Use 80 characters or fewer.' }]
]) {
  test(`PUT /me rejects ${description}`, async () => {
    const { client } = await signIn(server)

    const response = await client.put('/me', profile)

    assert.deepEqual(response.body.fields, expectedFields)
  })
}

test('PUT /me ignores fields outside the profile', async () => {
  const { client, user } = await signIn(server)
  const entitlement = { ...user.entitlement, state: 'active' }

  const response = await client.put('/me', { ...user, createdAt: '2000-01-01T00:00:00.000Z', entitlement })

  assert.deepEqual(response.body, user)
})

test('editing the profile email does not change how the account signs in', async () => {
  const { client, user } = await signIn(server)
  const contactEmail = createUniqueEmail()

  await client.put('/me', { name: 'Maya', email: contactEmail })

  assert.equal((await signInWithCode(server, user.email)).body.user.id, user.id)
  assert.notEqual((await signInWithCode(server, contactEmail)).body.user.id, user.id)
})

test('editing the profile does not change a published page', async () => {
  const { client, user } = await signIn(server, { companyName: 'Alder Roofing' })
  const { report } = await createPublishedReport(server, { client })

  await client.put('/me', { ...user, companyName: 'Finch Roofing' })

  const page = await server.client.get(report.shareUrl)
  assert.match(page.body, /Alder Roofing/)
  assert.doesNotMatch(page.body, /Finch Roofing/)
})

test('a report sent before the profile is saved names its sender by the sign-in address', async () => {
  const { token, user } = (await signInWithCode(server)).body

  const { report } = await createPublishedReport(server, { client: server.createClient(token) })

  const manifest = await server.client.get(`${report.shareUrl}/manifest.json`)
  assert.equal(manifest.body.sender.name, user.email)
})
