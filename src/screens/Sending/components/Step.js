import { StyleSheet, View } from 'react-native'
import Animated, { useReducedMotion } from 'react-native-reanimated'
import { IconDisc, Text } from '../../../components/ui/index.js'
import { radii, spacing, useStyles } from '../../../theme/index.js'
import { OutcomeDisc } from './OutcomeDisc.js'

const MARKER_SIZE = 28
const LABEL_BY_STATE = { pending: 'not started', active: 'in progress', done: 'done', paused: 'paused', failed: 'failed' }
const ROTATION_ANIMATION = {
  animationName: { from: { transform: [{ rotate: '0deg' }] }, to: { transform: [{ rotate: '360deg' }] } },
  animationDuration: 1000,
  animationIterationCount: 'infinite',
  animationTimingFunction: 'linear'
}

function StepMarker ({ state }) {
  const styles = useStyles(createStyles)
  const isMotionReduced = useReducedMotion()
  if (state === 'pending') return <View style={styles.ring} />
  if (state === 'paused') return <IconDisc icon='pause' tone='warning' size={MARKER_SIZE} />
  if (state === 'done') return <OutcomeDisc tone='success' size={MARKER_SIZE} />
  if (state === 'failed') return <OutcomeDisc tone='danger' size={MARKER_SIZE} />
  return <Animated.View style={[styles.ring, styles.activeRing, !isMotionReduced && ROTATION_ANIMATION]} />
}

/** `state` is pending, active, done, paused or failed. `children` go at the end of the row. */
export function Step ({ label, state, isLast, children }) {
  const styles = useStyles(createStyles)
  const labelProps = state === 'pending' ? { color: 'textSecondary' } : { variant: 'bodyStrong' }

  return (
    <View style={styles.step}>
      <View style={styles.track}>
        <StepMarker state={state} />
        {!isLast && <View style={[styles.connector, state === 'done' && styles.doneConnector]} />}
      </View>
      <View style={styles.content}>
        <Text aria-label={`${label}, ${LABEL_BY_STATE[state]}`} style={styles.label} {...labelProps}>{label}</Text>
        {children}
      </View>
    </View>
  )
}

const createStyles = ({ colors }) => StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.md },
  track: { alignItems: 'center' },
  ring: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.borderStrong
  },
  activeRing: { borderWidth: 3, borderColor: colors.infoTint, borderTopColor: colors.info },
  connector: { flexGrow: 1, width: 2, minHeight: 12, marginVertical: 3, backgroundColor: colors.border },
  doneConnector: { backgroundColor: colors.success },
  content: { flex: 1, flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs, paddingVertical: 3 },
  label: { flex: 1, minWidth: 0 }
})
