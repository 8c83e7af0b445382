import { useIsFocused } from 'expo-router'
import { useCallback, useEffect, useRef, useState } from 'react'
import { logError } from '../../../utils/logError.js'

export function useCameraControls () {
  const isFocused = useIsFocused()
  const cameraRef = useRef(null)
  const [facing, setFacing] = useState('back')
  const [isTorchOn, setIsTorchOn] = useState(false)
  const [isUnavailable, setIsUnavailable] = useState(false)
  const [restartCount, setRestartCount] = useState(0)

  useEffect(() => {
    if (isFocused) return
    setIsTorchOn(false)
    setIsUnavailable(false)
  }, [isFocused])

  const handleError = useCallback((error) => {
    logError(error)
    setIsUnavailable(true)
  }, [])

  function flipCamera () {
    setFacing(facing === 'back' ? 'front' : 'back')
    setIsTorchOn(false)
  }

  // A camera whose recording never settled rejects the next recording until it is mounted again.
  function restartCamera () {
    setIsUnavailable(false)
    setRestartCount((count) => count + 1)
  }

  const toggleTorch = () => setIsTorchOn(!isTorchOn)

  return {
    cameraRef, facing, isTorchOn, isUnavailable, restartCount, flipCamera, toggleTorch, restartCamera, handleError
  }
}
