import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { advanceTime } from '../../../test-support/advanceTime.js'
import { getAlertSummaries, publishToRecipient } from '../../../test-support/alerts.js'
import { createPublishedReport } from '../../../test-support/reports.js'
import { startTestServer } from '../../../test-support/testServer.js'

const server = await startTestServer()
after(() => server.close())

/** Publishes a report with one alert, for a user who has sent `alertCount` alerts today. */
async function publishAfterAlerts (alertCount) {
  const { client, user } = await publishToRecipient(server)
  await server.database.updateTable('alertQuotas').set({ alertCount }).where('userId', '=', user.id).execute()
  return createPublishedReport(server, { client })
}

test('alert 2,000 of a day is sent', async () => {
  const { client, report } = await publishAfterAlerts(1999)

  assert.deepEqual(await getAlertSummaries(client, report.id), ['email sent'])
})

for (const [hours, expectedState] of [[23, 'pending'], [24, 'sent']]) {
  test(`alert 2,001 of a day is ${expectedState} after ${hours} hours`, async () => {
    const { client, report } = await publishAfterAlerts(2000)

    await advanceTime(server, { hours })

    assert.deepEqual(await getAlertSummaries(client, report.id), [`email ${expectedState}`])
  })
}
