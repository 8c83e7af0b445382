import { screen } from '@testing-library/react-native'
import { createFakeBilling } from '../../../../dev/billing/fakeBilling.js'
import { faults } from '../../../../test-support/fakeServer/index.js'
import { PRIYA } from '../../../../test-support/fixtures.js'
import { pressButton, waitForPathname } from '../../../../test-support/interactions.js'
import { pressRecord, recordReport, waitForPublication } from '../../../../test-support/recordReport.js'
import { renderSignedInApp } from '../../../../test-support/renderApp.js'

test('acceptance check 10: after the trial, Record opens Subscription and a purchase allows recording', async () => {
  const { server } = await renderSignedInApp({
    recipients: [PRIYA],
    billing: createFakeBilling(),
    arrange: ({ server, account }) => server.endTrial(account.id)
  })

  await pressRecord()
  await waitForPathname('/subscription')
  await pressButton('Subscribe')
  await pressButton('Back')
  const reportId = await recordReport()

  expect(await waitForPublication(server, reportId)).toMatchObject({ recipientIds: [PRIYA.id] })
})

test('a purchase sends a report that the server refused with 402', async () => {
  const { server, navigate } = await renderSignedInApp({ recipients: [PRIYA], billing: createFakeBilling() })
  server.addFault('POST /reports', faults.respondWithError('entitlement_expired'), { times: 1 })
  const reportId = await recordReport({ mode: 'hq' })
  await screen.findByText('Couldn’t send')
  await navigate('/subscription')

  await pressButton('Subscribe')

  expect(await waitForPublication(server, reportId)).toMatchObject({ mode: 'hq' })
})
