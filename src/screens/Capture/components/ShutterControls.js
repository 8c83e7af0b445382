import { StyleSheet, View } from 'react-native'
import { IconButton } from '../../../components/ui/index.js'
import { useIsLandscape } from '../../../hooks/useIsLandscape.js'
import { spacing } from '../../../theme/index.js'
import { playImpactHaptic } from '../../../utils/haptics.js'
import { useIsCompact } from '../hooks/useIsCompact.js'
import { DiscardButton } from './DiscardButton.js'
import { Pill } from './Pill.js'
import { RecordButton } from './RecordButton.js'

const SIDE_BUTTON_SIZE = 60

function TorchButton ({ isOn, onPress }) {
  return (
    <IconButton
      role='switch'
      accessibilityLabel='Torch'
      aria-checked={isOn}
      icon={isOn ? 'flashlight' : 'flashlight-outline'}
      variant={isOn ? 'warning' : 'media'}
      size={SIDE_BUTTON_SIZE}
      onPress={onPress}
    />
  )
}

function FlipButton ({ onPress }) {
  return (
    <IconButton
      accessibilityLabel='Flip camera'
      icon='camera-reverse-outline'
      variant='media'
      size={SIDE_BUTTON_SIZE}
      onPress={onPress}
    />
  )
}

export function ShutterControls ({ recorder, cameraControls, onRecord }) {
  const { recording, isStopping, stopRecording } = recorder
  const { facing, isTorchOn, toggleTorch, flipCamera } = cameraControls
  const isLandscape = useIsLandscape()
  const isCompact = useIsCompact()
  const isRecording = recording !== null
  const hasSpaceForCaption = !(isLandscape && isCompact)

  function stopAndSend () {
    playImpactHaptic()
    stopRecording('send')
  }

  return (
    <View style={[styles.controls, isLandscape ? styles.column : styles.row]}>
      <View style={styles.slot}>{facing === 'back' && <TorchButton isOn={isTorchOn} onPress={toggleTorch} />}</View>
      <RecordButton isRecording={isRecording} isStopping={isStopping} onPress={isRecording ? stopAndSend : onRecord} />
      <View style={styles.slot}>
        {!isRecording && <FlipButton onPress={flipCamera} />}
        {isRecording && !isStopping && <DiscardButton size={SIDE_BUTTON_SIZE} onDiscard={() => stopRecording('discard')} />}
      </View>
      {isRecording && hasSpaceForCaption && (
        <View aria-hidden style={[styles.caption, isLandscape ? styles.sideCaption : styles.bottomCaption]}>
          <Pill label={isStopping ? 'Finishing…' : 'Stop and send'} style={styles.captionPill} />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  controls: { alignItems: 'center', justifyContent: 'space-evenly', pointerEvents: 'box-none' },
  row: { flexDirection: 'row', paddingTop: 2, paddingBottom: spacing.lg },
  column: { flexDirection: 'column-reverse', paddingHorizontal: spacing.md },
  slot: { width: SIDE_BUTTON_SIZE, height: SIDE_BUTTON_SIZE },
  caption: { position: 'absolute', pointerEvents: 'none' },
  bottomCaption: { top: '100%', left: 0, right: 0, alignItems: 'center', marginTop: -spacing.xs },
  sideCaption: { right: '100%', top: 0, bottom: 0, width: 180, alignItems: 'flex-end', justifyContent: 'center' },
  captionPill: { minHeight: 0, paddingHorizontal: spacing.md }
})
