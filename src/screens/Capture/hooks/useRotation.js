import { useIsFocused } from 'expo-router'
import { Orientation } from 'expo-screen-orientation'
import { useEffect, useState } from 'react'
import { useAdapters } from '../../../contexts/AdaptersContext.js'
import { logError } from '../../../utils/logError.js'

/** Lets the screen rotate while it has focus and is not recording. Returns its orientation. */
export function useRotation (isRecording) {
  const { screenOrientation } = useAdapters()
  const isFocused = useIsFocused()
  const [orientation, setOrientation] = useState(Orientation.PORTRAIT_UP)

  useEffect(() => {
    if (!isFocused) return
    if (isRecording) {
      screenOrientation.lockCurrentOrientation().catch(logError)
      return
    }
    screenOrientation.allowRotation().catch(logError)
    return screenOrientation.addRotationListener(orientation, setOrientation)
  }, [screenOrientation, isFocused, isRecording, orientation])

  useEffect(() => {
    if (isFocused) return () => { screenOrientation.lockPortrait().catch(logError) }
  }, [screenOrientation, isFocused])

  return orientation
}
