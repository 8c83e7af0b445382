import { useIsFocused } from 'expo-router'
import { RecordingFailureSheet } from '../../../components/RecordingFailureSheet/index.js'
import { Screen } from '../../../components/ui/index.js'
import { useCapture } from '../hooks/useCapture.js'
import { useLocationWatch } from '../hooks/useLocationWatch.js'
import { useRotation } from '../hooks/useRotation.js'
import { CameraPreview } from './CameraPreview.js'
import { CameraUnavailable } from './CameraUnavailable.js'
import { IdleFooter } from './IdleFooter.js'
import { IdleHeader } from './IdleHeader.js'
import { RecordingGuard } from './RecordingGuard.js'
import { RecordingPanel } from './RecordingPanel.js'
import { RecordingSummary } from './RecordingSummary.js'
import { ShutterControls } from './ShutterControls.js'
import { ViewfinderLayout } from './ViewfinderLayout.js'

export function Viewfinder ({ isLocationAllowed }) {
  const isFocused = useIsFocused()
  const { options, cameraControls, recorder, isRecipientMissing, failureCode, requestRecording, dismissFailure } =
    useCapture(isLocationAllowed)
  const { recording, stopRecording } = recorder
  const { cameraRef, facing, isTorchOn, isUnavailable, restartCount, restartCamera, handleError } = cameraControls
  const isRecording = recording !== null
  const orientation = useRotation(isRecording)
  useLocationWatch(isLocationAllowed)

  if (options.mode === null) return <Screen isTab />
  if (isUnavailable && !isRecording) return <CameraUnavailable onRetry={restartCamera} />

  // Android cannot pause a camera, so it is mounted only while the screen has focus.
  const preview = isFocused && (
    <CameraPreview
      key={`${facing},${restartCount}`}
      cameraRef={cameraRef}
      mode={options.mode}
      facing={facing}
      orientation={orientation}
      isTorchOn={isTorchOn}
      onError={handleError}
    />
  )
  const header = isRecording
    ? <RecordingPanel reportId={recording.id} mode={recording.mode} />
    : <IdleHeader options={options} isLocationAllowed={isLocationAllowed} />
  const footer = isRecording
    ? <RecordingSummary jobName={recording.jobName} recipients={options.recipients} />
    : <IdleFooter options={options} isRecipientMissing={isRecipientMissing} />
  const controls = <ShutterControls recorder={recorder} cameraControls={cameraControls} onRecord={requestRecording} />

  return (
    <>
      <ViewfinderLayout isRecording={isRecording} header={header} footer={footer} controls={controls}>
        {preview}
      </ViewfinderLayout>
      {isRecording && <RecordingGuard onStop={stopRecording} />}
      {/* iOS cannot present the sheet of a covered screen, and every other sheet would wait for it. */}
      <RecordingFailureSheet errorCode={isFocused ? failureCode : null} onClose={dismissFailure} />
    </>
  )
}
