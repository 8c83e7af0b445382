import { act, screen, waitFor } from '@testing-library/react-native'
import { addDays } from 'date-fns'
import { fakeCamera } from '../../../../test-support/expo/camera.js'
import { fakeNetwork } from '../../../../test-support/expo/network.js'
import { faults } from '../../../../test-support/fakeServer/index.js'
import { PRIYA } from '../../../../test-support/fixtures.js'
import { openTab, waitForPathname } from '../../../../test-support/interactions.js'
import { pressRecord, startRecording } from '../../../../test-support/recordReport.js'
import { renderSignedInApp } from '../../../../test-support/renderApp.js'

function renderTrialEndingIn (dayCount) {
  const entitlement = { trialEndsAt: addDays(new Date(), dayCount).toISOString() }
  return renderSignedInApp({
    recipients: [PRIYA],
    arrange: ({ server, account }) => server.updateUser(account.id, { entitlement })
  })
}

test('Record opens Subscription when the cached trial’s end date has passed, also offline', async () => {
  await renderTrialEndingIn(-1)
  await screen.findByText('Priya')
  await act(() => fakeNetwork.setConnected(false))

  await pressRecord()

  await waitForPathname('/subscription')
  expect(fakeCamera.recording).toBeNull()
})

test('the entitlement is refreshed when Capture gains focus', async () => {
  const { server, account } = await renderSignedInApp({ url: '/recipients', recipients: [PRIYA] })
  await screen.findByText('Priya Shah')
  server.endTrial(account.id)

  await openTab('Capture')

  expect(await screen.findByText('Your free trial has ended')).toBeOnTheScreen()
})

test('Record refreshes the entitlement without waiting for the answer', async () => {
  const { server } = await renderSignedInApp({ recipients: [PRIYA] })
  await screen.findByText('Priya')
  const callCount = server.listCalls('GET /me').length
  server.addFault('GET /me', faults.holdRequest())

  await startRecording()

  await waitFor(() => expect(server.listCalls('GET /me').length).toBeGreaterThan(callCount))
  expect(fakeCamera.isRecording()).toBe(true)
})

test('Capture mentions the trial 3 days before its end', async () => {
  await renderTrialEndingIn(3)

  expect(await screen.findByRole('button', { name: 'Free trial · 3 days left' })).toBeOnTheScreen()
})

test('Capture does not mention the trial 4 days before its end', async () => {
  await renderTrialEndingIn(4)

  await screen.findByText('Priya')
  expect(screen.queryByText(/trial/i)).toBeNull()
})
