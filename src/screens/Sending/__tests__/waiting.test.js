import { act, screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'
import { fakeNetwork } from '../../../../test-support/expo/network.js'
import { faults } from '../../../../test-support/fakeServer/index.js'
import { pressButton, waitForPathname } from '../../../../test-support/interactions.js'
import { FAILED_FIELDS, renderAppWithReports, renderUnsentReport } from '../../../../test-support/renderReports.js'

describe('offline', () => {
  async function openSendingWithFakeTimers () {
    fakeNetwork.setConnected(false)
    const app = await renderAppWithReports({ url: '/account', unsent: [{}] })
    // StatusBar clears its immediate later, and a fake one passed to the real clearImmediate stalls Node's queue.
    jest.useFakeTimers({ doNotFake: ['setImmediate', 'clearImmediate'] })
    await app.navigate(`/sending/${app.items[0].reportId}`)
  }

  afterEach(() => jest.useRealTimers())

  test('says that the report is saved, then opens Reports after 4 s', async () => {
    await openSendingWithFakeTimers()

    await act(() => jest.advanceTimersByTime(3900))
    expect(screen.getByText('Saved – will send when connected')).toBeOnTheScreen()
    await act(() => jest.advanceTimersByTime(100))

    expect(screen).toHavePathname('/reports')
  })

  test('waits for a tap when a screen reader is on', async () => {
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true)
    await openSendingWithFakeTimers()

    await act(() => jest.advanceTimersByTime(10_000))

    expect(screen.getByRole('button', { name: 'Go to Reports' })).toBeOnTheScreen()
  })
})

test('after a server error it gives the reason and the time of the next try', async () => {
  await renderUnsentReport('sending', {}, ({ server }) => {
    server.addFault('POST /reports', faults.respondWithError('service_unavailable'))
  })

  expect(await screen.findByText('Saved – will try again')).toBeOnTheScreen()
  expect(screen.getByText('The server had a problem')).toBeOnTheScreen()
  expect(screen.getByText('in 1 min')).toBeOnTheScreen()
})

describe('failed', () => {
  test('gives the reason, the attempt count and how far the upload got', async () => {
    await renderUnsentReport('sending', { ...FAILED_FIELDS, segmentsUploaded: 1 })

    expect(screen.getByText('The server didn’t respond')).toBeOnTheScreen()
    expect(screen.getByText(/^We tried 5 times\. Your video is safe on this phone/)).toBeOnTheScreen()
    expect(screen.getByText('at 50%')).toBeOnTheScreen()
  })

  test('explains a hash mismatch', async () => {
    await renderUnsentReport('sending', { ...FAILED_FIELDS, lastError: 'integrity_mismatch' })

    expect(screen.getByText(/^The video was damaged on its way\./)).toBeOnTheScreen()
  })

  test('Retry publishes the report', async () => {
    await renderUnsentReport('sending', FAILED_FIELDS)

    await pressButton('Retry')

    expect(await screen.findByText('Report sent')).toBeOnTheScreen()
  })

  test('Keep for later opens Reports', async () => {
    await renderUnsentReport('sending', FAILED_FIELDS)

    await pressButton('Keep for later')

    await waitForPathname('/reports')
  })

  test('a report that needs a subscription leads to Subscription', async () => {
    await renderUnsentReport('sending', { ...FAILED_FIELDS, lastError: 'entitlement_expired' })

    await pressButton('Subscribe to send')

    await waitForPathname('/subscription')
  })

  test('never calls a missing video saved or safe', async () => {
    await renderUnsentReport('sending', {}, ({ items }) => items[0].file.delete())

    expect(await screen.findByLabelText('Video not found, failed')).toBeOnTheScreen()
    expect(screen.queryByText(/saved|safe/i)).toBeNull()
  })
})
