import { useEffect } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated'
import { IconDisc, Shake } from '../../../components/ui/index.js'
import { radii, useStyles } from '../../../theme/index.js'
import { PRESENTATION_BY_STATUS } from '../statuses.js'
import { OutcomeDisc } from './OutcomeDisc.js'

const DISC_SIZE = 72
const RING_WIDTH = 6
const INITIAL_PUBLISHED_SCALE = 0.6
const SPRING_CONFIG = { duration: 400, dampingRatio: 0.5 }

/** Straddles the top edge of its parent. */
export function StatusDisc ({ status }) {
  const styles = useStyles(createStyles)
  const { icon, tone } = PRESENTATION_BY_STATUS[status]
  const isPublished = status === 'published'
  const scale = useSharedValue(isPublished ? INITIAL_PUBLISHED_SCALE : 1)
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }))

  useEffect(() => { scale.set(withSpring(1, SPRING_CONFIG)) }, [scale])

  return (
    <Shake trigger={status === 'failed'} style={styles.ring}>
      <Animated.View style={scaleStyle}>
        {isPublished
          ? <OutcomeDisc tone={tone} size={DISC_SIZE} />
          : <IconDisc icon={icon} tone={tone} size={DISC_SIZE} />}
      </Animated.View>
    </Shake>
  )
}

const createStyles = ({ colors }) => StyleSheet.create({
  ring: {
    alignSelf: 'center',
    marginTop: -(DISC_SIZE / 2 + RING_WIDTH),
    padding: RING_WIDTH,
    borderRadius: radii.full,
    backgroundColor: colors.background
  }
})
