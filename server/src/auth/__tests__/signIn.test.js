import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { isProfileComplete } from '@sitereel/contract'
import { createUniqueEmail, signInWithCode } from '../../../test-support/accounts.js'
import { startTestServer } from '../../../test-support/testServer.js'
import { signInUser } from '../signIn.js'

const server = await startTestServer({ config: { allowedEmailDomains: ['example.com'] } })
after(() => server.close())

test('a new account has the sign-in address as its email, and an incomplete profile', async () => {
  const email = createUniqueEmail()

  const { user } = (await signInWithCode(server, email)).body

  assert.equal(user.email, email)
  assert.equal(isProfileComplete(user), false)
})

test('concurrent first sign-ins create one account', async () => {
  const email = createUniqueEmail()

  const [first, second] = await Promise.all([1, 2].map(() => signInUser(server.dependencies, email)))

  assert.equal(first.user.id, second.user.id)
})

for (const domain of ['example.org', 'sub.example.com']) {
  test(`ALLOWED_EMAIL_DOMAINS=example.com creates no account for ${domain}`, async () => {
    const email = createUniqueEmail(domain)

    const response = await signInWithCode(server, email)

    assert.equal(response.body.code, 'domain_not_allowed')
    assert.deepEqual(await server.database.selectFrom('users').select('id').where('authSubject', '=', email).execute(), [])
  })
}

test('an account older than ALLOWED_EMAIL_DOMAINS still signs in', async () => {
  const email = createUniqueEmail('example.org')
  const earlierConfig = { ...server.dependencies.config, allowedEmailDomains: null }
  const { user } = await signInUser({ ...server.dependencies, config: earlierConfig }, email)

  const response = await signInWithCode(server, email)

  assert.equal(response.body.user.id, user.id)
})
