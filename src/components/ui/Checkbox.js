import { StyleSheet, View } from 'react-native'
import Animated from 'react-native-reanimated'
import { durations, radii, useStyles } from '../../theme/index.js'
import { Disc } from './Disc.js'
import { Icon } from './Icon.js'

const SIZE = 28
const OPACITY_TRANSITION = { transitionProperty: 'opacity', transitionDuration: durations.selection }

/** The mark only: the surrounding row is the touch target and carries the role and state. */
export function Checkbox ({ isChecked }) {
  const styles = useStyles(createStyles)

  return (
    <View aria-hidden>
      {!isChecked && <View style={styles.outline} />}
      <Animated.View style={[OPACITY_TRANSITION, { opacity: isChecked ? 1 : 0 }]}>
        <Disc size={SIZE} color='accent'>
          <Icon name='checkmark-sharp' size={19} color='onAccent' />
        </Disc>
      </Animated.View>
    </View>
  )
}

const createStyles = ({ colors }) => StyleSheet.create({
  outline: { position: 'absolute', inset: 0, borderWidth: 2, borderColor: colors.borderStrong, borderRadius: radii.full }
})
