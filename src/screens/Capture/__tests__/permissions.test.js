import { act, screen, waitFor } from '@testing-library/react-native'
import { Linking, Platform } from 'react-native'
import { fakeCamera } from '../../../../test-support/expo/camera.js'
import { fakeLocation } from '../../../../test-support/expo/location.js'
import { pressButton } from '../../../../test-support/interactions.js'
import { fakeAppState } from '../../../../test-support/reactNative/appState.js'
import { renderSignedInApp } from '../../../../test-support/renderApp.js'

const PERMISSIONS = [fakeCamera.cameraPermission, fakeCamera.microphonePermission, fakeLocation.permission]

const getStatuses = () => PERMISSIONS.map((permission) => permission.getStatus())

async function renderFirstLaunch () {
  for (const permission of PERMISSIONS) permission.setState({ status: 'undetermined' })
  await renderSignedInApp()
}

test('the explanation precedes every system dialog', async () => {
  await renderFirstLaunch()

  expect(await screen.findByRole('heading', { name: 'Allow the camera and microphone' })).toBeOnTheScreen()
  expect(getStatuses()).toEqual(['undetermined', 'undetermined', 'undetermined'])
})

test('Continue requests the three permissions and opens the camera', async () => {
  await renderFirstLaunch()

  await pressButton('Continue')

  expect(await screen.findByRole('button', { name: 'Record' })).toBeOnTheScreen()
  await waitFor(() => expect(getStatuses()).toEqual(['granted', 'granted', 'granted']))
})

test('after one refusal, iOS offers settings and Android asks again', async () => {
  fakeCamera.microphonePermission.setState({ status: 'undetermined', userAnswer: 'denied' })
  await renderSignedInApp()

  await pressButton('Continue')

  await screen.findByText('Off')
  expect(screen.getByRole('button', { name: Platform.OS === 'ios' ? 'Open settings' : 'Continue' })).toBeOnTheScreen()
})

test.each(['cameraPermission', 'microphonePermission'])('with %s denied, the button opens settings', async (name) => {
  fakeCamera[name].setState({ status: 'denied' })
  await renderSignedInApp()

  await pressButton('Open settings')

  expect(Linking.openSettings).toHaveBeenCalledTimes(1)
  expect(fakeCamera.mountCount).toBe(0)
})

test('the camera opens on return from settings', async () => {
  fakeCamera.cameraPermission.setState({ status: 'denied' })
  await renderSignedInApp()
  await screen.findByText('Open settings')
  await act(() => fakeAppState.setState('background'))

  fakeCamera.cameraPermission.setState({ status: 'granted' })
  await act(() => fakeAppState.setState('active'))

  expect(await screen.findByRole('button', { name: 'Record' })).toBeOnTheScreen()
})

test('location is requested again after a one-time permission has expired', async () => {
  fakeLocation.permission.expireGrant()

  await renderSignedInApp()

  expect(await screen.findByText('±5 m')).toBeOnTheScreen()
})
