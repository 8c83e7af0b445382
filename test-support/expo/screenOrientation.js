export const Orientation = { UNKNOWN: 0, PORTRAIT_UP: 1, PORTRAIT_DOWN: 2, LANDSCAPE_LEFT: 3, LANDSCAPE_RIGHT: 4 }
export const OrientationLock = { DEFAULT: 0, PORTRAIT_UP: 3, PORTRAIT_DOWN: 4, LANDSCAPE_LEFT: 6, LANDSCAPE_RIGHT: 7 }

let physicalOrientationName = 'PORTRAIT_UP'
let lockName = 'PORTRAIT_UP'

const getScreenOrientationName = () => lockName === 'DEFAULT' ? physicalOrientationName : lockName

export async function lockAsync (lock) {
  lockName = Object.keys(OrientationLock).find((name) => OrientationLock[name] === lock)
  if (!lockName) throw new TypeError(`Invalid Orientation Lock: ${lock}`)
}

export async function getOrientationAsync () {
  return Orientation[getScreenOrientationName()]
}

export const fakeScreenOrientation = {
  getScreenOrientationName,

  /** `orientationName` is a key of Orientation. The screen follows unless it is locked. */
  rotateDevice (orientationName) { physicalOrientationName = orientationName },

  reset () {
    physicalOrientationName = 'PORTRAIT_UP'
    lockName = 'PORTRAIT_UP'
  }
}
