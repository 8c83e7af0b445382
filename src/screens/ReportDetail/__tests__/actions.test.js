import { fireEvent, screen } from '@testing-library/react-native'
import { Share } from 'react-native'
import { fakeClipboard } from '../../../../test-support/expo/clipboard.js'
import { faults } from '../../../../test-support/fakeServer/index.js'
import { pressButton } from '../../../../test-support/interactions.js'
import { pressReportRow, renderAppWithReports, renderSentReport } from '../../../../test-support/renderReports.js'

const FAILED_TEXT = { textAlert: { state: 'failed', error: 'address_rejected' } }

test('Copy link works from the saved list when the server is unreachable', async () => {
  const { server, reports } = await renderAppWithReports({ url: '/reports', sent: [{}] })
  await screen.findByText('Mill Lane')
  server.addFault('*', faults.dropRequest())
  await pressReportRow('Mill Lane')

  await pressButton('Copy link')

  expect(fakeClipboard.text).toBe(reports[0].shareUrl)
})

test('Share opens the share sheet with the link', async () => {
  const { report } = await renderSentReport('report')

  await pressButton('Share')

  expect(Share.share.mock.lastCall[0].message).toContain(report.shareUrl)
})

test('the delivery row counts sent and failed alerts', async () => {
  await renderSentReport('report', FAILED_TEXT)

  expect(await screen.findByText('2 of 3 alerts sent')).toBeOnTheScreen()
  expect(screen.getByText('1 failed')).toBeOnTheScreen()
})

test('the delivery row says when there was no one to alert', async () => {
  await renderSentReport('report', { alerts: [] })

  expect(await screen.findByRole('button', { name: /Delivery.*No one was alerted/ })).toBeOnTheScreen()
})

test.each([
  ['address_rejected', 'The text couldn’t be sent to this number.'],
  ['account_disabled', 'Your account was switched off before this could be sent.'],
  ['unknown_reason', 'This alert couldn’t be sent.']
])('the delivery sheet gives the address and the reason of an alert that failed with %s', async (error, expected) => {
  await renderSentReport('report', { textAlert: { state: 'failed', error } })

  await pressButton(/Delivery/)

  expect(await screen.findByText('+44 7700 900318')).toBeOnTheScreen()
  expect(screen.getByText(expected)).toBeOnTheScreen()
})

test('the delivery sheet says when the report was first viewed', async () => {
  await renderSentReport('report', { firstViewedAt: new Date('2026-06-15T09:58').toISOString() })

  await pressButton(/Delivery/)

  expect(await screen.findByText('First opened 15 Jun at 09:58.')).toBeOnTheScreen()
})

test.each([
  ['Resend to everyone', 'Sending 3 alerts'],
  ['Resend 1 failed alert', 'Sending 1 alert']
])('"%s" is confirmed with "%s"', async (buttonName, expected) => {
  await renderSentReport('report', FAILED_TEXT)
  await pressButton('Resend alerts')

  await pressButton(buttonName)

  expect(await screen.findAllByText(expected)).not.toHaveLength(0)
  expect(await screen.findByText('3 of 3 alerts sent')).toBeOnTheScreen()
})

test('a refused resend shows the reason', async () => {
  const { server } = await renderSentReport('report')
  server.addFault('POST /reports/:id/resend', faults.respondWithError('rate_limited'))
  await pressButton('Resend alerts')

  await pressButton('Resend to everyone')

  expect(await screen.findAllByText('Too many tries')).not.toHaveLength(0)
})

test('Send to more people alerts only the chosen recipients', async () => {
  const { server, account } = await renderSentReport('report', {}, ({ server, account }) => {
    server.addRecipient(account.id, { name: 'Dan Whitlock' })
  })
  await pressButton(/Delivery/)
  await pressButton('Send to more people')

  await fireEvent.press(await screen.findByRole('checkbox', { name: /Dan Whitlock/ }))
  await pressButton(/1 selected/)

  await screen.findByText('4 of 4 alerts sent')
  const recipientIds = [server.listRecipients(account.id).at(-1).id]
  expect(server.listCalls('POST /reports/:id/resend')).toMatchObject([{ body: { recipientIds } }])
})
