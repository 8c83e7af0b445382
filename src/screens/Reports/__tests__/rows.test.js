import { screen } from '@testing-library/react-native'
import { fakeNetwork } from '../../../../test-support/expo/network.js'
import { faults } from '../../../../test-support/fakeServer/index.js'
import { openTab, pressButton, waitForPathname } from '../../../../test-support/interactions.js'
import { FAILED_FIELDS, findListText, pressReportRow, renderAppWithReports } from '../../../../test-support/renderReports.js'

const renderReports = (options) => renderAppWithReports({ url: '/reports', ...options })

test('lists unsent reports first, then sent reports newest first', async () => {
  await renderReports({
    unsent: [{ state: 'draft', jobName: 'Job C', recordedAt: '2026-01-01T09:00:00Z' }],
    sent: [
      { jobName: 'Job A', recordedAt: '2026-02-01T09:00:00Z' },
      { jobName: 'Job B', recordedAt: '2026-03-01T09:00:00Z' }
    ]
  })

  await screen.findByText('Job A')

  expect(screen.getAllByText(/^Job /).map(({ props }) => props.children)).toEqual(['Job C', 'Job B', 'Job A'])
})

test.each([
  ['Sent', {}],
  ['Not viewed', {}],
  ['Viewed', { firstViewedAt: '2026-03-01T09:00:00Z' }],
  ['Not delivered', { isUndelivered: true }],
  ['Expired', { state: 'expired' }]
])('a sent row shows "%s" for %j', async (expected, fields) => {
  await renderReports({ sent: [fields] })

  expect(await screen.findByRole('button', { name: new RegExp(`Mill Lane.*${expected}`) })).toBeOnTheScreen()
})

test('a report without a job name is titled "Video report"', async () => {
  await renderReports({ sent: [{ jobName: null }] })

  expect(await screen.findByText('Video report')).toBeOnTheScreen()
})

test('a queued row shows when its next try is', async () => {
  await renderReports({
    unsent: [{ attempts: 2, lastError: 'network_error', nextTryAt: new Date(Date.now() + 260_000).toISOString() }],
    arrange: ({ server }) => server.addFault('POST /reports', faults.dropRequest())
  })

  expect(await screen.findByText('Next try in 4 min')).toBeOnTheScreen()
})

test('offline, a queued row says that it waits for a signal', async () => {
  fakeNetwork.setConnected(false)

  await renderReports({ unsent: [{}] })

  expect(await findListText('Waiting for signal')).toBeOnTheScreen()
})

test('a processing report is listed once, although the server lists it too', async () => {
  const reportId = '7c1d9e0a-52b3-4f6e-8a41-93d5c2b7e001'

  await renderReports({
    unsent: [{ reportId, state: 'processing' }],
    sent: [{ id: reportId, state: 'processing' }, { jobName: 'Elm House' }]
  })

  await screen.findByText('Elm House')
  expect(screen.getAllByText('Mill Lane')).toHaveLength(1)
})

test('Retry on a failed row moves it to the sent reports', async () => {
  await renderReports({ unsent: [FAILED_FIELDS] })

  await pressButton('Retry Mill Lane')

  expect(await screen.findByText('Not viewed')).toBeOnTheScreen()
})

test('a report stays listed between its publication and the next list response', async () => {
  const { server } = await renderReports({ unsent: [FAILED_FIELDS], sent: [{ jobName: null, state: 'expired' }] })
  await screen.findByText('Expired')
  server.addFault('GET /reports', faults.holdRequest())

  await pressButton('Retry Mill Lane')

  expect(await screen.findByText('Not viewed')).toBeOnTheScreen()
})

test('a sent row opens Report detail', async () => {
  const { reports } = await renderReports({ sent: [{}] })

  await pressReportRow('Mill Lane')

  await waitForPathname(`/report/${reports[0].id}`)
})

test('a failed row opens Draft detail', async () => {
  const { items } = await renderReports({ unsent: [FAILED_FIELDS] })

  await pressReportRow('Mill Lane')

  await waitForPathname(`/draft/${items[0].reportId}`)
})

test('acceptance check 8: the comment count rises after a recipient comments', async () => {
  const { server, reports } = await renderReports({ sent: [{}] })
  await screen.findByLabelText('0 comments')
  await openTab('Account')

  server.updateReport(reports[0].id, { commentCount: 1 })
  await openTab('Reports')

  expect(await screen.findByLabelText('1 comment')).toBeOnTheScreen()
})
