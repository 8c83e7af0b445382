import { Accuracy, watchPositionAsync } from 'expo-location'
import { logError } from '../../../utils/logError.js'

// An older fix may be the position of the previous job.
const MAX_FIX_AGE_MS = 2 * 60 * 1000

// A system dialog would end a recording in progress.
const WATCH_OPTIONS = { accuracy: Accuracy.High, distanceInterval: 0, mayShowUserSettingsDialog: false }

function createFix ({ coords, timestamp, mocked }) {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    // An unknown accuracy is 0 on Android and negative on iOS.
    accuracyM: coords.accuracy > 0 ? coords.accuracy : null,
    isLocationMocked: mocked === true,
    timestampMs: timestamp
  }
}

export function isFixRecent (fix, referenceTimeMs) {
  return fix !== null && fix.timestampMs >= referenceTimeMs - MAX_FIX_AGE_MS
}

/** Calls `onFix` for each position, of any age, until the returned function is called. */
export function watchLocation (onFix) {
  const subscriptionPromise = watchPositionAsync(WATCH_OPTIONS, (position) => onFix(createFix(position)))
    .catch(logError)
  return () => { subscriptionPromise.then((subscription) => subscription?.remove()) }
}

/** A report takes the most accurate fix of its recording, otherwise the latest of the 2 minutes before it. */
export function isBetterFix (fix, currentFix, startTimeMs) {
  if (!isFixRecent(fix, startTimeMs)) return false
  if (currentFix === null) return true
  if (currentFix.timestampMs < startTimeMs) return fix.timestampMs > currentFix.timestampMs
  return (fix.accuracyM ?? Infinity) < (currentFix.accuracyM ?? Infinity)
}

/** Calls `onLocation` with each better location for a recording, until the returned function is called. */
export function trackRecordingLocation ({ lastFix, startTimeMs }, onLocation) {
  let currentFix = null

  function handleFix (fix) {
    if (!isBetterFix(fix, currentFix, startTimeMs)) return
    currentFix = fix
    const { timestampMs, ...location } = fix
    onLocation(location)
  }

  handleFix(lastFix)
  return watchLocation(handleFix)
}
