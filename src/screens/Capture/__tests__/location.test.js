import { act, screen, waitFor } from '@testing-library/react-native'
import { Linking } from 'react-native'
import { fakeLocation } from '../../../../test-support/expo/location.js'
import { fakeNetwork } from '../../../../test-support/expo/network.js'
import { PRIYA } from '../../../../test-support/fixtures.js'
import { openTab, pressButton } from '../../../../test-support/interactions.js'
import {
  recordReport, startRecording, stopRecording, waitForPublication
} from '../../../../test-support/recordReport.js'
import { renderSignedInApp } from '../../../../test-support/renderApp.js'

const NO_LOCATION = { lat: null, lng: null, accuracyM: null }

test('acceptance check 9: with location denied, the report is sent without a location', async () => {
  fakeLocation.permission.setState({ status: 'undetermined', userAnswer: 'denied' })
  const { server } = await renderSignedInApp({ recipients: [PRIYA] })

  const reportId = await recordReport()

  expect(await waitForPublication(server, reportId)).toMatchObject(NO_LOCATION)
})

test('a 2-hour-old fix is not used, and a later upload does not add its own position', async () => {
  fakeLocation.setFix({ ageMs: 2 * 60 * 60 * 1000 })
  const { server, restart } = await renderSignedInApp({ recipients: [PRIYA] })
  await screen.findByText('Priya')
  await act(() => fakeNetwork.setConnected(false))
  const reportId = await recordReport()

  fakeLocation.setFix({ ageMs: 0 })
  await restart()
  await screen.findByText('±5 m')
  await act(() => fakeNetwork.setConnected(true))

  expect(await waitForPublication(server, reportId)).toMatchObject(NO_LOCATION)
})

test('a fix from 90 seconds before the recording is used when no other arrives', async () => {
  fakeLocation.setFix({ lat: 51.5, ageMs: 90_000 })
  const { server } = await renderSignedInApp({ recipients: [PRIYA] })
  await screen.findByText('±5 m')
  fakeLocation.setFix(null)

  const reportId = await recordReport()

  expect(await waitForPublication(server, reportId)).toMatchObject({ lat: 51.5 })
})

test('recording does not wait for a fix, and takes one that arrives meanwhile', async () => {
  fakeLocation.setFix(null)
  const { server } = await renderSignedInApp({ recipients: [PRIYA] })
  await startRecording()

  await act(() => fakeLocation.setFix({ lat: 0, lng: 0, accuracyM: 65, isMocked: true }))

  const report = await waitForPublication(server, await stopRecording())
  expect(report).toMatchObject({ lat: 0, lng: 0, accuracyM: 65, isLocationMocked: true })
})

test('the badge says Locating… before the first fix', async () => {
  fakeLocation.setFix(null)

  await renderSignedInApp()

  expect(await screen.findByText('Locating…')).toBeOnTheScreen()
})

test('the badge opens settings when location is denied', async () => {
  fakeLocation.permission.setState({ status: 'denied' })
  await renderSignedInApp()

  await pressButton('No location')

  expect(Linking.openSettings).toHaveBeenCalledTimes(1)
})

test('location updates stop on another tab', async () => {
  await renderSignedInApp()
  await screen.findByText('±5 m')

  await openTab('Reports')

  await waitFor(() => expect(fakeLocation.isWatching()).toBe(false))
})
