import { router } from 'expo-router'
import { useState } from 'react'
import { AccessibilityInfo, Keyboard } from 'react-native'
import { useAuth } from '../../../hooks/useAuth.js'
import { useUser } from '../../../hooks/useUser.js'
import { getErrorText } from '../../../utils/errorMessages.js'
import { playImpactHaptic, playWarningHaptic } from '../../../utils/haptics.js'
import { getSubscriptionStatus } from '../../../utils/subscriptionStatus.js'
import { useCameraControls } from './useCameraControls.js'
import { useRecorder } from './useRecorder.js'
import { useReportOptions } from './useReportOptions.js'

/** Connects the report options, the camera and the recorder, and decides what a press of Record does. */
export function useCapture (isLocationAllowed) {
  const user = useUser()
  const { refreshUser } = useAuth()
  const options = useReportOptions()
  const cameraControls = useCameraControls()
  const [failureCode, setFailureCode] = useState(null)
  const [isRecipientMissing, setIsRecipientMissing] = useState(false)
  const recorder = useRecorder({
    cameraRef: cameraControls.cameraRef,
    isLocationAllowed,
    onReportSaved: handleReportSaved,
    onFailure: setFailureCode,
    onCameraFailure: cameraControls.restartCamera
  })

  if (isRecipientMissing && options.recipients.length > 0) setIsRecipientMissing(false)

  function handleReportSaved ({ reportId, isInterrupted }) {
    // The next video must not go to this customer.
    options.resetOptions()
    if (!isInterrupted) router.navigate(`/sending/${reportId}`)
  }

  function showRecipientCallout () {
    setIsRecipientMissing(true)
    playWarningHaptic()
    AccessibilityInfo.announceForAccessibility(getErrorText('recipient_missing'))
  }

  function requestRecording () {
    Keyboard.dismiss()
    refreshUser()
    if (getSubscriptionStatus(user.entitlement).state === 'expired') return router.navigate('/subscription')
    if (options.recipients.length === 0) return showRecipientCallout()
    playImpactHaptic()
    recorder.startRecording(options)
  }

  const dismissFailure = () => setFailureCode(null)

  return { options, cameraControls, recorder, isRecipientMissing, failureCode, requestRecording, dismissFailure }
}
