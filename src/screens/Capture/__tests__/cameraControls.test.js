import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'
import { fakeCamera } from '../../../../test-support/expo/camera.js'
import { fakeScreenOrientation } from '../../../../test-support/expo/screenOrientation.js'
import { PRIYA } from '../../../../test-support/fixtures.js'
import { openTab, pressButton } from '../../../../test-support/interactions.js'
import { startRecording } from '../../../../test-support/recordReport.js'
import { renderSignedInApp } from '../../../../test-support/renderApp.js'

const { getScreenOrientationName, rotateDevice } = fakeScreenOrientation

async function renderCapture () {
  await renderSignedInApp({ recipients: [PRIYA] })
  await waitFor(() => expect(fakeCamera.mountCount).toBe(1))
}

const toggleTorch = () => fireEvent.press(screen.getByRole('switch', { name: 'Torch' }))

test('the torch turns on without ending a recording', async () => {
  await renderCapture()
  await startRecording()

  await toggleTorch()

  expect(fakeCamera.view.props.enableTorch).toBe(true)
  expect(fakeCamera.isRecording()).toBe(true)
})

test('Flip selects the front camera, which has no torch', async () => {
  await renderCapture()
  await toggleTorch()

  await pressButton('Flip camera')

  await waitFor(() => expect(fakeCamera.view.props).toMatchObject({ facing: 'front', enableTorch: false }))
  expect(screen.queryByRole('switch', { name: 'Torch' })).toBeNull()
})

test.each([[2, 0.2], [0.5, 0], [100, 1]])('a pinch to scale %d sets zoom to %d', async (scale, expectedZoom) => {
  await renderCapture()

  await act(() => fireGestureHandler(getByGestureTestId('zoom-gesture'), [{ scale: 1 }, { scale: 1 }, { scale }]))

  expect(fakeCamera.view.props.zoom).toBeCloseTo(expectedZoom)
})

test('a screen reader can zoom', async () => {
  await renderCapture()

  await fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } })

  expect(fakeCamera.view.props.zoom).toBeCloseTo(0.1)
})

test('the camera is released on another tab', async () => {
  await renderCapture()

  await openTab('Reports')

  await waitFor(() => expect(fakeCamera.view).toBeNull())
})

test('Capture rotates with the phone', async () => {
  await renderCapture()

  rotateDevice('LANDSCAPE_LEFT')

  expect(getScreenOrientationName()).toBe('LANDSCAPE_LEFT')
})

if (Platform.OS === 'android') {
  test('each rotation mounts the camera again, so that the video is upright', async () => {
    await renderCapture()

    rotateDevice('LANDSCAPE_LEFT')
    await waitFor(() => expect(fakeCamera.mountCount).toBe(2))
    rotateDevice('LANDSCAPE_RIGHT')

    await waitFor(() => expect(fakeCamera.mountCount).toBe(3))
  })
}

test('the orientation is locked while recording', async () => {
  await renderCapture()
  await startRecording()

  rotateDevice('LANDSCAPE_LEFT')

  expect(getScreenOrientationName()).toBe('PORTRAIT_UP')
})

test('other screens are portrait', async () => {
  await renderCapture()
  rotateDevice('LANDSCAPE_LEFT')

  await openTab('Reports')

  await waitFor(() => expect(getScreenOrientationName()).toBe('PORTRAIT_UP'))
})
