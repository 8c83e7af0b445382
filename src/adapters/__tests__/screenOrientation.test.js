import { fakeScreenOrientation } from '../../../test-support/expo/screenOrientation.js'
import { screenOrientation } from '../screenOrientation.js'

test.each(['LANDSCAPE_LEFT', 'LANDSCAPE_RIGHT'])('lockCurrentOrientation holds %s', async (orientationName) => {
  await screenOrientation.allowRotation()
  fakeScreenOrientation.rotateDevice(orientationName)

  await screenOrientation.lockCurrentOrientation()
  fakeScreenOrientation.rotateDevice('PORTRAIT_UP')

  expect(fakeScreenOrientation.getScreenOrientationName()).toBe(orientationName)
})
