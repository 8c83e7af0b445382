import { screen, waitFor } from '@testing-library/react-native'
import { Share } from 'react-native'
import { fakeClipboard } from '../../../../test-support/expo/clipboard.js'
import { pressButton } from '../../../../test-support/interactions.js'
import { renderSentReport } from '../../../../test-support/renderReports.js'

test('shows the shortened link and its expiry date', async () => {
  await renderSentReport('sending', {
    shareUrl: 'https://reports.example.com/r/k7Qm0123456789abcdefghijklmn1uEg',
    expiresAt: new Date('2028-06-14T12:00').toISOString()
  })

  expect(await screen.findByText('reports.example.com/r/k7Qm…1uEg')).toBeOnTheScreen()
  expect(screen.getByText('Sealed and available until 14 June 2028')).toBeOnTheScreen()
})

test('Copy link copies the whole link and confirms it', async () => {
  const { report } = await renderSentReport('sending')

  await pressButton('Copy link')

  expect(await screen.findByText('Link copied')).toBeOnTheScreen()
  expect(fakeClipboard.text).toBe(report.shareUrl)
})

test('Share passes a message that ends with the link', async () => {
  const { report } = await renderSentReport('sending')

  await pressButton('Share')

  expect(Share.share.mock.lastCall[0].message).toBe(`Mill Lane\n${report.shareUrl}`)
})

test('a pending alert updates without a tap', async () => {
  const { server, report } = await renderSentReport('sending', { textAlert: { state: 'pending' } })
  await screen.findByText('Sending text')

  server.updateReport(report.id, { alerts: report.alerts.map((alert) => ({ ...alert, state: 'sent' })) })

  expect(await screen.findByText('Text sent')).toBeOnTheScreen()
})

test('Resend alerts sends only the failed alerts', async () => {
  const { server } = await renderSentReport('sending', { textAlert: { state: 'failed' } })

  await pressButton('Resend alerts')

  await waitFor(() => expect(screen.queryByText('Text failed')).toBeNull())
  expect(server.listCalls('POST /reports/:id/resend')).toMatchObject([{ body: { failedOnly: true } }])
})

test('says so when the report had no one left to alert', async () => {
  await renderSentReport('sending', { alerts: [] })

  expect(await screen.findByText('No one was alerted')).toBeOnTheScreen()
})
