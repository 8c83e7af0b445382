import assert from 'node:assert/strict'
import { afterEach, beforeEach, test } from 'node:test'
import { signIn } from '../../../server/test-support/accounts.js'
import { createHttpClient } from '../../../server/test-support/httpClient.js'
import { createPublishedReport } from '../../../server/test-support/reports.js'
import { startTestServer } from '../../../server/test-support/testServer.js'
import { createFakeSmsSender } from '../../server/fakeSmsSender.js'
import { startControls } from '../controlsServer.js'

let server, controls, controlsClient

beforeEach(async () => {
  server = await startTestServer({ overrides: { smsSender: createFakeSmsSender() } })
  controls = await startControls(server.dependencies, 0)
  controlsClient = createHttpClient(controls.listeningOrigin)
})

afterEach(() => Promise.all([controls.close(), server.close()]))

test('the page shows a logged text as text', async () => {
  await server.dependencies.smsSender.sendSms({ to: '+447700900318', body: '<b>Kiln Court</b>' })

  const { body } = await controlsClient.get('/')

  assert.match(body, /&lt;b&gt;Kiln Court/)
})

test('End trial expires the entitlement', async () => {
  const { client, user } = await signIn(server)

  await controlsClient.post(`/accounts/${user.id}/end-trial`, new URLSearchParams())

  assert.equal((await client.get('/me')).body.entitlement.state, 'expired')
})

test('moving the clock runs the retention job', async () => {
  await createPublishedReport(server)

  await controlsClient.post('/clock/advance', new URLSearchParams({ dayCount: 366 }))

  assert.deepEqual(await server.database.selectFrom('reports').select('state').execute(), [{ state: 'expired' }])
})
