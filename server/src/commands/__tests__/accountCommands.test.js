import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { millisecondsInDay } from 'date-fns/constants'
import { createUniqueEmail, signIn } from '../../../test-support/accounts.js'
import { runCommand } from '../../../test-support/cli.js'
import { startTestServer } from '../../../test-support/testServer.js'

const server = await startTestServer()
after(() => server.close())

async function getAddedTrialDays ({ client, user }) {
  const { entitlement } = (await client.get('/me')).body
  return (new Date(entitlement.trialEndsAt) - new Date(user.entitlement.trialEndsAt)) / millisecondsInDay
}

test('extend-trial adds 30 days to one address by default', async () => {
  const session = await signIn(server)

  await runCommand(server, ['extend-trial', session.user.email])

  assert.equal(await getAddedTrialDays(session), 30)
})

test('extend-trial adds the given days to every account of a domain, and to no other', async () => {
  const domains = ['alder.example', 'alder.example', 'finch.example']
  const sessions = await Promise.all(domains.map((domain) => signIn(server, { email: createUniqueEmail(domain) })))

  await runCommand(server, ['extend-trial', 'alder.example', '365'])

  assert.deepEqual(await Promise.all(sessions.map(getAddedTrialDays)), [365, 365, 0])
})

test('extend-trial rejects a number of days that is not a positive integer', async () => {
  const { exitCode, stderr } = await runCommand(server, ['extend-trial', 'alder.example', '2w'])

  assert.equal(exitCode, 1)
  assert.match(stderr, /'2w' is invalid for argument 'days'/)
})

test("disable-user revokes the account's tokens", async () => {
  const { client, user } = await signIn(server)

  await runCommand(server, ['disable-user', user.email.toUpperCase()])

  assert.equal((await client.get('/me')).statusCode, 401)
})

for (const command of ['extend-trial', 'disable-user']) {
  test(`${command} exits 1 and names an unknown address`, async () => {
    const { exitCode, stderr } = await runCommand(server, [command, 'nobody@example.com'])

    assert.equal(exitCode, 1)
    assert.match(stderr, /no account .* nobody@example\.com/)
  })
}
