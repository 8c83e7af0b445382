import assert from 'node:assert/strict'
import { once } from 'node:events'
import { after, test } from 'node:test'
import { waitUntil } from '../../../../test-support/waitUntil.js'
import { createRecipient, signIn } from '../../../test-support/accounts.js'
import { createCompletedReport, waitUntilPublished } from '../../../test-support/reports.js'
import { startTestServer } from '../../../test-support/testServer.js'

const server = await startTestServer({ runJobs: true })
after(() => server.close())

test('a report publishes while earlier alerts wait for an unresponsive mail server', async (t) => {
  const outage = new AbortController()
  t.after(() => outage.abort())
  const outageEnded = once(outage.signal, 'abort')
  const sendMail = t.mock.method(server.dependencies.mailer, 'sendMail', () => outageEnded)
  const { client } = await signIn(server)
  const recipients = await Promise.all(Array.from({ length: 12 }, () => createRecipient(client)))
  await createCompletedReport(server, { client, recipientIds: recipients.map(({ id }) => id) })
  await waitUntil(() => sendMail.mock.callCount() > 0)

  const { report } = await createCompletedReport(server, { client })

  assert.equal((await waitUntilPublished(client, report.id)).state, 'published')
})
