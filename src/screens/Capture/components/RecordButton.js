import { StyleSheet } from 'react-native'
import Animated, { useReducedMotion } from 'react-native-reanimated'
import { PressableScale, Spinner } from '../../../components/ui/index.js'
import { durations, radii, useStyles } from '../../../theme/index.js'

const DISC_SHAPE = { width: 74, height: 74, borderRadius: 37 }
const SQUARE_SHAPE = { width: 38, height: 38, borderRadius: 10 }

export function RecordButton ({ isRecording, isStopping, onPress }) {
  const styles = useStyles(createStyles)
  const isMotionReduced = useReducedMotion()
  const transition = {
    transitionProperty: ['width', 'height', 'borderRadius'],
    transitionDuration: isMotionReduced ? 0 : durations.stateChange
  }

  return (
    <PressableScale
      aria-label={isRecording ? 'Stop and send' : 'Record'}
      aria-busy={isStopping}
      disabled={isStopping}
      onPress={onPress}
      style={styles.ring}
    >
      {isStopping
        ? <Spinner color='onMedia' />
        : <Animated.View style={[styles.shape, isRecording ? SQUARE_SHAPE : DISC_SHAPE, transition]} />}
    </PressableScale>
  )
}

const createStyles = ({ colors }) => StyleSheet.create({
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 92,
    height: 92,
    borderWidth: 5,
    borderColor: colors.onMedia,
    borderRadius: radii.full,
    backgroundColor: colors.mediaScrim
  },
  shape: { backgroundColor: colors.accent }
})
