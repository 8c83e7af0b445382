import { getOrientationAsync, lockAsync, Orientation, OrientationLock } from 'expo-screen-orientation'

const POLL_INTERVAL_MS = 300

const LOCK_BY_ORIENTATION = {
  [Orientation.UNKNOWN]: OrientationLock.PORTRAIT_UP,
  [Orientation.PORTRAIT_UP]: OrientationLock.PORTRAIT_UP,
  [Orientation.PORTRAIT_DOWN]: OrientationLock.PORTRAIT_DOWN,
  [Orientation.LANDSCAPE_LEFT]: OrientationLock.LANDSCAPE_LEFT,
  [Orientation.LANDSCAPE_RIGHT]: OrientationLock.LANDSCAPE_RIGHT
}

export const screenOrientation = {
  allowRotation: () => lockAsync(OrientationLock.DEFAULT),

  lockPortrait: () => lockAsync(OrientationLock.PORTRAIT_UP),

  async lockCurrentOrientation () {
    await lockAsync(LOCK_BY_ORIENTATION[await getOrientationAsync()])
  },

  /** Calls `listener` with any orientation other than `knownOrientation`. Returns an unsubscribe function. */
  addRotationListener (knownOrientation, listener) {
    // Android emits no event for a rotation from one landscape orientation to the other.
    const intervalId = setInterval(async () => {
      const orientation = await getOrientationAsync()
      if (orientation !== knownOrientation) listener(orientation)
    }, POLL_INTERVAL_MS)
    return () => clearInterval(intervalId)
  }
}
